import { createStore } from 'zustand';

interface OverlayState {
  /** The number of sheets and alerts that cover the navigator. */
  modalCount: number;
  /** The tab bar's height while toasts belong above it, otherwise null. */
  toastBottomOffset: number | null;
}

export const overlayStore = createStore<OverlayState>(() => ({
  modalCount: 0,
  toastBottomOffset: null,
}));
