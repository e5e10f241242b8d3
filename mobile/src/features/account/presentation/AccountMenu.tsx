import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LanguageSwitch } from '@/features/settings/presentation/LanguageSwitch';
import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';

import { AccountActions, type AccountAction } from './AccountActions';
import { DeletionSheet } from './DeletionSheet';
import { SignOutSheet } from './SignOutSheet';

/** Language, sign-out and deletion, for a driver who cannot reach Profile yet. */
export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<AccountAction | 'menu' | null>(null);

  function openMenu(): void {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton icon="settings-outline" label={t('account.menu')} onPress={openMenu} />
      <Sheet isOpen={openSheet === 'menu'} title={t('account.menu')} onClose={closeSheet}>
        <LanguageSwitch />
        <AccountActions onSelect={setOpenSheet} />
      </Sheet>
      {openSheet === 'sign_out' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeletionSheet onClose={closeSheet} />}
    </>
  );
}
