import { createFormHookContexts, useSelector } from '@tanstack/react-form';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** Translates the current field's first issue. A schema's messages are catalog keys. */
export function useFieldError(): string | undefined {
  const { t } = useTranslation();
  const errorKey = useSelector(
    useFieldContext().store,
    ({ meta }): ParseKeys | undefined => meta.errors[0]?.message,
  );
  return errorKey && t(errorKey);
}
