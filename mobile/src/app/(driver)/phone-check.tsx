export { PhoneCheckScreen as default } from '@/features/availability/presentation/PhoneCheckScreen';
