import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useFixRequirement } from '../application/useFixRequirement';
import type { PhoneCheck } from '../domain/phoneChecks';
import { PhoneCheckRow } from './PhoneCheckRow';

const BATTERY_STEPS = ['allow', 'find', 'unrestrict'] as const;

/** A requirement with its guidance and the button that fixes it. */
export function PhoneCheckCard({ requirement, isMet }: PhoneCheck): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fixRequirement = useFixRequirement();
  const name = t(`phoneCheck.${requirement}.name`);
  const action = t(
    requirement === 'ringtoneVolume' ? 'phoneCheck.raiseVolume' : 'common.openSettings',
  );

  return (
    <Card padding="rows" style={!isMet && styles.unmet}>
      <PhoneCheckRow requirement={requirement} isMet={isMet} />
      <View style={styles.body}>
        <Text variant="small" color="textSecondary">
          {t(`phoneCheck.${requirement}.guidance`)}
        </Text>
        {requirement === 'batteryExemption' && <BatterySteps />}
        <Button
          isCompact
          variant={isMet ? 'outline' : 'primary'}
          label={action}
          aria-label={t('phoneCheck.fixLabel', { action, name })}
          onPress={() => void fixRequirement(requirement)}
        />
      </View>
    </Card>
  );
}

function BatterySteps(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return BATTERY_STEPS.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <Badge tone="info" label={String(index + 1)} />
      <Text variant="small" style={styles.stepText}>
        {t(`phoneCheck.batterySteps.${step}`)}
      </Text>
    </View>
  ));
}

const useStyles = createStyleHook(({ colors }) => ({
  unmet: { borderColor: colors.danger },
  body: { gap: spacing.md, paddingBottom: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
}));
