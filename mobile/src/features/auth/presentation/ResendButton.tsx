import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/formatters';
import { useServerTime } from '@/core/time/useServerTime';
import { Button, type ButtonProps } from '@/shared/components/Button';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'isLoading' | 'onPress'> {
  /** A deadline, because timers stop while the driver reads the SMS in another app. */
  resendAt: number;
}

export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const remainingMs = resendAt - useServerTime();
  const isWaiting = remainingMs > 0;
  const label = isWaiting
    ? t('signIn.resendIn', { time: formatCountdown(remainingMs) })
    : t('signIn.resend');

  return <Button label={label} isDisabled={isWaiting} {...buttonProps} />;
}
