import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/core/device/deviceContext';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';

import { useOpenSettings } from '../application/useOpenSettings';
import { getBrandGuide, type SettingStep } from '../domain/brandGuides';

const ACTION_ICONS = {
  enable: 'toggle',
  disable: 'close-circle',
  choose: 'radio-button-on',
} as const;

export function BrandGuideCard(): ReactNode {
  const { t } = useTranslation();
  const brand = useDevice().deviceSettings.getBrand();
  if (brand === null) return null;
  const { brands, steps } = getBrandGuide(brand);

  return (
    <Card padding="rows">
      <View style={styles.header}>
        <Text role="heading" variant="largeStrong">
          {t('phoneCheck.brandGuide.title', { brands: brands.join(' / ') || 'Android' })}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('phoneCheck.brandGuide.message')}
        </Text>
      </View>
      {steps.map((step) => (
        <Fragment key={step.path.join()}>
          <Divider />
          <SettingStepRow {...step} />
        </Fragment>
      ))}
      <Divider />
      <ListRow icon="lock-closed" title={t('phoneCheck.brandGuide.keepOpen')} />
    </Card>
  );
}

function SettingStepRow({ action, settingNames, path, target }: SettingStep): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const names = settingNames.map((name) => `“${name}”`).join(', ');

  return (
    <ListRow
      icon={ACTION_ICONS[action]}
      title={t(`phoneCheck.brandGuide.${action}`, { names })}
      subtitle={path.join(' › ')}
      onPress={target && (() => openSettings(target))}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.md },
});
