import { createStore } from 'zustand';

export type ToastTone = 'info' | 'success' | 'error';

interface Toast {
  message: string;
  tone: ToastTone;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. */
export function showToast(message: string, tone: ToastTone = 'info'): void {
  toastStore.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
