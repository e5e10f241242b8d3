import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import type { BidWrite } from '../domain/biddingState';

interface ActionProps {
  /** The bid that is being sent, or whose response was lost. */
  write: BidWrite | null;
  onSkip: () => void;
  onSubmit: () => void;
}

interface AlertActionsProps extends ActionProps {
  fareLkr: number | null;
  isAtBidLimit: boolean;
}

export function AlertActions({
  fareLkr,
  write,
  isAtBidLimit,
  onSkip,
  onSubmit,
}: AlertActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();

  function getSubmitLabel(): string {
    if (write?.isSending) return t('alert.submitting');
    if (fareLkr === null || isAtBidLimit) return t('alert.submit');
    return t(write ? 'alert.retryFare' : 'alert.submitFare', { amount: formatMoney(fareLkr) });
  }

  return (
    <View style={styles.row}>
      <SkipButton write={write} onSkip={onSkip} isWide={false} />
      <Button
        variant="accent"
        label={getSubmitLabel()}
        haptic="impact"
        isLoading={write?.isSending}
        isDisabled={isAtBidLimit}
        onPress={onSubmit}
        style={styles.wide}
      />
    </View>
  );
}

interface DrivingActionsProps extends ActionProps {
  fareLkr: number;
  onChooseFare: () => void;
}

/** One large button for the suggested fare, which a driver can hit without looking. */
export function DrivingActions({
  fareLkr,
  write,
  onSkip,
  onSubmit,
  onChooseFare,
}: DrivingActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const writeLabel = t(write?.isSending ? 'alert.submitting' : 'common.retry');

  return (
    <>
      <Touchable
        disabled={write?.isSending}
        haptic="impact"
        onPress={onSubmit}
        style={styles.largeButton}
      >
        <Text variant="largeStrong" color="onAccent">
          {write ? writeLabel : t('alert.submit')}
        </Text>
        <Text variant="figureHero" color="onAccent" allowFontScaling={false}>
          {formatMoney(fareLkr)}
        </Text>
      </Touchable>
      <View style={styles.row}>
        <SkipButton write={write} onSkip={onSkip} isWide />
        <Button
          variant="outline"
          label={t('alert.otherPrice')}
          isDisabled={write?.isSending}
          onPress={onChooseFare}
          style={styles.wide}
        />
      </View>
    </>
  );
}

/** Reads "Close" once a bid may have reached the server, since leaving does not withdraw it. */
function SkipButton({
  write,
  onSkip,
  isWide,
}: Omit<ActionProps, 'onSubmit'> & { isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Button
      variant="outline"
      label={t(write?.isSending === false ? 'common.close' : 'alert.skip')}
      isDisabled={write?.isSending}
      onPress={onSkip}
      style={isWide ? styles.wide : styles.narrow}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  narrow: { minWidth: 80 },
  wide: { flex: 1, paddingHorizontal: spacing.sm },
  largeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 116,
    borderRadius: radii.sheet,
    backgroundColor: colors.accent,
  },
}));
