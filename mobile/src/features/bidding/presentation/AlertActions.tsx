import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';

interface AlertActionsProps {
  fareLkr: number | null;
  submissionStatus: MutationStatus;
  isAtBidLimit: boolean;
  onSkip: () => void;
  onSubmit: () => void;
}

export function AlertActions({
  fareLkr,
  submissionStatus,
  isAtBidLimit,
  onSkip,
  onSubmit,
}: AlertActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isSubmitting = submissionStatus === 'pending';

  function getSubmitLabel(): string {
    if (isSubmitting) return t('alert.submitting');
    if (fareLkr === null || isAtBidLimit) return t('alert.submit');
    const key = submissionStatus === 'error' ? 'alert.retryFare' : 'alert.submitFare';
    return t(key, { amount: formatMoney(fareLkr) });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('alert.skip')}
        isDisabled={isSubmitting}
        onPress={onSkip}
        style={styles.skip}
      />
      <Button
        variant="accent"
        label={getSubmitLabel()}
        haptic="impact"
        isLoading={isSubmitting}
        isDisabled={isAtBidLimit}
        onPress={onSubmit}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  skip: { minWidth: 80 },
  submit: { flex: 1, paddingHorizontal: spacing.sm },
});
