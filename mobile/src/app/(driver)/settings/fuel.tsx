export { FuelCostScreen as default } from '@/features/profile/presentation/FuelCostScreen';
