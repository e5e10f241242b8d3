export { DriverTabs as default } from '@/shell/presentation/DriverTabs';
