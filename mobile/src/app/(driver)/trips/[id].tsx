export { TripDetailScreen as default } from '@/features/earnings/presentation/TripDetailScreen';
