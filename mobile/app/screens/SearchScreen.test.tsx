import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { fetchSearchPage, warmSearch } from '@/api/search';
import { fetchTopics } from '@/api/topics';
import { IconDisc } from '@/components/ui/Icon';
import { useNetwork } from '@/store/network';
import { frontPageQuery } from '@/lists/frontPage';
import { setSources } from '@/lists/sources';
import { setPreferences, setSourceHidden } from '@/store/preferences';
import { useRecentQueries } from '@/store/recentQueries';
import { anArticle, aSource, aTopic, NOW } from '../../../core/test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

jest.mock('@/api/search');
jest.mock('@/api/topics');
jest.mock('@/platform/textScale', () => ({ useTextScale: () => 1 }));
jest.useFakeTimers({ now: NOW });

const CURSOR = { id: 'a1', publishedAt: NOW };

const pageOf = (titles, next = null) => ({
  topics: [],
  hits: titles.map((title) => ({
    article: anArticle({ title }),
    highlights: [],
    excerpt: null,
  })),
  next,
});
const field = () => screen.getByLabelText('Search news and topics');
const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time));
const recent = () => useRecentQueries.getState().queries;

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(10);
}

async function searchFor(text) {
  fireEvent.changeText(field(), text);
  await pass(300);
  await pass(10);
}

beforeEach(async () => {
  warmSearch.mockReset().mockResolvedValue(pageOf([]));
  fetchSearchPage.mockReset().mockImplementation(async ({ query }) => pageOf([`About ${query}`]));
  fetchTopics.mockImplementation(async (ids) =>
    ids.map((id) => aTopic(undefined, { id, title: `Topic ${id}` })),
  );
  setSources([aSource(), aSource({ id: 'una' })]);
  useNetwork.setState({ isConnected: true });
  setPreferences({ hiddenSourceIds: [] });
  useRecentQueries.setState({ queries: [] });
  queryClient.clear();
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <SearchScreen />
    </QueryClientProvider>,
  );
  await pass(10);
});

it('warms the function, and asks 300 ms after the last keystroke', async () => {
  expect(warmSearch).toHaveBeenCalledTimes(1);
  for (const text of ['iz', 'izb', ' izbori ']) {
    fireEvent.changeText(field(), text);
    await pass(299);
  }
  expect(fetchSearchPage).not.toHaveBeenCalled();
  await pass(1);
  await pass(10);
  expect(fetchSearchPage.mock.calls).toMatchObject([[{ query: 'izbori' }]]);
});

