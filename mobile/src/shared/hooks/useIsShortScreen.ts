import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** Reports whether a full-size illustration would push a screen's text or action out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
