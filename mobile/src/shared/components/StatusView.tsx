import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VehicleType } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { SceneIllustration, type Scene } from '../illustrations/SceneIllustration';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface StatusViewProps {
  scene: Scene;
  vehicleType?: VehicleType;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

/** An empty, waiting or error state, centred in the free space. */
export function StatusView({
  scene,
  vehicleType,
  title,
  message,
  action,
}: StatusViewProps): ReactNode {
  const size = useIsShortScreen() ? 128 : 176;

  return (
    <View style={styles.container}>
      <SceneIllustration scene={scene} vehicleType={vehicleType} size={size} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 360 },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xxl },
});
