import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { getMaxFontScale, getTextStyle } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

const ACTIVE_BORDER_WIDTH = 2;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field that the heading above it already names. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  prefix?: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  prefix,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height would push a single-line input's text off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle(
    'large',
    inputProps.value || inputProps.placeholder,
  );

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix !== undefined && (
          <View style={styles.prefix}>
            <Text variant="largeStrong">{prefix}</Text>
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale('large')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }]}
          {...inputProps}
        />
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.sm },
  // The padding gives way to the thicker active border, so that the text does not move.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: ACTIVE_BORDER_WIDTH, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: ACTIVE_BORDER_WIDTH, borderColor: colors.danger },
  prefix: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.mainAction - 2 * ACTIVE_BORDER_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
}));
