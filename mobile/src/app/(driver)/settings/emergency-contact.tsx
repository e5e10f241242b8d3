export { EmergencyContactScreen as default } from '@/features/profile/presentation/EmergencyContactScreen';
