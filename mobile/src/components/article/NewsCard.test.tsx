import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { Image } from 'expo-image';
import { Icon } from '@/components/ui/Icon';
import { useTextScale } from '@/platform/textScale';
import { useNetwork } from '@/store/network';
import { markRead } from '@/store/readMarks';
import { anArticle, aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { NewsCard } from './NewsCard';

const mockSources = { miljacka: aSource() };
jest.mock('@/hooks/sources', () => ({ useSource: (id) => mockSources[id] }));
jest.mock('@/platform/textScale');
jest.mock('@/platform/haptics');

const FIRST_PICTURE = 'https://miljacka.example/1.jpg';
const SECOND_PICTURE = 'https://miljacka.example/2.jpg';

const card = (fields) => <NewsCard article={anArticle({ publishedAt: Date.now(), ...fields })} />;
const image = (url) =>
  screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source === url);
const icons = () => screen.UNSAFE_queryAllByType(Icon).map(({ props }) => props.name);

beforeEach(() => {
  jest.useFakeTimers();
  useTextScale.mockReturnValue(1);
});

it('is one stop for a screen reader, headline first', () => {
  const publishedAt = Date.now() - 21 * HOUR;
  renderScreen(card({ title: 'Otvoren most', sourceCount: 4, publishedAt }), { language: 'bs' });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Otvoren most, Miljacka, BiH, prije 21 sat, 4 izvora',
  );
  expect(screen.getByText('4 izvora')).toBeOnTheScreen();
});

it('has no badge for a single source', () => {
  renderScreen(card({ sourceCount: 1 }));
  expect(screen.getByRole('button')).not.toHaveTextContent(/source/);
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

it('asks for no logo over plain http, which phones refuse', () => {
  const source = aSource({ id: 'stari', logoUrl: 'http://stari.example/logo.png' });
  renderScreen(<NewsCard article={anArticle({ sourceId: source.id })} source={source} />);
  expect(image(source.logoUrl)).toBeUndefined();
  expect(screen.getByText('S', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('dims once read, and says so', () => {
  renderScreen(card({ id: 'procitan' }));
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

it("shows the source's initial until its logo has loaded", () => {
  const initial = () => screen.queryByText('M', { includeHiddenElements: true });
  renderScreen(card());
  expect(initial()).not.toBeNull();

  fireEvent(image(mockSources.miljacka.logoUrl), 'load');

  expect(initial()).toBeNull();
});

it('cuts no headline short at a large text size', () => {
  useTextScale.mockReturnValue(2);
  renderScreen(card());
  expect(screen.getByTestId('article-title').props.numberOfLines).toBeUndefined();
});
