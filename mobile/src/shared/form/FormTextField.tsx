import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '../components/TextField';
import { useFieldContext, useFieldError } from './formContext';

export function FormTextField(props: ComponentProps<typeof TextField>): ReactNode {
  const field = useFieldContext<string>();
  const error = useFieldError();

  return (
    <TextField
      autoCorrect={false}
      value={field.state.value}
      error={error}
      onChangeText={field.handleChange}
      {...props}
    />
  );
}
