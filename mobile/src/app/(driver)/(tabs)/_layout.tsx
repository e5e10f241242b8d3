export { DriverTabs as default } from '@/features/launch/presentation/DriverTabs';
