export { CommissionScreen as default } from '@/features/earnings/presentation/CommissionScreen';
