import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { Image } from 'expo-image';
import { Icon } from '@/components/ui/Icon';
import { useTextScale } from '@/platform/textScale';
import { setSources } from '@/lists/sources';
import { setPreferences } from '@/store/preferences';
import { useNetwork } from '@/store/network';
import { markRead } from '@/store/readMarks';
import { anArticle, aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { NewsCard } from './NewsCard';

jest.mock('@/platform/textScale');
jest.mock('@/platform/haptics');

const SOURCES = ['miljacka', 'una', 'vrbas', 'neretva'].map((id) => aSource({ id }));
const FIRST_PICTURE = 'https://miljacka.example/1.jpg';
const SECOND_PICTURE = 'https://miljacka.example/2.jpg';

const card = (fields) => <NewsCard article={anArticle({ publishedAt: Date.now(), ...fields })} />;
const image = (url) =>
  screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source === url);
const badge = () => screen.queryByText(/^\+/, { includeHiddenElements: true });
const icons = () => screen.UNSAFE_queryAllByType(Icon).map(({ props }) => props.name);

beforeEach(() => {
  jest.useFakeTimers();
  useTextScale.mockReturnValue(1);
  setPreferences({ hiddenSourceIds: [], isLatinOnly: false });
  setSources(SOURCES);
});

it('is one stop for a screen reader, headline first', () => {
  const publishedAt = Date.now() - 21 * HOUR;
  const eventSourceIds = SOURCES.map(({ id }) => id);
  renderScreen(card({ title: 'Otvoren most', eventSourceIds, publishedAt }), { language: 'bs' });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Otvoren most, Miljacka i još 3, BiH, prije 21 sat',
  );
  expect(badge()).toHaveTextContent('+3');
});

it('counts neither hidden nor disabled sources, and has no badge for a single one', () => {
  const eventSourceIds = ['ugasen', 'una', 'vrbas', 'miljacka'];
  renderScreen(card({ eventId: 'prvi', eventSourceIds }));
  expect(badge()).toHaveTextContent('+2');

  act(() => setPreferences({ hiddenSourceIds: ['una', 'vrbas'] }));

  expect(badge()).toBeNull();
});

it("leads to a portal's own earlier report", () => {
  renderScreen(card({ eventId: 'prvi', eventSourceIds: ['miljacka'] }));
  expect(badge()).toHaveTextContent('+1');
});

it("names its category, except under that category's chip", () => {
  const article = anArticle({ category: 'sport' });
  renderScreen(<NewsCard article={article} />);
  expect(screen.getByText('SPORT')).toBeOnTheScreen();

  screen.rerender(<NewsCard article={article} showsCategory={false} />);
  expect(screen.queryByText('SPORT')).toBeNull();
});

it('opens its article', async () => {
  const { navigation } = renderScreen(card({ id: 'most' }));
  await userEvent.press(screen.getByRole('button'));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Article', params: { id: 'most' } });
});

it('is not shown without a known source', () => {
  renderScreen(card({ sourceId: 'nepoznat' }));
  expect(screen.queryByRole('button')).toBeNull();
});

it('shows a stored source in place of one that is gone', () => {
  const source = aSource({ id: 'ugasen' });
  renderScreen(<NewsCard article={anArticle({ sourceId: source.id })} source={source} />);
  expect(screen.getByRole('button')).toHaveTextContent(/Ugasen/);
});

it("saves by its bookmark or a screen reader's action, with a haptic, and stays put", async () => {
  const { navigation } = renderScreen(card());
  const actions = () => screen.getByRole('button').props.accessibilityActions;
  expect(actions()).toEqual([{ name: 'save', label: 'Save' }]);

  await userEvent.press(screen.getByLabelText('Save', { includeHiddenElements: true }));
  await waitFor(() => expect(actions()[0].label).toBe('Remove from saved'));
  expect(tapLightly).toHaveBeenCalledTimes(1);

  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'save' },
  });
  await waitFor(() => expect(actions()[0].label).toBe('Save'));
  expect(tapLightly).toHaveBeenCalledTimes(2);
  expect(navigation.getCurrentRoute().name).toBe('Subject');
});

