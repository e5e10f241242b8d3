import { Platform } from 'react-native';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';

/** Times since the boot, so that setting the phone's clock back extends neither. */
const deadlines = { alert: 0, screen: 0 };

/**
 * Lets the app appear over Android's lock screen for `durationMs`, in place of the previous
 * duration for `reason`. The app stays there until both reasons have expired.
 */
export async function setLockScreenDuration(
  reason: keyof typeof deadlines,
  durationMs: number,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  const now = getAlarmModule().getElapsedRealtime();
  deadlines[reason] = now + durationMs;
  const timeoutMs = Math.max(...Object.values(deadlines)) - now;
  if (timeoutMs > 0) await getAlarmModule().enableLockScreenDisplay(timeoutMs);
  else await getAlarmModule().disableLockScreenDisplay();
}
