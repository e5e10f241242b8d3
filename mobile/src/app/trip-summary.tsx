export { TripSummaryRoute as default } from '@/shell/presentation/TripSummaryRoute';
