import { createContext, useContext } from 'react';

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

export const PanelContext = createContext<Panel | null>(null);

export function usePanel(): Panel {
  const panel = useContext(PanelContext);
  if (!panel) throw new Error('usePanel is called outside PanelContext.');
  return panel;
}
