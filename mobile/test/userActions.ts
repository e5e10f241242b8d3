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

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also runs the timer with which React Query reports a mutation's result. */
export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
  await advanceTime(1);
}
