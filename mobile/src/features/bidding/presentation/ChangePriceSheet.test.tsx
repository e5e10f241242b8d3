import { launchWithOpenBid } from '@test/launchBidding';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressButton } from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TAP_GUARD_MS } from '@/shared/hooks/useTapGuard';

import { FarePresets } from './FarePresets';

test.each([
  { isVisible: false, expected: true },
  { isVisible: true, expected: false },
])(
  'the presets give way to the keyboard (isVisible=$isVisible)',
  async ({ isVisible, expected }) => {
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
    await renderApp(await launchWithOpenBid(), '/bids');
    await advanceTime(TAP_GUARD_MS);

    await pressButton(/Change price/);

    expect(screen.UNSAFE_queryByType(FarePresets) !== null).toBe(expected);
  },
);
