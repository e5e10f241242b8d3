export { LanguageScreen as default } from '@/features/profile/presentation/LanguageScreen';
