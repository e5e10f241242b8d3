import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/core/toast/toastStore';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Screen } from '@/shared/components/Screen';

export type FormOutcome = 'saved' | 'removed';

interface FormScreenProps {
  title: string;
  hasChanges: boolean;
  /** Once set, the screen confirms it in a toast and closes. */
  outcome: FormOutcome | null;
  footer: ReactNode;
  children: ReactNode;
}

/** Asks before the header's button, Android's Back or a swipe discards unsaved changes. */
export function FormScreen({
  title,
  hasChanges,
  outcome,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const [discardState, setDiscardState] = useState<'idle' | 'asking' | 'confirmed'>('idle');
  const isClosing = outcome !== null || discardState === 'confirmed';

  usePreventRemove(hasChanges && !isClosing, () => {
    Keyboard.dismiss();
    setDiscardState('asking');
  });

  useEffect(() => {
    if (isClosing) router.back();
  }, [isClosing]);

  useEffect(() => {
    if (outcome) showToast(t(`profile.${outcome}`), 'success');
  }, [outcome, t]);

  return (
    <Screen background="surface" title={title} onBack={router.back} footer={footer}>
      {children}
      <ConfirmationSheet
        isDestructive
        isOpen={discardState === 'asking'}
        title={t('profile.discard.title')}
        message={t('profile.discard.message')}
        confirmLabel={t('profile.discard.confirm')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={() => setDiscardState('confirmed')}
        onClose={() => setDiscardState('idle')}
      />
    </Screen>
  );
}
