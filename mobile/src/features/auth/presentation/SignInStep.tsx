import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { describeError } from '@/core/i18n/describeError';
import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import type { ButtonProps } from '@/shared/components/Button';

interface SignInStepProps {
  /** A failure that is not the fault of what the driver typed. */
  error: Error | null;
  errorAction?: ButtonProps;
  action: ReactNode;
  children: ReactNode;
}

/** Keeps `error` and `action` visible while `children` scroll. */
export function SignInStep({ error, errorAction, action, children }: SignInStepProps): ReactNode {
  useEffect(() => {
    // On a short screen, the banner and the keyboard would together hide the field.
    if (error) Keyboard.dismiss();
  }, [error]);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {error && <Banner tone="danger" message={describeError(error)} action={errorAction} />}
      {action}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
