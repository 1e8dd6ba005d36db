import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

const fontOf = (text) => /font-\S+/.exec(screen.getByText(text).props.className)[0];

it("sets Latin in the app's fonts, and Cyrillic in the system's at the same weight", () => {
  render(
    <>
      <Text variant="heading">Đaci čekaju</Text>
      <Text variant="heading">Ђаци чекају</Text>
      <Text>Снијег</Text>
    </>,
  );
  expect(['Đaci čekaju', 'Ђаци чекају', 'Снијег'].map(fontOf)).toEqual([
    'font-display',
    'font-bold',
    'font-normal',
  ]);
});

it('finds Cyrillic in nested text', () => {
  render(
    <Text variant="headline">
      VIDEO: <Text>Гол</Text>
    </Text>,
  );
  expect(fontOf('VIDEO: Гол')).toBe('font-bold');
});

it('never upper-cases "BiH"', () => {
  render(<Text variant="overline">Bihać · Radio BiH</Text>);
  expect(screen.root).toHaveTextContent('BIHAĆ · RADIO BiH');
});

it("is a live region to Android's screen reader too", () => {
  render(<Text aria-live="polite">Offline</Text>);
  expect(screen.root).toHaveProp('accessibilityLiveRegion', 'polite');
});
