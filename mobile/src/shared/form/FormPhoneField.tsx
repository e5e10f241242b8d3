import type { ComponentProps, ReactNode } from 'react';

import { COUNTRY_CODE } from '@/core/phone/mobilePhone';

import { FormTextField } from './FormTextField';

const NUMBER_TEMPLATE = '7X XXX XXXX';
/** Keeps the whole number in view. */
const MAX_FONT_SCALE = 1.5;

export function FormPhoneField(props: ComponentProps<typeof FormTextField>): ReactNode {
  return (
    <FormTextField
      prefix={COUNTRY_CODE}
      placeholder={NUMBER_TEMPLATE}
      inputMode="tel"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
