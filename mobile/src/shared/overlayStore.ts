import { createStore } from 'zustand';

interface OverlayState {
  /** The number of sheets and alerts that cover the navigator. */
  modalCount: number;
  /** The tab bar's height while toasts belong above it, otherwise null. */
  toastBottomOffset: number | null;
  /** The height below the status bar that a toast at the top must leave visible. */
  toastTopOffset: number;
}

export const overlayStore = createStore<OverlayState>(() => ({
  modalCount: 0,
  toastBottomOffset: null,
  toastTopOffset: 0,
}));
