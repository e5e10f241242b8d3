import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { SceneIllustration } from '@/shared/illustrations/SceneIllustration';

interface PermissionSheetProps {
  isOpen: boolean;
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionSheet({ isOpen, onContinue, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('home.permissions.title')}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <View style={styles.introduction}>
        <SceneIllustration scene="locationPermission" size={88} />
        <Text color="textSecondary" style={styles.message}>
          {t('home.permissions.message')}
        </Text>
      </View>
      <Banner
        tone="info"
        icon="location"
        title={t('home.permissions.locationTitle')}
        message={t('home.permissions.locationMessage')}
      />
      <Banner
        tone="info"
        icon="notifications"
        title={t('phoneCheck.notifications.name')}
        message={t('home.permissions.notificationsMessage')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  message: { flex: 1 },
});
