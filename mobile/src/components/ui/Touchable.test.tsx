import { act, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

jest.useFakeTimers();

const TOUCH = { persist() {}, currentTarget: { measure() {} }, nativeEvent: {} };

it.each([
  ['a scroll that takes the touch', 'onResponderTerminate', 0],
  ['a quick tap', 'onResponderRelease', 1],
])('after %s (%s), has looked pressed %d times', (_, ending, times) => {
  const onPressIn = jest.fn();
  render(<Touchable onPressIn={onPressIn} />);
  const { props } = screen.getByRole('button');

  act(() => {
    props.onResponderGrant(TOUCH);
    jest.advanceTimersByTime(60);
    props[ending](TOUCH);
    jest.runOnlyPendingTimers();
  });

  expect(onPressIn).toHaveBeenCalledTimes(times);
});
