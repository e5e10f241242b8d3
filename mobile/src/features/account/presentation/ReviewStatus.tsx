import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { VehicleType } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { SceneIllustration } from '@/shared/illustrations/SceneIllustration';

const SCENES = { pending: 'underReview', rejected: 'rejected', approved: 'approved' } as const;

interface ReviewStatusProps {
  status: keyof typeof SCENES;
  vehicleType: VehicleType;
}

export function ReviewStatus({ status, vehicleType }: ReviewStatusProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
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
