import { screen } from '@testing-library/react-native';
import { SourceLogo } from '@/components/source/SourceLogo';
import { aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { TopicHeader } from './TopicHeader';

const mockSources = Array.from({ length: 26 }, (_, index) => aSource({ id: `portal${index}` }));
jest.mock('@/hooks/sources', () => ({ useShownSources: () => mockSources }));

it("counts all of a big story's sources, and shows one row of their logos", async () => {
  const sourceIds = mockSources.map(({ id }) => id);
  const topic = {
    id: 'samit',
    title: 'Samit',
    articleCount: 36,
    sourceIds,
    createdAt: Date.now(),
    events: [],
  };
  renderScreen(<TopicHeader topic={topic} />);

  expect(await screen.findByText('36 articles · 26 sources')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(SourceLogo)).toHaveLength(6);
});
