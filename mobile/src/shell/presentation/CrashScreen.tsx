import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { StatusView } from '@/shared/components/StatusView';

/** It avoids Screen, because the error boundary renders it outside the keyboard provider. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          scene="error"
          title={t('launch.crash.title')}
          message={t('launch.crash.message')}
        />
        <Button icon="refresh" label={t('launch.crash.restart')} onPress={onRestart} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.lg },
}));
