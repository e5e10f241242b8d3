import type { AnyFormApi } from '@tanstack/react-form';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/core/toast/toastStore';
import type { FormDrafts } from '@/features/settings/data/formDraftsRecord';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Screen } from '@/shared/components/Screen';

import { useFormDraft } from '../application/useFormDraft';

export type FormOutcome = 'saved' | 'removed';

interface FormScreenProps {
  title: string;
  form: AnyFormApi;
  draftName: keyof FormDrafts;
  hasChanges: boolean;
  /** A save that was sent cannot be recalled, so the screen stays until its result is known. */
  isSaving?: boolean;
  /** Once set, the screen confirms it in a toast and closes. */
  outcome: FormOutcome | null;
  footer: ReactNode;
  children: ReactNode;
}

/** Asks before Back discards unsaved changes, and keeps them as a draft if anything else closes it. */
export function FormScreen({
  title,
  form,
  draftName,
  hasChanges,
  isSaving = false,
  outcome,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  const isUnsaved = hasChanges && !outcome;
  const discardDraft = useFormDraft(draftName, form, isUnsaved);

  usePreventRemove(isUnsaved, ({ data }) => {
    Keyboard.dismiss();
    // `router.dismissTo` opens the Bids tab, which no question may delay.
    if (data.action.type === 'POP_TO') navigation.dispatch(data.action);
    else if (isSaving) showToast(t('profile.stillSaving'));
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
          onConfirm={() => {
            discardDraft();
            navigation.dispatch(preventedAction);
          }}
          onClose={() => setPreventedAction(null)}
        />
      )}
    </Screen>
  );
}
