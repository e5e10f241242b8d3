import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError } from '@/core/i18n/describeError';
import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { Text } from '@/shared/components/Text';

import type { DriverUpload } from '../application/useDriverUpload';

export function UploadStatus({ upload }: { upload: DriverUpload }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);

  if (upload.error) {
    return (
      <Banner tone="danger" title={t('upload.failed')} message={describeError(upload.error)} />
    );
  }
  if (!upload.isPending) return null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="small" color="textSecondary" style={styles.label}>
          {t('upload.progress')}
        </Text>
        <Text variant="smallStrong">{formatPercent(percent / 100)}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
