import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { useServerClock } from '@/core/time/serverClock';
import { BottomPanel } from '@/shared/components/BottomPanel';

import { useAuth } from '../application/authService';
import { isCodeUnexpired } from '../domain/signInCode';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { SignInHero } from './SignInHero';

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clock = useServerClock();
  const { delivery } = useStore(useAuth().deliveryStore);
  const [isCodeStep, setIsCodeStep] = useState(() => isCodeUnexpired(delivery, clock.now()));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <StatusBar style="light" />
      <SignInHero />
      <BottomPanel style={styles.panel}>
        {delivery && isCodeStep ? (
          <CodeStep
            // A new code starts with empty cells and no error.
            key={delivery.sentAt}
            delivery={delivery}
            onChangeNumber={() => setIsCodeStep(false)}
          />
        ) : (
          <PhoneStep lastDelivery={delivery} onCodeSent={() => setIsCodeStep(true)} />
        )}
      </BottomPanel>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  panel: { minHeight: '50%', paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
}));
