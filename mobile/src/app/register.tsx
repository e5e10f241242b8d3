export { RegistrationScreen as default } from '@/features/account/presentation/RegistrationScreen';
