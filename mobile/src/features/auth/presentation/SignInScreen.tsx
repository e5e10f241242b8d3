import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { BottomPanel } from '@/shared/components/BottomPanel';

import type { CodeDelivery } from '../domain/signInCode';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { SignInHero } from './SignInHero';

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const [isChangingNumber, setIsChangingNumber] = useState(false);

  function showCodeStep(nextDelivery: CodeDelivery): void {
    setDelivery(nextDelivery);
    setIsChangingNumber(false);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <StatusBar style="light" />
      <SignInHero />
      <BottomPanel style={styles.panel}>
        {delivery && !isChangingNumber ? (
          <CodeStep
            // A new code starts with empty cells and no error.
            key={delivery.resendAt}
            delivery={delivery}
            onCodeSent={showCodeStep}
            onChangeNumber={() => setIsChangingNumber(true)}
          />
        ) : (
          <PhoneStep lastDelivery={delivery} onCodeSent={showCodeStep} />
        )}
      </BottomPanel>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  panel: { minHeight: '50%', paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
}));
