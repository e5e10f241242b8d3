import { native } from '@test/entry/fakeNativeModules';

import { completeHire } from '@test/entry/completeHire';

test('the production entry completes a hire on iOS, without audio in the background', async () => {
  const { notifee } = native;

  await completeHire();

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'New hire from Fathima', ios: { sound: 'horn.wav' } }],
    [{ title: 'You got the hire', ios: { sound: 'win.wav', interruptionLevel: 'timeSensitive' } }],
  ]);
});
