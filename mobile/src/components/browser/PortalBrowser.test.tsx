import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { BackHandler, Linking, Share } from 'react-native';
import { showToast } from '@/store/toast';
import { renderScreen } from '../../../test/renderScreen';
import { commands } from '../../../test/webView';
import { PortalBrowser } from './PortalBrowser';

jest.mock('@/store/toast');
jest.useFakeTimers();

const ARTICLE = { title: 'Otvoren most', url: 'https://www.miljacka.example/most' };
const NEXT_PAGE = { title: 'Radovi', url: 'https://neretva.example/radovi', canGoBack: true };
const OTHER_SCHEMES = [
  'tel:033000000',
  'intent://otvori',
  'vrelo://sign-in',
  'file:///vijest.html',
  'data:text/html,https://',
  'javascript:void(0)',
  'about:blank',
];

const page = () => screen.getByTestId('web-page');
const button = (name) => screen.getByRole('button', { name });
const send = (event, nativeEvent = {}) => fireEvent(page(), event, { nativeEvent });
const moveTo = (state) => fireEvent(page(), 'navigationStateChange', state);

let navigation;
const backHandlers = new Set();
const pressSystemBack = () => [...backHandlers].reverse().some((handler) => handler());

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  ({ navigation } = renderScreen(<PortalBrowser article={ARTICLE} />));
});

it('shows the host, and progress until the page has loaded', () => {
  expect(page().props.source).toEqual({ uri: ARTICLE.url });
  expect(screen.getByText('miljacka.example')).toBeOnTheScreen();

  send('loadProgress', { progress: 0.4 });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  send('loadProgress', { progress: 1 });
  expect(screen.queryByRole('progressbar')).toBeNull();

  moveTo({ ...NEXT_PAGE, url: 'https://miljacka.example@oglasi.example/' });
  expect(screen.getByText('oglasi.example')).toBeOnTheScreen();
  expect(page().props.source).toEqual({ uri: ARTICLE.url });
});

it('loads only web pages, and leaves no link to the library to open elsewhere', () => {
  const mayLoad = (url, isTopFrame = true) =>
    page().props.onShouldStartLoadWithRequest({ url, isTopFrame });
  const web = [NEXT_PAGE.url];
  expect([...web, ...OTHER_SCHEMES].filter((url) => mayLoad(url))).toEqual(web);
  expect(OTHER_SCHEMES.filter((url) => mayLoad(url, false))).toEqual(['about:blank']);
  expect(page().props.originWhitelist).toEqual(['*']);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it("opens a plain http link, but no such frame, in the phone's browser", () => {
  const url = 'http://neretva.example/';
  Linking.openURL.mockResolvedValue();
  const { onShouldStartLoadWithRequest: mayLoad } = page().props;

  expect(mayLoad({ url, isTopFrame: false })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();

  expect(mayLoad({ url })).toBe(false);
  send('openWindow', { targetUrl: url });
  expect(Linking.openURL.mock.calls).toEqual([[url], [url]]);
  expect(commands.injectJavaScript).not.toHaveBeenCalled();
});

it.each(['intent://otvori', 'http://neretva.example/'])(
  'returns to the page when Android tries %s after all',
  (url) => {
    const preventDefault = jest.fn();
    moveTo({ url, canGoBack: true });

    fireEvent(page(), 'error', { nativeEvent: { url, canGoBack: true }, preventDefault });

    expect(commands.goBack).toHaveBeenCalledTimes(1);
    expect(preventDefault).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(screen.getByText('miljacka.example')).toBeOnTheScreen();
  },
);

it("scrolls a flick as far as iOS's own views do", () => {
  expect(page()).toHaveProp('decelerationRate', 0.998);
});

it("opens a new window's page in place, if it is a web page", () => {
  const quoted = `https://neretva.example/?q="most'\\`;
  for (const targetUrl of [...OTHER_SCHEMES, quoted]) send('openWindow', { targetUrl });

  const location = { assign: jest.fn() };
  for (const [script] of commands.injectJavaScript.mock.calls)
    runInNewContext(script, { location });
  expect(location.assign.mock.calls).toEqual([[quoted]]);
});

it("goes back in the page first, by its button or Android's Back", async () => {
  expect(button('Previous page')).toBeDisabled();
  expect(pressSystemBack()).toBe(false);

  moveTo(NEXT_PAGE);
  await userEvent.press(button('Previous page'));
  expect(pressSystemBack()).toBe(true);
  expect(commands.goBack).toHaveBeenCalledTimes(2);

  moveTo({ ...ARTICLE, canGoBack: false });
  expect(pressSystemBack()).toBe(false);
});

it("leaves iOS's swipe back to the page while it has somewhere to go", () => {
  moveTo(NEXT_PAGE);
  expect(navigation.getCurrentOptions().gestureEnabled).toBe(false);

  moveTo({ ...ARTICLE, canGoBack: false });
  expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);
});

it('shares, reloads and opens outside the page that is showing', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  Linking.openURL.mockRejectedValue(new Error('No browser'));
  moveTo(NEXT_PAGE);

  for (const name of ['Share', 'Refresh', 'Open in your browser'])
    await userEvent.press(button(name));

  expect(JSON.stringify(share.mock.lastCall)).toContain(NEXT_PAGE.url);
  expect(commands.reload).toHaveBeenCalledTimes(1);
  expect(Linking.openURL).toHaveBeenCalledWith(NEXT_PAGE.url);
  expect(showToast.mock.lastCall[0].message).toBe("Couldn't open the page. Try again.");
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'offers to retry after "%s"',
  async (event) => {
    moveTo(NEXT_PAGE);
    send(event, NEXT_PAGE);
    expect(screen.getByText("Couldn't load the page.")).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();

    await userEvent.press(button('Retry'));

    expect(page().props.source).toEqual({ uri: NEXT_PAGE.url });
  },
);

it('goes back to the article from a later page that failed', () => {
  moveTo(NEXT_PAGE);
  send('error');

  act(() => void pressSystemBack());

  expect(page().props.source).toEqual({ uri: ARTICLE.url });
});
