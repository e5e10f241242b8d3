import { act, renderHook } from '@testing-library/react-native';

import { TAP_GUARD_MS, useTapGuard } from './useTapGuard';

function renderGuard(elapsedMs: number) {
  const hook = renderHook(useTapGuard, { initialProps: 'to_pickup' });
  act(() => jest.advanceTimersByTime(elapsedMs));
  return hook;
}

it('guards until the timeout', () => {
  expect(renderGuard(TAP_GUARD_MS - 1).result.current).toBe(true);
});

it('releases at the timeout', () => {
  expect(renderGuard(TAP_GUARD_MS).result.current).toBe(false);
});

it('guards again when the key changes', () => {
  const { result, rerender } = renderGuard(TAP_GUARD_MS);

  rerender('arrived');

  expect(result.current).toBe(true);
});
