import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Payment } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';

import { useDayStart } from '../application/useDayStart';

export function PaymentList({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney, formatTime } = useFormatters();
  const dayStart = useDayStart();

  return (
    <View style={styles.section}>
      <Text role="heading" variant="smallStrong" color="textSecondary" style={styles.heading}>
        {t('commission.payments')}
      </Text>
      <Card padding="rows">
        {payments.length === 0 && (
          <ListRow
            icon="receipt-outline"
            iconColor="textSecondary"
            title={t('commission.noPayments')}
            subtitle={t('commission.noPaymentsHint')}
          />
        )}
        {payments.map(({ id, amountLkr, createdAt }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <View accessible role="group">
              <ListRow
                icon="checkmark-circle"
                iconColor="success"
                title={formatDayHeading(createdAt, dayStart)}
                subtitle={formatTime(createdAt)}
                trailing={
                  <Text variant="figureSmall" maxFontSizeMultiplier={1.6}>
                    {formatMoney(amountLkr)}
                  </Text>
                }
              />
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});
