import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { usePreferences } from '@/features/settings/application/preferencesService';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';

import { RING_DELAY_MS, useLockTest } from '../application/useLockTest';
import { usePhoneChecks } from '../application/usePhoneChecks';
import { PowerButtonIllustration } from './PowerButtonIllustration';

const ANSWERS = {
  opened: { result: 'passed', icon: 'checkmark-circle', color: 'success' },
  rang: { result: 'passed', icon: 'checkmark-circle', color: 'success' },
  notOpened: { result: 'failed', icon: 'eye-off', color: 'warning' },
  silent: { result: 'failed', icon: 'notifications-off', color: 'danger' },
} as const;

type Answer = keyof typeof ANSWERS;

/** Runs the test from when it mounts, and stops it when it unmounts. */
export function LockTestSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOver = useLockTest();
  const title = t(isOver ? 'phoneCheck.lockTest.question' : 'phoneCheck.lockTest.title');

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {isOver ? (
        <AnswerList onAnswered={onClose} />
      ) : (
        <View style={styles.instructions}>
          <PowerButtonIllustration size={144} />
          <Text align="center">
            {t('phoneCheck.lockTest.instructions', { seconds: RING_DELAY_MS / 1000 })}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

function AnswerList({ onAnswered }: { onAnswered: () => void }): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const canOpen = usePhoneChecks().some(({ requirement }) => requirement === 'fullScreenAlerts');
  const answers: Answer[] = canOpen ? ['opened', 'notOpened', 'silent'] : ['rang', 'silent'];

  function saveAnswer(answer: Answer): void {
    preferences.update({ lockTestResult: ANSWERS[answer].result });
    onAnswered();
  }

  return (
    <Card padding="rows">
      {answers.map((answer, index) => (
        <Fragment key={answer}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ANSWERS[answer].icon}
            iconColor={ANSWERS[answer].color}
            title={t(`phoneCheck.lockTest.answers.${answer}`)}
            onPress={() => saveAnswer(answer)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  instructions: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
});
