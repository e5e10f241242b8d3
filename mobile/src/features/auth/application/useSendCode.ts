import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLanguage } from '@/features/settings/application/useLanguage';

import { useAuth } from './authService';

/** Sends a code, in the app's language, to the phone number that `mutate` receives. */
export function useSendCode(onSuccess: () => void): UseMutationResult<void, Error, string> {
  const auth = useAuth();
  const language = useLanguage();
  return useMutation({ mutationFn: (phone) => auth.sendCode(phone, language), onSuccess });
}
