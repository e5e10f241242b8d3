import { createServiceContext } from '@/core/services/createServiceContext';

import type { DevApi } from '../api/devApi';
import type { OperatorApi } from '../api/operatorApi';
import type { PassengerApi } from '../api/passengerApi';
import type { PhoneController } from '../phoneController';

export interface Panel {
  apiUrl: string;
  phone: PhoneController;
  dev: DevApi;
  operator: OperatorApi;
  passenger: PassengerApi;
}

export const [PanelProvider, usePanel] = createServiceContext<Panel>('simulator panel');
