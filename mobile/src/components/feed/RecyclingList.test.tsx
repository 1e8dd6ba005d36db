import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { RecyclingList } from './RecyclingList';

jest.useFakeTimers();

const ROW_HEIGHT = 150;

function Row({ number }) {
  const [highest, setHighest] = useState(number);
  if (number > highest) setHighest(number);
  return <Text>{highest < 20 ? 'early cell' : 'late cell'}</Text>;
}

const renderRow = ({ item }) => <Row number={item} />;
const listOf = (count) => (
  <RecyclingList
    testID="list"
    data={[...Array(count).keys()]}
    keyExtractor={String}
    renderItem={renderRow}
  />
);

it('keeps no cell from past its new end when it gets shorter', () => {
  const { rerender } = render(listOf(60));
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 50 * ROW_HEIGHT },
      contentSize: { width: 390, height: 60 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  expect(screen.queryAllByText('late cell')).not.toHaveLength(0);

  rerender(listOf(20));
  expect(screen.queryAllByText('late cell')).toHaveLength(0);
});

it('ignores the size of a cell that is reported after its row has gone', () => {
  const { rerender } = render(listOf(5));
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .findLast(({ props }) => props.onLayout).props;
  rerender(listOf(1));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } })).not.toThrow();
});
