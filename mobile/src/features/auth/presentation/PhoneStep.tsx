import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { hasErrorCode } from '@/core/http/apiError';
import { useFormatters } from '@/core/i18n/formatters';
import { mobilePhoneSchema, removeCountryCode } from '@/core/phone/mobilePhone';
import { spacing } from '@/core/theme/theme';
import { useServerClock } from '@/core/time/serverClock';
import { LanguageSwitch } from '@/features/settings/presentation/LanguageSwitch';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useAppForm } from '@/shared/form/useAppForm';

import { useAuth } from '../application/authService';
import { useSendCode } from '../application/useSendCode';
import type { CodeDelivery } from '../domain/signInCode';
import { SignInStep } from './SignInStep';
import { SignOutBanner } from './SignOutBanner';

const phoneFormSchema = z.object({ phone: mobilePhoneSchema });

interface PhoneStepProps {
  lastDelivery: CodeDelivery | null;
  onCodeSent: () => void;
}

export function PhoneStep({ lastDelivery, onCodeSent }: PhoneStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const auth = useAuth();
  const clock = useServerClock();
  const sendCode = useSendCode(onCodeSent);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function requestCode(phone: string): void {
    // The server would reject a second code this soon, and the first one is still on its way.
    const isAlreadySent = lastDelivery?.phone === phone && clock.now() < lastDelivery.resendAt;
    if (isAlreadySent) onCodeSent();
    else sendCode.mutate(phone);
  }

  function skipToCode(phone: string): void {
    auth.recordDelivery(phone, 0);
    onCodeSent();
  }

  const form = useAppForm({
    defaultValues: { phone: removeCountryCode(formatPhone(lastDelivery?.phone ?? '')) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: phoneFormSchema },
    onSubmit: ({ value }) => requestCode(phoneFormSchema.parse(value).phone),
  });

  const sendButton = (
    <Button
      label={t(sendCode.isPending ? 'signIn.sending' : 'signIn.sendCode')}
      isLoading={sendCode.isPending}
      onPress={form.handleSubmit}
    />
  );

  // An earlier request may have sent a code although its response was lost.
  const requestedPhone = sendCode.variables;
  const errorAction =
    requestedPhone && hasErrorCode(sendCode.error, 'rate_limited')
      ? { label: t('signIn.enterCode'), onPress: () => skipToCode(requestedPhone) }
      : undefined;

  return (
    <SignInStep error={sendCode.error} errorAction={errorAction} action={sendButton}>
      {!isKeyboardVisible && (
        <View style={styles.preamble}>
          <LanguageSwitch />
          <SignOutBanner />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('signIn.phoneTitle')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('signIn.phoneMessage')}
        </Text>
      </View>
      <form.AppField name="phone">
        {(field) => (
          <field.PhoneField
            isLabelHidden
            label={t('signIn.phoneLabel')}
            autoComplete="tel"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  preamble: { gap: spacing.md, paddingBottom: spacing.sm },
  texts: { gap: spacing.xs },
});
