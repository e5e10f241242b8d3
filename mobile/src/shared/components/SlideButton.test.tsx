import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SlideButton } from './SlideButton';

function renderSlideButton() {
  const onConfirm = jest.fn();
  render(<SlideButton label="Slide to complete" aria-label="Complete" onConfirm={onConfirm} />);
  const button = screen.getByRole('button', { name: 'Complete' });
  fireEvent(button, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return { button, onConfirm };
}

async function slideThumb(translationX: number, finalState: State = State.END) {
  fireGestureHandler(getByGestureTestId('slide-button'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: finalState, translationX },
  ]);
  await act(() => jest.runOnlyPendingTimersAsync());
}

it('confirms after a slide across the track', async () => {
  const { onConfirm } = renderSlideButton();

  await slideThumb(250);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('ignores a slide that stops halfway', async () => {
  const { onConfirm } = renderSlideButton();

  await slideThumb(128);

  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a slide that the system cancels', async () => {
  const { onConfirm } = renderSlideButton();

  await slideThumb(250, State.CANCELLED);

  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a tap', () => {
  const { button, onConfirm } = renderSlideButton();

  fireEvent.press(button, { nativeEvent: { pageX: 48, pageY: 600 } });

  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms when a keyboard presses it', () => {
  const { button, onConfirm } = renderSlideButton();

  fireEvent.press(button, { nativeEvent: {} });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('confirms when a screen reader activates it', () => {
  const { button, onConfirm } = renderSlideButton();

  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
