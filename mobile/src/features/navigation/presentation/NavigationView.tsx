import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { MapCredit } from '@/shared/components/MapCredit';
import { MaxFontScaleContext } from '@/shared/components/Text';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import type { Itinerary } from '../application/itinerary';
import { ClosureStrip } from './ClosureStrip';
import { GuidanceBanner } from './GuidanceBanner';
import { MapControls } from './MapControls';
import type { MapLayout } from './mapScene';
import { NavigationMap } from './NavigationMap';
import { StatusChips } from './StatusChips';
import { ThenHint } from './ThenHint';
import { useCameraMode } from './useCameraMode';

/** Room for the map controls. The panel scrolls rather than take any of it. */
const MIN_UNCOVERED_HEIGHT = 148;
/** The map credit with the spacing around it. */
const CREDIT_HEIGHT = 36;
/** The banner's text is large already, and any larger would leave no room for the map. */
const MAX_HEADER_FONT_SCALE = 1.1;

interface NavigationViewProps {
  itinerary: Itinerary;
  /** Shown in place of the guidance banner. */
  banner?: ReactNode;
  sosButton: ReactNode;
  /** The passenger's number, for a call when a closure leaves no way round. */
  contactPhone?: string;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-screen map under the guidance banner, the map controls and a bottom panel. */
export function NavigationView({
  itinerary,
  banner,
  sosButton,
  contactPhone,
  children,
}: NavigationViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [cameraMode, changeCameraMode] = useCameraMode();
  const [layout, setLayout] = useState({ headerHeight: 0, uncoveredHeight: 0, panelHeight: 0 });
  const leg = itinerary.activeLeg;

  // Releasing the wake lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Unhandled, Back would close the app in the middle of a trip.
  useHardwareBack(() => changeCameraMode('follow'));
  useToastTopOffset(layout.headerHeight - insets.top, layout.headerHeight > 0);

  function storeHeight(name: keyof MapLayout, { nativeEvent }: LayoutChangeEvent): void {
    setLayout((previous) => ({ ...previous, [name]: nativeEvent.layout.height }));
  }

  return (
    <View style={styles.container}>
      <NavigationMap
        itinerary={itinerary}
        cameraMode={cameraMode}
        layout={layout}
        onGesture={() => changeCameraMode('free')}
      />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View
        onLayout={(event) => storeHeight('headerHeight', event)}
        style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
      >
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          <View style={styles.card}>
            {banner ??
              (leg && (
                <GuidanceBanner
                  leg={leg}
                  destination={itinerary[leg]}
                  contactPhone={contactPhone}
                />
              ))}
            <ClosureStrip />
          </View>
          <View style={styles.chips}>
            {!banner && leg && <ThenHint leg={leg} />}
            <StatusChips />
          </View>
        </MaxFontScaleContext>
      </View>
      <View
        testID="uncovered-map"
        onLayout={(event) => storeHeight('uncoveredHeight', event)}
        style={styles.uncoveredMap}
      >
        <MapControls
          destination={leg && itinerary[leg]}
          cameraMode={cameraMode}
          onChangeCameraMode={changeCameraMode}
          sosButton={sosButton}
          maxHeight={Math.max(layout.uncoveredHeight, MIN_UNCOVERED_HEIGHT) - CREDIT_HEIGHT}
        />
        <MapCredit />
      </View>
      <BottomPanel onLayout={(event) => storeHeight('panelHeight', event)} style={styles.panel}>
        {children}
      </BottomPanel>
    </View>
  );
}

const useStyles = createStyleHook(({ map, shadows }) => ({
  container: { flex: 1 },
  statusBarScrim: { position: 'absolute', width: '100%', backgroundColor: map.land, opacity: 0.8 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  card: { overflow: 'hidden', borderRadius: radii.sheet, boxShadow: shadows.floating },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  uncoveredMap: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: MIN_UNCOVERED_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  panel: { marginTop: 0 },
}));
