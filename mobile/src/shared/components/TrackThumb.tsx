import type { ComponentProps, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii } from '@/core/theme/theme';

const THUMB_SIZE = 52;

export const TRACK_PADDING = 6;

/** The thumb with the track's padding on both sides. */
export const THUMB_OUTER_SIZE = THUMB_SIZE + 2 * TRACK_PADDING;

interface TrackThumbProps {
  /** The animated style that moves the thumb from the track's left end. */
  style: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** The round handle of a full-width switch or slide control. */
export function TrackThumb({ style, children }: TrackThumbProps): ReactNode {
  const styles = useStyles();

  return <Animated.View style={[styles.thumb, style]}>{children}</Animated.View>;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.control,
  },
}));
