export { ActiveTripScreen as default } from '@/features/trip/presentation/ActiveTripScreen';
