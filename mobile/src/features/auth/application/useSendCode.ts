import { useExclusiveMutation, type ExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { useLanguage } from '@/features/settings/application/useLanguage';

import { useAuth } from './authService';

/** Sends a code, in the app's language, to the phone number that `mutate` receives. */
export function useSendCode(onSuccess: () => void): ExclusiveMutation<void, string> {
  const auth = useAuth();
  const language = useLanguage();
  return useExclusiveMutation({ mutationFn: (phone) => auth.sendCode(phone, language), onSuccess });
}
