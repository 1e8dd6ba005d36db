import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { CATEGORIES, SECOND } from '@vrelo/core';
import mapValues from 'es-toolkit/compat/mapValues';
import { tapLightly } from '@/platform/haptics';
import { Linking, Platform } from 'react-native';
import { fetchPage } from '@/api/articles';
import { fetchChangeList, fetchFrontPage } from '@/api/publicDocuments';
import * as eventHooks from '@/hooks/events';
import * as listHooks from '@/hooks/lists';
import * as chipHooks from '@/hooks/chips';
import { anArticle, aSource, NOW } from '../../../core/test/builders';
import { App } from '../App';

jest.mock('@/api/articles');
jest.mock('@/api/publicDocuments');
jest.mock('@/platform/haptics');
jest.mock('expo-linking', () => ({ createURL: () => 'vrelo://' }));
jest.useFakeTimers({ now: NOW });

const chip = (name) => screen.getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })[0];

async function open(link) {
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
  await screen.findByText(/^Story in/);
  resizePages(320);
}

async function visit(name) {
  await userEvent.press(chip(name));
  // Waking the page, settling and prefetching each wait for the one before.
  for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(SECOND));
}

function resizePages(width) {
  fireEvent(screen.getByTestId('pager'), 'contentSizeChange', width * CATEGORIES.length);
}

function scrollPager(x, width = 320) {
  const nativeEvent = { contentOffset: { x }, layoutMeasurement: { width } };
  return act(async () => fireEvent.scroll(screen.getByTestId('pager'), { nativeEvent }));
}

beforeEach(() => {
  tapLightly.mockClear();
  fetchFrontPage.mockResolvedValue({ builtAt: NOW, sources: [aSource()], candidates: [] });
  fetchChangeList.mockResolvedValue({ latestChange: 0, changes: [] });
  fetchPage.mockImplementation(async (scope) => {
    const category = scope?.value ?? 'bih';
    return { articles: [anArticle({ title: `Story in ${category}`, category })], next: null };
  });
});

it('opens vrelo://category/sport, and another link while running', async () => {
  await open('vrelo://category/sport');
  expect(chip('Sport')).toBeSelected();

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: 'vrelo://category/crime' }));

  expect(chip('Crime')).toBeSelected();
  expect(tapLightly).not.toHaveBeenCalled();
});

it('follows the same link again after the reader has chosen another chip', async () => {
  await open('vrelo://category/sport');
  await visit('Economy');

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: 'vrelo://category/sport' }));

  expect(chip('Sport')).toBeSelected();
});

it('returns to a visited chip with one render of the screen and of two lists, and none of a card', async () => {
  await open('vrelo://category/sport');
  for (const name of ['Economy', 'Sport', 'Crime', 'Politics']) await visit(name);
  // Each of these is called once in a render of its component.
  const hooks = {
    screens: jest.spyOn(chipHooks, 'useChosenChip'),
    chipRows: jest.spyOn(listHooks, 'useUnseenChips'),
    lists: jest.spyOn(listHooks, 'useNewsList'),
    scrollers: jest.spyOn(listHooks, 'useScreensAhead'),
    cards: jest.spyOn(eventHooks, 'useIsRead'),
  };

  await visit('Sport');

  expect(screen.getByText('Story in sport')).toBeOnTheScreen();
  expect(mapValues(hooks, ({ mock }) => mock.calls.length)).toEqual({
    screens: 1,
    chipRows: 1,
    lists: 2,
    scrollers: 0,
    cards: 0,
  });
});

it('answers a chip with a light haptic, and hides the page left behind from a screen reader', async () => {
  await open('vrelo://category/sport');

  await userEvent.press(chip('Economy'));

  expect(tapLightly).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('Story in economy')).toBeOnTheScreen();
  expect(screen.queryByText('Story in sport')).toBeNull();
  expect(screen.getByText('Story in sport', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('follows a swipe once it is past halfway', async () => {
  await open('vrelo://category/politics');

  await scrollPager(150);
  expect(chip('Politics')).toBeSelected();

  await scrollPager(170);
  await scrollPager(320);
  expect(chip('BiH')).toBeSelected();
  expect(tapLightly).toHaveBeenCalledTimes(1);
});

it('does not take a change of width for a swipe', async () => {
  await open('vrelo://category/crime');

  await scrollPager(5 * 320, 640);

  expect(chip('Crime')).toBeSelected();
});
