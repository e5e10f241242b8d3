import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { useDriver } from '@/features/account/application/useDriver';
import { AccountActions, type AccountAction } from '@/features/account/presentation/AccountActions';
import { DeletionSheet } from '@/features/account/presentation/DeletionSheet';
import { SignOutSheet } from '@/features/account/presentation/SignOutSheet';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';

import { AlertSettingsCard } from './AlertSettingsCard';
import { DriverCard } from './DriverCard';
import { PreferencesCard } from './PreferencesCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const driver = useDriver();
  const callOffice = useCallOffice();
  const [openSheet, setOpenSheet] = useState<AccountAction | null>(null);

  return (
    <Screen title={t('tabs.profile')}>
      <View style={styles.cards}>
        {driver && <DriverCard driver={driver} />}
        <AlertSettingsCard />
        <PreferencesCard />
        <Card padding="rows">
          {callOffice && (
            <ListRow icon="call" title={t('common.callOffice')} onPress={callOffice} />
          )}
          <ListRow
            icon="lock-closed"
            title={t('privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
        </Card>
        <AccountActions onSelect={setOpenSheet} />
      </View>
      {openSheet === 'sign_out' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && <DeletionSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
