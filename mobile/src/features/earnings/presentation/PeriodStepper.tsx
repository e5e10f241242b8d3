import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { toColomboTime } from '@/core/i18n/colomboTime';
import { useFormatters } from '@/core/i18n/formatters';
import { Text } from '@/shared/components/Text';

import { useDayStart } from '../application/useDayStart';
import { getPeriod, isInPeriod, type Period } from '../domain/period';
import { StepButton } from './StepButton';

interface PeriodStepperProps {
  range: EarningsRange;
  period: Period;
  /** Receives a time in the chosen period, or null for the current one. */
  onChange: (time: number | null) => void;
}

export function PeriodStepper({ range, period, onChange }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatMonth, formatWeekdayDate } = useFormatters();
  const dayStart = useDayStart();
  const { startTime, endTime } = period;
  const dates = {
    today: formatWeekdayDate(startTime),
    week: formatDateRange(startTime, endTime - 1),
    month: formatMonth(startTime),
  }[range];
  const isNextCurrent = isInPeriod(dayStart, getPeriod(range, endTime));
  const year = toColomboTime(endTime - 1).year();
  const hasYear =
    range === 'month' || (endTime < dayStart && year < toColomboTime(dayStart).year());

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="chevron-back"
        label={t(`earnings.previous.${range}`)}
        onPress={() => onChange(startTime - 1)}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.dates}
      >
        {hasYear ? t('earnings.datesOfYear', { dates, year }) : dates}
      </Text>
      <StepButton
        icon="chevron-forward"
        label={t(`earnings.next.${range}`)}
        onPress={
          isInPeriod(dayStart, period) ? undefined : () => onChange(isNextCurrent ? null : endTime)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
});
