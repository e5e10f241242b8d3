import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors } from '@/core/theme/colors';
import { spacing } from '@/core/theme/theme';
import { useAppFonts } from '@/core/theme/useAppFonts';

import { SimulatorPanel } from '../panel/SimulatorPanel';
import type { PhoneController } from '../phoneController';

/** The framed app posts this message to the page once its `window.fakePhone` is set. */
export const APP_STARTED_MESSAGE = 'akuhire:app-started';

/**
 * Shows the app beside the panel. The app runs in an iframe, so that its window, modals and
 * media queries have a phone's size.
 */
export function DesktopSimulator({ apiUrl }: { apiUrl: string }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneController>();
  useAppFonts();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === APP_STARTED_MESSAGE) setPhone(frameRef.current?.contentWindow?.fakePhone);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.bezel}>
        <iframe
          ref={frameRef}
          title="AkuHire"
          src={location.pathname}
          allow="autoplay"
          style={frameStyle}
        />
      </View>
      <View style={styles.panel}>{phone && <SimulatorPanel phone={phone} apiUrl={apiUrl} />}</View>
    </View>
  );
}

const BEZEL_WIDTH = 10;

const frameStyle: CSSProperties = { flex: 1, width: 390, border: 0, borderRadius: 34 };

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xxl,
    backgroundColor: darkColors.background,
  },
  bezel: {
    alignSelf: 'center',
    height: '96%',
    maxHeight: 844 + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: 34 + BEZEL_WIDTH,
    backgroundColor: '#000000',
    boxShadow: `0 0 0 2px ${darkColors.divider}`,
  },
  panel: { flex: 1, maxWidth: 1120 },
});
