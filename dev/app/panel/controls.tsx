import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { darkColors as colors, type ColorName } from '@/core/theme/colors';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { getTextStyle, type TextVariant } from '@/core/theme/typography';

const CONTROL_HEIGHT = Platform.OS === 'web' ? 34 : sizes.touchTarget;
/** Only react-native-web has `activeThumbColor`, and its default is teal. */
const SWITCH_COLORS = {
  trackColor: { false: colors.divider, true: colors.primary },
  thumbColor: colors.textSecondary,
  activeThumbColor: colors.thumb,
};

interface LabelProps {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

export function Label({ variant = 'small', color = 'text', children }: LabelProps): ReactNode {
  return (
    <Text style={[getTextStyle(variant), styles.label, { color: colors[color] }]}>{children}</Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Label variant="bodyStrong" color="accent">
        {title}
      </Label>
      {children}
    </View>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Label color="textSecondary">{label}</Label>
      <View>{children}</View>
    </View>
  );
}

export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttonGroup}>{children}</View>;
}

interface ActionButtonProps {
  label: string;
  /** The button is disabled without an action. A rejection is shown below it. */
  action?: (() => unknown) | false;
}

export function ActionButton({ label, action }: ActionButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => action && action() });
  const isDisabled = !action || isPending;
  return (
    <>
      <Pressable
        role="button"
        disabled={isDisabled}
        onPress={() => mutate()}
        style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
      >
        <Label variant="smallStrong" color="primary">
          {label}
        </Label>
      </Pressable>
      {error && (
        <View role="alert" style={styles.error}>
          <Label variant="caption" color="danger">
            {error.message}
          </Label>
        </View>
      )}
    </>
  );
}

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: InputProps<boolean>): ReactNode {
  return (
    <Row label={label}>
      <Switch aria-label={label} value={value} onValueChange={onChange} {...SWITCH_COLORS} />
    </Row>
  );
}

interface ChoiceProps<Value> extends InputProps<Value> {
  options: [value: Value, label: string][];
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Row label={label}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map(([optionValue, optionLabel]) => (
          <Pressable
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, optionValue === value && styles.selectedSegment]}
          >
            <Label
              variant="captionStrong"
              color={optionValue === value ? 'onPrimary' : 'textSecondary'}
            >
              {optionLabel}
            </Label>
          </Pressable>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  section: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 24,
  },
  buttonGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.primaryTint,
  },
  dimmed: { opacity: 0.4 },
  error: { width: '100%' },
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  segment: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT - 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small - 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
});