it('says why it does not search for 1 or 101 characters, and keeps the text', async () => {
  await searchFor('i ');
  expect(screen.getByText('Type at least 2 characters.')).toBeOnTheScreen();
  await searchFor('a'.repeat(101));
  expect(screen.getByText('Shorten the search to 100 characters.')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('a'.repeat(101));
  fireEvent(field(), 'submitEditing');
  await pass(10);
  expect(fetchSearchPage).not.toHaveBeenCalled();
});

it('never lets a slow answer replace a newer one', async () => {
  let answerSlowly;
  fetchSearchPage.mockReturnValueOnce(new Promise((resolve) => (answerSlowly = resolve)));
  await searchFor('most');
  await searchFor('mostar');
  answerSlowly(pageOf(['About most']));
  await pass(10);
  expect(screen.getByTestId('article-title')).toHaveTextContent('About mostar');
});

it('dims results while the reader types on, and drops them once the field was emptied', async () => {
  await searchFor('most');
  expect(screen.getByTestId('hits')).not.toBeBusy();
  fetchSearchPage.mockReturnValue(new Promise(jest.fn()));
  fireEvent.changeText(field(), 'mosta');
  expect(screen.getByTestId('hits')).toBeBusy();
  await searchFor('mostar');
  expect(screen.getByTestId('hits')).toBeBusy();
  expect(screen.getByText('About most')).toBeOnTheScreen();
  await press('Clear the search');
  await searchFor('tuzla');
  expect(screen.queryByText('About most')).toBeNull();
});

it('remembers the last ten real searches, and no pause in typing', async () => {
  await searchFor('sara');
  await searchFor('Sarajevo');
  expect(recent()).toEqual([]);
  fireEvent(screen.getByTestId('story-list'), 'scrollBeginDrag');
  expect(recent()).toEqual(['Sarajevo']);

  const numbered = Array.from({ length: 11 }, (_, index) => `upit ${index}`);
  for (const text of [...numbered, 'UPIT  5']) {
    fireEvent.changeText(field(), text);
    fireEvent(field(), 'submitEditing');
  }
  const others = numbered.slice(1).filter((query) => query !== 'upit 5');
  expect(recent()).toEqual(['UPIT 5', ...others.reverse()]);
  await press('Clear the search');
  await press('Clear all');
  expect(recent()).toEqual([]);
});

it('offers to retry a failed search, and to go on where the server stopped', async () => {
  fetchSearchPage.mockRejectedValueOnce(new Error('internal'));
  fetchSearchPage.mockResolvedValueOnce(pageOf([], CURSOR));
  await searchFor('rijetko');
  await press('Retry');
  expect(screen.queryByText("Nothing found for 'rijetko'")).toBeNull();
  await press('Search older stories');
  expect(fetchSearchPage.mock.lastCall).toMatchObject([{ after: CURSOR }]);
  expect(screen.getByText('About rijetko')).toBeOnTheScreen();
});

it('keeps its results when the next page fails or the connection drops', async () => {
  fetchSearchPage.mockResolvedValueOnce(pageOf(['First'], CURSOR));
  fetchSearchPage.mockRejectedValueOnce(new Error('internal'));
  await searchFor('most');
  fireEvent(screen.getByTestId('story-list'), 'endReached');
  await pass(10);
  act(() => useNetwork.setState({ isConnected: false }));
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't load more")).toBeOnTheScreen();

  await searchFor('mostar');
  expect(screen.getByText('Search needs a connection.')).toBeOnTheScreen();
});

it('drops the filter on a source that the reader then hides', async () => {
  await searchFor('most');
  await press('Source');
  await press('Una', 'radio');
  expect(fetchSearchPage.mock.lastCall[0].filters).toMatchObject({ sourceId: 'una' });
  act(() => setSourceHidden('una', true));
  await pass(10);
  expect(fetchSearchPage.mock.lastCall[0].filters).toEqual({ hiddenSourceIds: ['una'] });
});

it('names the nearest query, and asks for its later pages', async () => {
  fetchSearchPage.mockResolvedValueOnce({ ...pageOf(['First'], CURSOR), nearestQuery: 'Jajcu' });
  await searchFor('šta se desilo u Jajcu');
  expect(screen.getByText("Nothing found for 'šta se desilo u Jajcu'")).toBeOnTheScreen();
  expect(screen.getByText("Showing results for 'Jajcu'")).toBeOnTheScreen();
  fireEvent(screen.getByTestId('story-list'), 'endReached');
  await pass(10);
  expect(fetchSearchPage.mock.lastCall).toMatchObject([{ query: 'Jajcu', after: CURSOR }]);
});

it('says that a rebuild is why nothing is found, and finds it at a retry', async () => {
  fetchSearchPage.mockResolvedValueOnce({ ...pageOf([]), isRebuilding: true });
  await searchFor('most');
  expect(screen.getByText(/Search is being updated/)).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByText('About most')).toBeOnTheScreen();
});

it('shows an event once, unless no "+1" would lead to its other report', async () => {
  const reports = (eventId, eventSourceIds) =>
    ['newer', 'older'].map((age) => ({
      article: anArticle({ title: `${eventId}, ${age}`, eventId, eventSourceIds }),
    }));
  const hits = [...reports('flood', ['una', 'miljacka']), ...reports('fair', ['miljacka'])];
  fetchSearchPage.mockResolvedValueOnce({ ...pageOf([]), hits });
  await searchFor('most');
  for (const title of ['flood, newer', 'fair, newer', 'fair, older']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
  expect(screen.queryByText('flood, older')).toBeNull();
});

it("offers the front page's topics from shown sources while the field is empty", async () => {
  const candidates = [
    anArticle({ title: 'Poplava', topicId: 'flood' }),
    anArticle({ title: 'Sajam', topicId: 'fair', sourceId: 'una' }),
    anArticle({ title: 'Horoskop' }),
  ];
  const sources = [aSource(), aSource({ id: 'una' })];
  act(() => {
    queryClient.setQueryData(frontPageQuery.queryKey, { builtAt: NOW, sources, candidates });
    setSourceHidden('una', true);
  });
  await pass(10);
  expect(screen.getByTestId('topic-tile')).toHaveTextContent(/Topic flood/);
  await searchFor('most');
  expect(screen.queryByTestId('topic-tile')).toBeNull();
});

it('offers to pin whole words only, since a chip finds no others', async () => {
  fetchSearchPage.mockResolvedValueOnce({ ...pageOf(['Tuzla']), isPrefix: true });
  await searchFor('tuz');
  expect(screen.queryByRole('button', { name: 'Pin' })).toBeNull();
  await searchFor('tuzla');
  expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen();
});

it('keeps a message above the keyboard', async () => {
  fetchSearchPage.mockResolvedValueOnce(pageOf([]));
  await searchFor('xqzw');
  const keyboard = { endCoordinates: { screenY: 300, height: 270 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.getByText("Nothing found for 'xqzw'")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(IconDisc)).toBeNull();
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled).toBe(
    Platform.OS === 'android',
  );
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.UNSAFE_queryByType(IconDisc)).not.toBeNull();
});
