import { native } from '@test/entry/fakeNativeModules';

import { completeTrip } from '@test/entry/completeTrip';

test('the production entry completes a trip on iOS, without audio in the background', async () => {
  const { notifee } = native;

  await completeTrip();

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'New hire from Fathima', ios: { sound: 'horn.wav' } }],
    [{ title: 'You got the hire', ios: { sound: 'win.wav', interruptionLevel: 'timeSensitive' } }],
  ]);
});
