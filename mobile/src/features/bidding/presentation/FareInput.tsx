import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { sizes, spacing } from '@/core/theme/theme';
import { getTextStyle } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';
import { Text } from '@/shared/components/Text';

const MAX_TEXT_LENGTH = 16;
const { fontFamily, fontSize } = getTextStyle('figureLarge');

interface FareInputProps {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  ref?: Ref<TextInput>;
}

/** The figure ignores the phone's text size: it is large already, and five digits must fit. */
export function FareInput({ text, isInvalid, ...inputProps }: FareInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  return (
    <View style={styles.row}>
      <Text variant="figureSmall" allowFontScaling={false} style={styles.currency}>
        {t('format.currency')}
      </Text>
      <View style={[styles.field, isInvalid && styles.invalidField]}>
        {/* An invisible copy of the text gives the input the width of its content. */}
        <Text
          aria-hidden
          variant="figureLarge"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.spacer}
        >
          {text}
        </Text>
        <TextInput
          aria-label={t('alert.fare')}
          value={text}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          allowFontScaling={false}
          keyboardAppearance={scheme}
          cursorColor={colors.primary}
          style={styles.input}
          {...inputProps}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  currency: { paddingTop: spacing.md },
  field: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    marginBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  invalidField: { borderColor: colors.danger },
  spacer: { paddingHorizontal: spacing.xs, opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    fontFamily,
    fontSize,
    color: colors.text,
    textAlign: 'center',
  },
}));
