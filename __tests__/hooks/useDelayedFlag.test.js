import {act, renderHook} from '@testing-library/react-native';

import useDelayedFlag from '../../src/hooks/useDelayedFlag';

function renderTrueFlag() {
  return renderHook(flag => useDelayedFlag(flag, 400), {initialProps: true});
}

test('is false before the delay has elapsed', () => {
  const {result} = renderTrueFlag();

  act(() => jest.advanceTimersByTime(399));

  expect(result.current).toBe(false);
});

test('is true once the delay has elapsed', () => {
  const {result} = renderTrueFlag();

  act(() => jest.advanceTimersByTime(400));

  expect(result.current).toBe(true);
});

test('is false as soon as the flag is false', () => {
  const {result, rerender} = renderTrueFlag();
  act(() => jest.advanceTimersByTime(400));

  rerender(false);

  expect(result.current).toBe(false);
});
