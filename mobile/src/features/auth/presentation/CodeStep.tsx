import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, isPermanentError } from '@/core/http/apiError';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { describeError } from '@/core/i18n/describeError';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { showToast } from '@/core/toast/toastStore';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';
import { playHaptic } from '@/shared/haptics';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';

import { useAuth } from '../application/authService';
import { useSendCode } from '../application/useSendCode';
import { CODE_LENGTH, isNewCodeRequired, type CodeDelivery } from '../domain/signInCode';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  delivery: CodeDelivery;
  onChangeNumber: () => void;
}

export function CodeStep({ delivery, onChangeNumber }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const [code, setCode] = useState('');
  const sendCode = useSendCode(() => showToast(t('signIn.resent'), 'success'));
  const verification = useExclusiveMutation({
    mutationFn: (typedCode: string) => auth.verifyCode(delivery.phone, typedCode),
    // A failed resend would otherwise hide the result of this attempt.
    onMutate: sendCode.reset,
    onError: (error) => {
      playHaptic('impact');
      if (isPermanentError(error)) setCode('');
    },
  });
  const codeError = isPermanentError(verification.error) ? verification.error : null;
  const isCodeVoid = isNewCodeRequired(codeError);
  useHardwareBack(onChangeNumber);

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  const resendButton = (
    <ResendButton
      resendAt={delivery.resendAt}
      variant={isCodeVoid ? 'primary' : 'text'}
      isLoading={sendCode.isPending}
      onPress={() => sendCode.mutate(delivery.phone)}
    />
  );
  const submitButton = (
    <Button
      label={t(verification.isPending ? 'signIn.verifying' : 'signIn.submit')}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={verification.isPending}
      onPress={() => verification.mutate(code)}
    />
  );

  return (
    <SignInStep
      error={sendCode.error ?? (codeError ? null : verification.error)}
      action={isCodeVoid ? resendButton : submitButton}
    >
      <CodeHeading phone={delivery.phone} onChangeNumber={onChangeNumber} />
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(codeError, 'code_incorrect')}
        isDisabled={isCodeVoid}
        onChange={changeCode}
      />
      {codeError && <FieldError message={describeError(codeError)} />}
      {!isCodeVoid && resendButton}
    </SignInStep>
  );
}

interface CodeHeadingProps {
  phone: string;
  onChangeNumber: () => void;
}

function CodeHeading({ phone, onChangeNumber }: CodeHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();

  return (
    <View>
      <Text role="heading" variant="heading">
        {t('signIn.codeTitle')}
      </Text>
      <View style={styles.recipient}>
        <Text color="textSecondary" style={styles.phone}>
          {t('signIn.codeMessage', { phone: formatPhone(phone) })}
        </Text>
        <Button
          variant="text"
          label={t('signIn.change')}
          aria-label={t('signIn.changeNumber')}
          onPress={onChangeNumber}
          style={styles.changeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  phone: { flexShrink: 1 },
  changeButton: { paddingHorizontal: 0 },
});
