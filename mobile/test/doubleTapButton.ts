import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from './launchApp';

/** Presses twice before any promise callback has run. */
export async function doubleTapButton(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await act(flushPromises);
}
