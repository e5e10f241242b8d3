import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { describeError } from '@/core/i18n/describeError';
import { useAuth } from '@/features/auth/application/authService';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useExclusiveMutation({ mutationFn: useAuth().signOut });

  return (
    <ConfirmationSheet
      isOpen
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      isLoading={signOut.isPending}
      error={signOut.error ? describeError(signOut.error) : undefined}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
