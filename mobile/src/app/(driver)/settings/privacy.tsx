export { PrivacyScreen as default } from '@/features/profile/presentation/PrivacyScreen';
