import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from './launchApp';

export async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
}
