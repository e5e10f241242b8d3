export { HomeScreen as default } from '@/features/availability/presentation/HomeScreen';
