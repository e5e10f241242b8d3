import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { FirstLineSlot } from './FirstLineSlot';
import { StopMarker, type StopKind } from './StopMarker';
import { Text } from './Text';

interface StopListProps {
  pickupLabel: string;
  pickupDetail?: string;
  dropoffLabel: string;
  dropoffDetail?: string;
  /** Truncates longer labels. */
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function StopList({
  pickupLabel,
  pickupDetail,
  dropoffLabel,
  dropoffDetail,
  maxLineCount,
  style,
}: StopListProps): ReactNode {
  return (
    <View style={style}>
      <StopRow
        kind="pickup"
        label={pickupLabel}
        detail={pickupDetail}
        maxLineCount={maxLineCount}
      />
      <StopRow
        kind="dropoff"
        label={dropoffLabel}
        detail={dropoffDetail}
        maxLineCount={maxLineCount}
      />
    </View>
  );
}

interface StopRowProps {
  kind: StopKind;
  label: string;
  detail?: string;
  maxLineCount?: number;
}

function StopRow({ kind, label, detail, maxLineCount }: StopRowProps): ReactNode {
  const isPickup = kind === 'pickup';

  return (
    <View style={styles.row}>
      <View>
        <FirstLineSlot variant="bodyStrong">
          <StopMarker kind={kind} />
        </FirstLineSlot>
        {isPickup && <DottedLine />}
      </View>
      <View style={[styles.texts, isPickup && styles.pickupTexts]}>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Drawn in SVG, because iOS cannot dot a single side of a border. */
function DottedLine(): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          y1={3}
          x2="50%"
          y2="100%"
          stroke={colors.outline}
          strokeWidth={2}
          strokeDasharray="0.1 4.4"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, paddingTop: 1 },
  pickupTexts: { paddingBottom: spacing.md },
  line: { flex: 1 },
});
