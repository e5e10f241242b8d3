import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRejection } from '@/core/http/apiError';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { describeError } from '@/core/i18n/describeError';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InfoRow } from '@/shared/components/InfoRow';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useAccount } from '../application/accountService';
import { DeletionBalanceBanner } from './DeletionBalanceBanner';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useExclusiveMutation({ mutationFn: useAccount().deleteAccount });
  // The confirm button appears where the row that opens this sheet was.
  const isGuarded = useTapGuard('deletion');
  const isUnconfirmed = deletion.error && !isRejection(deletion.error);
  const errorMessage = deletion.error ? describeError(deletion.error) : undefined;

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.action')}
      cancelLabel={t(isUnconfirmed ? 'common.close' : 'account.deletion.keep')}
      isGuarded={isGuarded}
      isLoading={deletion.isPending}
      error={isUnconfirmed ? t('account.deletion.unconfirmed') : errorMessage}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <DeletionBalanceBanner />
      <InfoRow
        icon="trash"
        iconColor="danger"
        title={t('account.deletion.removedTitle')}
        message={t('account.deletion.removed')}
      />
      <InfoRow
        icon="receipt"
        title={t('account.deletion.keptTitle')}
        message={t('account.deletion.kept')}
      />
      <InfoRow
        icon="flag"
        title={t('account.deletion.flaggedTitle')}
        message={t('account.deletion.flagged')}
      />
    </ConfirmationSheet>
  );
}
