import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '@vrelo/core';
import { fetchPage } from '@/api/articles';
import { heldArticles } from '@/lists/listQuery';
import { setSources } from '@/lists/sources';
import { setPreferences } from '@/store/preferences';
import { anArticle, aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { Reports } from './Reports';

jest.mock('@/api/articles');
jest.mock('@/lists/listQuery', () => ({
  ...jest.requireActual('@/lists/listQuery'),
  heldArticles: jest.fn(),
}));
jest.useFakeTimers({ now: new Date('2027-01-07T09:41') });

const CITIES = { una: 'Bihać', vrbas: 'Banja Luka', miljacka: null };
const IDS = Object.keys(CITIES);
const [first, second, newest] = IDS.map((sourceId, index) =>
  anArticle({
    id: `javlja-${sourceId}`,
    title: `Naslov ${index + 1}`,
    summary: 'Sažetak',
    sourceId,
    eventId: 'javlja-una',
    eventSourceIds: IDS.slice(0, index + 1),
    publishedAt: Date.parse('2027-01-07T08:00') + index * MINUTE,
  }),
);
const spoken = () => screen.getAllByTestId('report').map(({ props }) => props.accessibilityLabel);

beforeEach(() => {
  fetchPage.mockReset();
  heldArticles.mockReturnValue([newest, second, first]);
  setPreferences({ hiddenSourceIds: [] });
  setSources(IDS.map((id) => aSource({ id, city: CITIES[id] })));
});

it('shows the stored reports with their cities and who was first, at no read', () => {
  renderScreen(<Reports article={newest} />);

  expect(spoken()).toEqual([
    'Naslov 3, Miljacka, 08:02, Sažetak',
    'Naslov 2, Vrbas, Banja Luka, 08:01, Sažetak',
    'Naslov 1, Una, Bihać, 08:00, First to report, Sažetak',
  ]);
  expect(fetchPage).not.toHaveBeenCalled();
});

it("gives a hidden portal's credit to no other", () => {
  setPreferences({ hiddenSourceIds: ['una'] });
  renderScreen(<Reports article={newest} />);

  expect(spoken()).toHaveLength(2);
  expect(screen.queryByText('First to report')).toBeNull();
  expect(fetchPage).not.toHaveBeenCalled();
});

it('keeps what is stored when the rest cannot be read, and reads every page on a retry', async () => {
  heldArticles.mockReturnValue([]);
  fetchPage.mockRejectedValueOnce(new Error('offline'));
  renderScreen(<Reports article={newest} />);
  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(spoken()).toHaveLength(1);

  fetchPage.mockImplementation(async (_, after) =>
    after ? { articles: [first], next: null } : { articles: [newest, second], next: second },
  );
  fireEvent.press(retry);

  expect(await screen.findByText('First to report')).toBeOnTheScreen();
  expect(spoken()).toHaveLength(3);
});
