import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { VehicleType } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { SceneIllustration } from '@/shared/illustrations/SceneIllustration';

const SCENES = { pending: 'underReview', rejected: 'rejected', approved: 'approved' } as const;

/** Below this height, a full-size illustration would push the details off the screen. */
const SHORT_SCREEN_HEIGHT = 720;

interface ReviewStatusProps {
  status: keyof typeof SCENES;
  vehicleType: VehicleType;
}

export function ReviewStatus({ status, vehicleType }: ReviewStatusProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const title = t(`review.${status}.title`);
  useAnnouncement(title);

  return (
    <View style={[styles.status, !isShortScreen && styles.spacious]}>
      <Animated.View key={status} entering={ZoomIn} style={styles.illustration}>
        <SceneIllustration
          scene={SCENES[status]}
          vehicleType={vehicleType}
          size={isShortScreen ? 116 : 184}
        />
      </Animated.View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`review.${status}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingTop: spacing.sm },
  spacious: { gap: spacing.sm, paddingTop: 2 * spacing.xl, paddingBottom: spacing.sm },
  illustration: { alignSelf: 'center', marginBottom: spacing.sm },
});
