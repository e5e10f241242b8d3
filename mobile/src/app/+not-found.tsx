export { StageRedirect as default } from '@/shell/presentation/StageRedirect';
