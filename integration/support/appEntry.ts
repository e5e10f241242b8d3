// What a test needs from inside the app's process. appBundle.ts evaluates it once for each launch.
export { QueryObserver } from '@tanstack/react-query';

export { openSocket } from '@/core/device/expo/openSocket';
export { dismissToast, toastStore } from '@/core/toast/toastStore';
export { createServices } from '@/createServices';
export { SESSION_TOKEN_KEY } from '@/features/auth/application/authService';
