import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

export type AccountAction = 'sign_out' | 'delete';

interface AccountActionsProps {
  onSelect: (action: AccountAction) => void;
}

export function AccountActions({ onSelect }: AccountActionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card padding="rows">
      <ListRow
        icon="log-out"
        title={t('account.signOut.action')}
        onPress={() => onSelect('sign_out')}
      />
      <ListRow
        isDestructive
        icon="trash"
        title={t('account.deletion.action')}
        onPress={() => onSelect('delete')}
      />
    </Card>
  );
}
