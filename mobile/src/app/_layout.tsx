export { RootLayout as default } from '@/shell/presentation/RootLayout';
