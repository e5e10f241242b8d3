export { TripSummaryScreen as default } from '@/features/earnings/presentation/TripSummaryScreen';
