export { ReviewScreen as default } from '@/features/account/presentation/ReviewScreen';
