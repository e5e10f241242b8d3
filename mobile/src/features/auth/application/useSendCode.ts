import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServerClock } from '@/core/time/serverClock';
import { useLanguage } from '@/features/settings/application/useLanguage';

import type { CodeDelivery } from '../domain/signInCode';
import { useAuth } from './authService';

/** Texts a code, in the app's language, to the phone number that `mutate` receives. */
export function useSendCode(): UseMutationResult<CodeDelivery, Error, string> {
  const auth = useAuth();
  const clock = useServerClock();
  const language = useLanguage();

  return useMutation({
    mutationFn: async (phone) => {
      const { resendAfterSeconds } = await auth.sendCode(phone, language);
      return { phone, resendAt: clock.now() + resendAfterSeconds * 1000 };
    },
  });
}
