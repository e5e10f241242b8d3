import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { describeError } from '@/core/i18n/describeError';
import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';

interface SignInStepProps {
  /** A failure that is not the fault of what the driver typed. */
  error: Error | null;
  action: ReactNode;
  children: ReactNode;
}

/** Keeps `error` and `action` visible while `children` scroll. */
export function SignInStep({ error, action, children }: SignInStepProps): ReactNode {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {error && <Banner tone="danger" message={describeError(error)} />}
      {action}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
