import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Payment } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';

import { useDayStart } from '../application/useDayStart';

export function PaymentList({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation();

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
        {payments.map((payment, index) => (
          <Fragment key={payment.id}>
            {index > 0 && <Divider />}
            <PaymentRow payment={payment} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney, formatTime } = useFormatters();
  const dayStart = useDayStart();
  const { amountLkr, createdAt, voidedAt, voidReason } = payment;
  const isVoided = voidedAt !== undefined;

  return (
    <View accessible testID="figure">
      <ListRow
        icon={isVoided ? 'close-circle' : 'checkmark-circle'}
        iconColor={isVoided ? 'danger' : 'success'}
        title={formatDayHeading(createdAt, dayStart)}
        subtitle={formatTime(createdAt)}
        trailing={
          <Text
            variant="figureSmall"
            color={isVoided ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={1.6}
            style={isVoided && styles.voidedAmount}
          >
            {formatMoney(amountLkr)}
          </Text>
        }
      />
      {isVoided && (
        <View style={styles.voidNote}>
          <Badge tone="danger" label={t('commission.voided')} />
          <Text variant="small" color="textSecondary">
            {voidReason}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
  voidedAmount: { textDecorationLine: 'line-through' },
  // Aligns with the row's title.
  voidNote: { gap: spacing.xs, paddingLeft: 34, paddingBottom: spacing.md },
});
