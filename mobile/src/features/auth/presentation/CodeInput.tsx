import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Text } from '@/shared/components/Text';

import { CODE_LENGTH, extractCode } from '../domain/signInCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** One invisible field lies over the cells, so autofill, paste and screen readers see one value. */
export function CodeInput({ code, isInvalid, isDisabled, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.current,
              isInvalid && styles.invalid,
              isDisabled && styles.disabled,
            ]}
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={t('signIn.codeLabel')}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        readOnly={isDisabled}
        // `caretHidden` would disable the paste menu.
        selectionColor="transparent"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  // The padding gives way to the thicker border, so that the cells keep equal widths.
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.mainAction,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.inner,
  },
  current: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  disabled: { borderColor: colors.track, backgroundColor: colors.track },
  // iOS sends no touch to a fully transparent view. The tiny text puts every tap after its end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
