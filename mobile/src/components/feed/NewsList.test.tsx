import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { useNewsList } from '@/hooks/lists';
import { anArticle } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { NewsList } from './NewsList';

jest.mock('@/hooks/lists');
jest.mock('@/hooks/sources', () => ({
  useSource: () => require('../../../../core/test/builders').aSource(),
  useShownSources: () => [],
}));
jest.useFakeTimers();

function showList(state = {}, options = {}) {
  const list = {
    articles: [anArticle({ title: 'Otvorena nova staza' })],
    gaps: [],
    status: 'ready',
    more: 'end',
    newCount: 0,
    isOffline: false,
    isRefreshing: false,
    loadMore: jest.fn(),
    refresh: jest.fn(),
    showNew: jest.fn(async () => undefined),
    noteScroll: jest.fn(),
    ...state,
  };
  useNewsList.mockReturnValue(list);
  renderScreen(
    <NewsList listKey="latest" emptyNotice={{ icon: 'apps', title: 'Empty' }} />,
    options,
  );
  return list;
}

it('refreshes when pulled', () => {
  const { refresh } = showList();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(refresh).toHaveBeenCalledTimes(1);
});

it("keeps its rows while refreshing, under the system's spinner alone", () => {
  showList({ isRefreshing: true });
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.getByText('Otvorena nova staza')).toBeOnTheScreen();
});

it.each([
  [1, '1 nova vijest'],
  [3, '3 nove vijesti'],
  [12, '12 novih vijesti'],
  [21, '21 nova vijest'],
])('offers %i new stories as "%s"', async (newCount, name) => {
  const { showNew } = showList({ newCount }, { language: 'bs' });
  await userEvent.press(screen.getByRole('button', { name }));
  expect(showNew).toHaveBeenCalledTimes(1);
});

it.each([
  ['idle', 1],
  ['loading', 0],
  ['failed', 0],
  ['manual', 0],
  ['end', 0],
])('near the end of a list that is %s, asks for more %i times by itself', (more, times) => {
  expect(showList({ more }).loadMore).toHaveBeenCalledTimes(times);
});

it('can read on past a run of hidden stories', async () => {
  const { loadMore } = showList({ articles: [], status: 'allHidden', more: 'manual' });
  expect(screen.getByText(/sources that you have hidden/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Load more' }));
  expect(loadMore).toHaveBeenCalledTimes(1);
});