it('marks matches without changing the text', () => {
  const title = 'Избори: ко води на изборима';
  const highlights = [
    { start: 0, end: 6 },
    { start: 19, end: 27 },
  ];
  const excerpt = { text: 'Uoči izbora <b>mirno</b>', highlights: [{ start: 5, end: 11 }] };
  renderScreen(<NewsCard article={anArticle({ title })} {...{ highlights, excerpt }} />);

  const marks = screen.getAllByTestId('highlight').map(({ props }) => props.children);
  expect(marks).toEqual(['Избори', 'изборима', 'izbora']);
  expect(screen.getByTestId('article-title')).toHaveTextContent(title);
  expect(screen.getByText(excerpt.text)).toBeOnTheScreen();
});

it('shows and speaks Cyrillic in Latin for a reader who asks, with its matches in place', () => {
  setPreferences({ isLatinOnly: true });
  const article = anArticle({ title: 'Љубиње добило џамију' });
  renderScreen(<NewsCard article={article} highlights={[{ start: 14, end: 20 }]} />);

  expect(screen.getByTestId('article-title')).toHaveTextContent('Ljubinje dobilo džamiju');
  expect(screen.getByTestId('article-title').props.className).toContain('font-sans-bold');
  expect(screen.getByTestId('highlight')).toHaveTextContent('džamiju');
  expect(screen.getByRole('button')).toHaveAccessibleName(/^Ljubinje dobilo/);
});

it('asks for no logo over plain http, which phones refuse', () => {
  const source = aSource({ id: 'stari', logoUrl: 'http://stari.example/logo.png' });
  renderScreen(<NewsCard article={anArticle({ sourceId: source.id })} source={source} />);
  expect(image(source.logoUrl)).toBeUndefined();
  expect(screen.getByText('S', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('dims once any report of its event is read, and says so', () => {
  renderScreen(card({ eventId: 'procitan' }));
  expect(screen.getByTestId('article-title').props.className).toContain('text-ink');

  act(() => markRead('procitan'));

  expect(screen.getByTestId('article-title').props.className).toContain('text-muted');
  expect(screen.getByRole('button')).toHaveAccessibleName(/Already read$/);
});

it('keeps its time ticking, even from a clock that runs behind', () => {
  renderScreen(card({ publishedAt: Date.now() + 2 * MINUTE }));
  expect(screen.getByText(/just now/)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(5 * MINUTE));

  expect(screen.getByText(/3 minutes ago/)).toBeOnTheScreen();
});

it("shows the category's icon for a missing or broken picture", () => {
  renderScreen(card({ category: 'sport' }));
  expect(icons()).toContain('football');

  screen.rerender(card({ category: 'world', imageUrl: FIRST_PICTURE }));
  expect(icons()).not.toContain('earth');
  fireEvent(image(FIRST_PICTURE), 'error');
  expect(icons()).toContain('earth');
});

it('carries neither a picture nor its failure over when recycled', () => {
  renderScreen(card({ imageUrl: FIRST_PICTURE }));
  fireEvent(image(FIRST_PICTURE), 'error');

  screen.rerender(card({ imageUrl: SECOND_PICTURE }));

  expect(image(SECOND_PICTURE).props.recyclingKey).toBe(SECOND_PICTURE);
});

it('tries a picture again when the connection returns', () => {
  useNetwork.setState({ isConnected: false });
  renderScreen(card({ imageUrl: FIRST_PICTURE }));
  fireEvent(image(FIRST_PICTURE), 'error');
  expect(image(FIRST_PICTURE)).toBeUndefined();

  act(() => useNetwork.setState({ isConnected: true }));

  expect(image(FIRST_PICTURE)).toBeDefined();
});

it('asks again for a picture that hung, but not for one that came', () => {
  useNetwork.setState({ isConnected: false });
  renderScreen(card({ imageUrl: FIRST_PICTURE }));
  const instances = () => [FIRST_PICTURE, SOURCES[0].logoUrl].map((url) => image(url).instance);
  const before = instances();
  fireEvent(image(SOURCES[0].logoUrl), 'load');

  act(() => useNetwork.setState({ isConnected: true }));

  expect(instances().map((it, index) => it === before[index])).toEqual([false, true]);
});

it("shows the source's initial until its logo has loaded", () => {
  const initial = () => screen.queryByText('M', { includeHiddenElements: true });
  renderScreen(card());
  expect(initial()).not.toBeNull();

  fireEvent(image(SOURCES[0].logoUrl), 'load');

  expect(initial()).toBeNull();
});

it('cuts no headline short at a large text size', () => {
  useTextScale.mockReturnValue(2);
  renderScreen(card());
  expect(screen.getByTestId('article-title').props.numberOfLines).toBeUndefined();
});
