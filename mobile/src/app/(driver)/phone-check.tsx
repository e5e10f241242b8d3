export { PhoneCheckScreen as default } from '@/features/phoneCheck/presentation/PhoneCheckScreen';
