import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useState } from 'react';

import { usePreferences } from '@/features/settings/application/preferencesService';
import type { FormDrafts } from '@/features/settings/data/formDraftsRecord';

/**
 * Restores the form's unsaved values, and stores them while `isUnsaved`, because a bid or a won
 * trip closes the form without asking. Returns the function that discards them.
 */
export function useFormDraft(
  name: keyof FormDrafts,
  form: AnyFormApi,
  isUnsaved: boolean,
): () => void {
  const { draftStore } = usePreferences();
  const [restoredDraft] = useState(() => draftStore.getState()[name]);
  const values = useSelector(form.store, (state) => state.values);

  useEffect(() => {
    for (const [field, value] of Object.entries(restoredDraft ?? {}))
      form.setFieldValue(field, value);
  }, [form, restoredDraft]);

  useEffect(() => {
    draftStore.setState({ [name]: isUnsaved ? values : null });
  }, [draftStore, name, isUnsaved, values]);

  return () => draftStore.setState({ [name]: null });
}
