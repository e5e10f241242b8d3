export { BidsScreen as default } from '@/features/bidding/presentation/BidsScreen';
