import { createServiceHook } from '@/core/services/servicesContext';

export const useDevice = createServiceHook('device');
