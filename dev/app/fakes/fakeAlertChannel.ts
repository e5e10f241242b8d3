import type { AlertChannel, NotificationText } from '@/core/device/adapters';

import { appendLog, type PhoneState } from './phoneState';

/** Reports notifications in the phone's output instead of showing them. */
export function createFakeAlertChannel(
  phone: PhoneState,
  events: Pick<AlertChannel, 'onMessage' | 'onDismiss'>,
): AlertChannel {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function dismiss(): Promise<void> {
    clearTimeout(timer);
    phone.output.setState({ alertNotification: null });
  }

  async function showAlert(text: string, timeoutMs: number): Promise<void> {
    clearTimeout(timer);
    timer = setTimeout(dismiss, timeoutMs);
    phone.output.setState({ alertNotification: text });
    appendLog(phone, 'notification', text);
  }

  async function showNotice({ title, body }: NotificationText): Promise<void> {
    appendLog(phone, 'notification', `${title}: ${body}`);
  }

  return {
    ...events,
    register: () => Promise.resolve(),
    show: ({ pickup, dropoff }, timeoutMs) =>
      showAlert(`${pickup.label} to ${dropoff.label}`, timeoutMs),
    showTest: (timeoutMs) => showAlert('Test alert', timeoutMs),
    dismiss,
    showNotice,
    dismissNotice: () => Promise.resolve(),
    setLockScreenDisplay: () => Promise.resolve(),
  };
}
