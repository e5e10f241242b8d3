export { RootLayout as default } from '@/features/launch/presentation/RootLayout';
