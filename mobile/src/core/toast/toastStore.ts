import { createStore } from 'zustand';

export type ToastTone = 'info' | 'success' | 'error';

export interface Toast {
  id: number;
  message: string;
  tone: ToastTone;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Shows `message` in place of the current toast. */
export function showToast(message: string, tone: ToastTone = 'info'): void {
  toastStore.setState({ toast: { id: nextToastId++, message, tone } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
