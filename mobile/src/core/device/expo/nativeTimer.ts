import { Platform } from 'react-native';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';

export function startNativeTimer(durationMs: number): Promise<void> {
  if (Platform.OS === 'android') return getAlarmModule().startTimer(durationMs);
  // iOS runs timers for as long as it runs the app.
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
