export { RingtoneScreen as default } from '@/features/profile/presentation/RingtoneScreen';
