import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatters } from '@/core/i18n/formatters';
import { AMBULANCE_NUMBER, POLICE_NUMBER } from '@/core/phone/emergencyNumbers';
import { spacing } from '@/core/theme/theme';
import { useAccount } from '@/features/account/application/accountService';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createSosSmsUrl } from '../application/createSosSmsUrl';
import { useGetSosFix } from '../application/useGetSosFix';
import { EmergencyCallTile } from './EmergencyCallTile';
import { OperatorAlert } from './OperatorAlert';

/** The calls and texts use stored data and the phone network, so they need no mobile data. */
export function SosActions(): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const openUrl = useOpenUrl();
  const getSosFix = useGetSosFix();
  const contact = usePreference('emergencyContact');
  const { driver, settings } = useStore(useAccount().store);
  const officePhone = settings?.officePhone;

  return (
    <>
      <View style={styles.tiles}>
        <EmergencyCallTile service={t('sos.police')} number={POLICE_NUMBER} icon="shield" />
        <EmergencyCallTile service={t('sos.ambulance')} number={AMBULANCE_NUMBER} icon="medkit" />
      </View>
      {driver && <OperatorAlert driver={driver} />}
      {driver && (
        <Card padding="rows">
          <ListRow
            icon="chatbubble-ellipses"
            title={contact ? t('sos.textContact', { name: contact.name }) : t('sos.textAnyone')}
            subtitle={t(contact ? 'sos.textContactHint' : 'sos.textAnyoneHint')}
            onPress={() => openUrl(createSosSmsUrl(driver, getSosFix(), contact?.phone))}
          />
          {officePhone && (
            <>
              <Divider />
              <ListRow
                icon="call"
                title={t('common.callOffice')}
                subtitle={formatPhone(officePhone)}
                onPress={() => openUrl(`tel:${officePhone}`)}
              />
            </>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
