import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { SECOND } from '@vrelo/core';
import { tapLightly } from '@/platform/haptics';
import { AccessibilityInfo } from 'react-native';
import { fetchTopic } from '@/api/topics';
import { ArticleActions } from '@/components/article/ArticleActions';
import { ToastHost } from '@/components/ui/Toast';
import { saved } from '@/saved/saved';
import { useAccount } from '@/store/account';
import { anArticle, aSource, aTopic, NOW } from '../../../core/test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SavedScreen } from './SavedScreen';

jest.mock('@/api/topics');
jest.mock('@/platform/haptics');
jest.useFakeTimers({ now: NOW });

const aSave = (title) => ({ article: anArticle({ id: title, title }), source: aSource() });
const button = (name) => screen.getByRole('button', { name });
const titles = () =>
  screen
    .queryAllByTestId('article-title')
    .map((it) => it.children.join(''))
    .sort();

async function show(element) {
  const shown = renderScreen(
    <>
      {element}
      <ToastHost />
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(10 * SECOND));
  return shown;
}

async function showSaved(...ids) {
  for (const id of ids) await saved.saves.add(id, aSave(id));
  return show(<SavedScreen />);
}

beforeEach(async () => {
  for (const collection of [saved.saves, saved.follows])
    for (const id of collection.store.getState().entries.keys()) await collection.remove(id);
  tapLightly.mockClear();
  useAccount.setState({ isKnown: true });
});

it('saves with a haptic, and says so when the phone refuses', async () => {
  await show(<ArticleActions {...aSave('Prva')} />);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await userEvent.press(button('Save'));
  expect(screen.getByTestId('toast')).toHaveTextContent(/Free up some space/);
  expect(tapLightly).not.toHaveBeenCalled();

  await userEvent.press(button('Save'));
  expect(button('Remove from saved')).toBeOnTheScreen();
  expect(tapLightly).toHaveBeenCalledTimes(1);
});

it('leads from the empty state to the news', async () => {
  const { navigation } = await showSaved();
  expect(screen.getByText('Save articles to read them later.')).toBeOnTheScreen();
  await userEvent.press(button('Browse the news'));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Home' } });
});

it('removes a swiped row, with undo', async () => {
  await showSaved('Prva', 'Druga');
  await act(async () => fireEvent(screen.getByText('Prva'), 'swipeableOpen'));
  expect(titles()).toEqual(['Druga']);
  expect(screen.getByText('1/500')).toBeOnTheScreen();

  await userEvent.press(button('Undo'));
  expect(titles()).toEqual(['Druga', 'Prva']);
  expect(screen.queryByTestId('toast')).toBeNull();
});

it('takes a double tap for one removal, and undoes all that just went', async () => {
  await showSaved('Prva', 'Druga', 'Treca');
  const tapFirst = () =>
    userEvent.press(screen.getAllByLabelText('Remove from saved', { hidden: true })[0]);
  await tapFirst();
  await tapFirst();
  expect(titles()).toHaveLength(2);

  await act(() => jest.advanceTimersByTimeAsync(SECOND));
  await tapFirst();
  expect(screen.getByTestId('toast')).toHaveTextContent(/2 removed/);
  await userEvent.press(button('Undo'));
  expect(titles()).toEqual(['Druga', 'Prva', 'Treca']);
});

it("removes by a screen reader's action, and announces it for a while", async () => {
  await showSaved('Prva');
  const action = { nativeEvent: { actionName: 'save' } };
  await act(async () => fireEvent(button(/^Prva, Miljacka/), 'accessibilityAction', action));
  expect(titles()).toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Removed from saved');
  await act(() => jest.advanceTimersByTimeAsync(8 * SECOND));
  expect(screen.queryByTestId('toast')).toBeNull();
});

it('lists followed topics offline too, and folds a long list', async () => {
  fetchTopic.mockImplementation(async (id) => {
    if (id !== 't4') throw new Error('offline');
    return aTopic(undefined, { id, title: 'Novi naziv', articleCount: 7, status: 'archived' });
  });
  for (const n of [1, 2, 3, 4]) await saved.follows.add(`t${n}`, { title: `Tema ${n}` });
  await showSaved();
  expect(await screen.findByText('7 articles · Archived topic')).toBeOnTheScreen();
  expect(screen.getByText('Novi naziv')).toBeOnTheScreen();
  expect(screen.queryByText('Tema 1')).toBeNull();

  await userEvent.press(button('Show all (4)'));
  await userEvent.press(button('Unfollow Tema 1'));
  expect(screen.getAllByTestId('topic-tile')).toHaveLength(3);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Topic unfollowed/);
});
