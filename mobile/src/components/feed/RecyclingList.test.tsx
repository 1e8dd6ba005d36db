import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Text, View } from 'react-native';
import { RecyclingList } from './RecyclingList';

jest.useFakeTimers();

const ROW_HEIGHT = 150;
const numbers = (from, count) => Array.from({ length: count }, (_, index) => from + index);
const renderRow = ({ item }) => <Text>{item}</Text>;
const listOf = (rows) => (
  <RecyclingList testID="list" data={rows} keyExtractor={String} renderItem={renderRow} />
);

function scrollTo(row, rowCount) {
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: row * ROW_HEIGHT },
      contentSize: { width: 390, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  act(() => jest.runOnlyPendingTimers());
}

it('outlasts a refresh that shortens it, wherever it has been scrolled', () => {
  const stops = fc.array(fc.nat(34), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(stops, fc.nat(4), (rows, arrivals) => {
      const { rerender, unmount } = render(listOf(numbers(0, 40)));
      for (const row of rows) scrollTo(row, 40);
      rerender(listOf(numbers(-arrivals, 20)));
      scrollTo(0, 20);
      expect(screen.queryByText('20')).toBeNull();
      unmount();
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('ignores the size of a cell that is reported after its row has gone', () => {
  const { rerender } = render(listOf(numbers(0, 5)));
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .findLast(({ props }) => props.onLayout).props;
  rerender(listOf([0]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } })).not.toThrow();
});
