import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useFixRequirement } from '../application/useFixRequirement';
import type { PhoneRequirement } from '../domain/phoneChecks';
import { PhoneCheckRow } from './PhoneCheckRow';

/** An unmet requirement with its guidance. */
export function PhoneCheckCard({ requirement }: { requirement: PhoneRequirement }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fixRequirement = useFixRequirement();
  const name = t(`phoneCheck.${requirement}.name`);
  const action = t(
    requirement === 'ringtoneVolume' ? 'phoneCheck.raiseVolume' : 'common.openSettings',
  );

  return (
    <Card padding="rows" style={styles.card}>
      <PhoneCheckRow requirement={requirement} isMet={false} />
      <View style={styles.body}>
        <Text variant="small" color="textSecondary">
          {t(`phoneCheck.${requirement}.guidance`)}
        </Text>
        {requirement !== 'lockTest' && (
          <Button
            isCompact
            label={action}
            aria-label={t('phoneCheck.fixLabel', { action, name })}
            onPress={() => void fixRequirement(requirement)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderColor: colors.danger },
  body: { gap: spacing.md, paddingBottom: spacing.md },
}));
