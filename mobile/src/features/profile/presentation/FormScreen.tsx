import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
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
  /** A save that was sent cannot be recalled, so the screen stays until its result is known. */
  isSaving?: boolean;
  /** Once set, the screen confirms it in a toast and closes. */
  outcome: FormOutcome | null;
  footer: ReactNode;
  children: ReactNode;
}

/** Asks before any navigation discards unsaved changes. */
export function FormScreen({
  title,
  hasChanges,
  isSaving = false,
  outcome,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !outcome, ({ data }) => {
    Keyboard.dismiss();
    if (isSaving) showToast(t('profile.stillSaving'));
    else setPreventedAction(data.action);
  });

  useEffect(() => {
    if (!outcome) return;
    showToast(t(`profile.${outcome}`), 'success');
    router.back();
  }, [outcome, t]);

  return (
    <Screen background="surface" title={title} onBack={router.back} footer={footer}>
      {children}
      {preventedAction && (
        <ConfirmationSheet
          isOpen
          isDestructive
          title={t('profile.discard.title')}
          message={t('profile.discard.message')}
          confirmLabel={t('profile.discard.confirm')}
          cancelLabel={t('profile.discard.cancel')}
          onConfirm={() => navigation.dispatch(preventedAction)}
          onClose={() => setPreventedAction(null)}
        />
      )}
    </Screen>
  );
}
