import { createServiceContext } from '@/core/services/createServiceContext';

import type { DeviceAdapters } from './adapters';

export const [DeviceProvider, useDevice] = createServiceContext<DeviceAdapters>('device');
