import { impactAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

test('a failed haptic leaves no unhandled rejection', () => {
  const rejection = Promise.reject(new Error('The vibrator is unavailable.'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValue(rejection);

  playHaptic('impact');

  expect(catchRejection).toHaveBeenCalled();
});
