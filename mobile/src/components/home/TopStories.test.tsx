import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { useSource } from '@/hooks/sources';
import { anArticle, aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { TopStories } from './TopStories';

const mockSource = aSource();
jest.mock('@/hooks/sources', () => ({
  useSource: jest.fn(() => mockSource),
  useShownSources: () => [],
}));

const pictures = () =>
  screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.source !== mockSource.logoUrl);

it('downloads pictures only as the reader swipes towards them, and keeps them', () => {
  const articles = Array.from({ length: 10 }, (_, index) =>
    anArticle({ imageUrl: `https://miljacka.example/${index}.jpg` }),
  );
  renderScreen(<TopStories articles={articles} />);
  const carousel = screen.UNSAFE_getByType(ScrollView);
  const swipeTo = (index) =>
    fireEvent.scroll(carousel, {
      nativeEvent: { contentOffset: { x: index * carousel.props.snapToInterval, y: 0 } },
    });
  expect(pictures()).toHaveLength(3);

  swipeTo(4);
  swipeTo(0);

  expect(pictures()).toHaveLength(7);
});

it('draws the cards in sight and the longest headline first, and then the rest', () => {
  const titles = ['Most', 'Park', 'Staza', 'Otvorena nova biblioteka', 'Trg'];
  useSource.mockClear();

  renderScreen(
    <TopStories
      articles={titles.map((title, index) => anArticle({ title, sourceId: `s${index}` }))}
    />,
  );

  expect([...new Set(useSource.mock.calls.flat())]).toEqual(['s0', 's1', 's3', 's2', 's4']);
});
