import { act, render, screen } from '@testing-library/react-native';

import { MockClock } from '.';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('a tick renders the clock and not its parent', () => {
  const Parent = jest.fn(() => (
    <MockClock deadlineAt={60_000} getNow={Date.now} onExpire={jest.fn()} />
  ));
  render(<Parent />);
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('timer')).toHaveTextContent('0:57');
  expect(Parent).toHaveBeenCalledTimes(1);
});

test('expires at the deadline and not before', () => {
  const onExpire = jest.fn();
  render(<MockClock deadlineAt={2000} getNow={Date.now} onExpire={onExpire} />);
  act(() => jest.advanceTimersByTime(1000));
  expect(onExpire).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(1000));
  expect(onExpire).toHaveBeenCalledTimes(1);
});
