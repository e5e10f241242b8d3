import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/core/device/deviceContext';
import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { InfoRow } from '@/shared/components/InfoRow';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

const MAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';

/** Their texts state the retention in docs/rules.md and docs/operation.md, and must change with it. */
const DATA_CATEGORIES = [
  { name: 'details', icon: 'person' },
  { name: 'location', icon: 'location' },
  { name: 'track', icon: 'navigate' },
  { name: 'trips', icon: 'receipt' },
  { name: 'passengers', icon: 'people' },
  { name: 'sos', icon: 'alert-circle' },
  { name: 'integrity', icon: 'shield-checkmark' },
  { name: 'diagnostics', icon: 'bug' },
  { name: 'preferences', icon: 'phone-portrait' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDevice().configuration;
  const openUrl = useOpenUrl();

  return (
    <Screen title={t('privacy.title')} onBack={router.back}>
      <Text color="textSecondary">{t('privacy.message')}</Text>
      <Card>
        {DATA_CATEGORIES.map(({ name, icon }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <InfoRow
              icon={icon}
              title={t(`privacy.${name}.title`)}
              message={t(`privacy.${name}.message`)}
            >
              <Badge
                tone="info"
                icon="time-outline"
                label={t(`privacy.${name}.retention`)}
                style={styles.retention}
              />
            </InfoRow>
          </Fragment>
        ))}
      </Card>
      <Card padding="rows">
        <ListRow icon="information-circle" title={t('privacy.version')} value={appVersion} />
        <ListRow
          icon="map"
          title={t('privacy.mapData')}
          subtitle={t('privacy.mapCredit')}
          onPress={() => openUrl(MAP_LICENSE_URL)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  retention: { marginTop: spacing.xs },
});
