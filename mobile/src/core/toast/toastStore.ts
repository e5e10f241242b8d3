import { createStore } from 'zustand';

export type ToastTone = 'info' | 'success' | 'error';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  tone: ToastTone;
  action?: ToastAction;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. */
export function showToast(message: string, tone: ToastTone = 'info', action?: ToastAction): void {
  toastStore.setState({ toast: { message, tone, action } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
