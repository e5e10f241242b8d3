export { StageRedirect as default } from '@/features/launch/presentation/StageRedirect';
