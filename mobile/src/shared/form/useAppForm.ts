import { createFormHook } from '@tanstack/react-form';

import { fieldContext, formContext } from './formContext';
import { FormPhoneField } from './FormPhoneField';
import { FormTextField } from './FormTextField';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField, PhoneField: FormPhoneField },
  formComponents: {},
});
