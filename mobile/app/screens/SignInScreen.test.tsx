import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CODE_LIFETIME, MINUTE, SECOND } from '@vrelo/core';
import { Platform } from 'react-native';
import { mailCode, openSession } from '@/api/account';
import { openOutside } from '@/hooks/navigation';
import { useAccount } from '@/store/account';
import { beginSignIn, clearSignInDraft, noteCodeSent } from '@/store/signInDraft';
import { NOW } from '../../../core/test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

const mockNavigation = { goBack: jest.fn() };
jest.mock('@/hooks/navigation', () => ({
  useRootNavigation: () => mockNavigation,
  openOutside: jest.fn(),
}));
jest.mock('@/api/account', () => ({
  mailCode: jest.fn(),
  openSession: jest.fn(),
  watchUser: jest.fn(),
}));

const EMAIL = 'amra@example.com';
const refusal = (reason, more) =>
  Object.assign(new Error(reason), { details: { reason, ...more } });
const addressField = () => screen.getByLabelText('E-mail address');
const codeField = () => screen.getByLabelText('Six-digit code');
const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time));

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(1);
}

async function type(field, text) {
  fireEvent.changeText(field, text);
  await pass(1);
}

function renderCodeStep(options) {
  noteCodeSent(EMAIL, MINUTE);
  return renderScreen(<SignInScreen />, options);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  mailCode.mockResolvedValue({ resendIn: MINUTE });
  openSession.mockResolvedValue('uid1');
  useAccount.setState({ account: null, isKnown: true });
  clearSignInDraft();
});

test('the publisher and its privacy policy are at hand before an address is given', () => {
  renderScreen(<SignInScreen />);
  expect(screen.getByText('Published by Udruženje Vrelo')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));
  expect(openOutside).toHaveBeenCalledWith('https://vrelo.test/privacy');
});

test('an address and a pasted code sign in and close the screen', async () => {
  renderScreen(<SignInScreen />);
  expect(addressField().props).toMatchObject({ inputMode: 'email', autoComplete: 'email' });
  await type(addressField(), ' Amra@Example.com ');
  await press('Send code');
  expect(mailCode).toHaveBeenCalledWith(EMAIL, 'en');

  expect(codeField().props).toMatchObject({ inputMode: 'numeric', autoComplete: 'one-time-code' });
  expect(codeField()).toHaveProp('caretHidden', Platform.OS === 'ios');
  await type(codeField(), '123 456');
  await waitFor(() => expect(mockNavigation.goBack).toHaveBeenCalledTimes(1));
  expect(openSession.mock.calls).toMatchObject([
    [{ email: EMAIL, code: '123456', language: 'en' }],
  ]);
  expect(useAccount.getState().account).toEqual({ uid: 'uid1', email: EMAIL });
});

test('two addresses, or half a code, never reach the server', async () => {
  renderScreen(<SignInScreen />);
  await type(addressField(), `${EMAIL}, drugi@example.com`);
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one address/);
  expect(mailCode).not.toHaveBeenCalled();

  await type(addressField(), EMAIL);
  await press('Send code');
  await type(codeField(), '123');
  await press('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  expect(openSession).not.toHaveBeenCalled();
});

test.each([
  [refusal('tooManyRequests'), /Too many codes/],
  [refusal('tooManyRequests', { retryAt: NOW + 41.5 * MINUTE }), /Try again in 42 minutes/],
  [refusal('tooManyRequests', { retryAt: NOW + 500 * MINUTE }), /Try again in 9 hours/],
  [refusal('addressRejected'), /Check it for typos/],
  [refusal('mailFailed'), /couldn't send/],
  [new Error('deadline-exceeded'), /can't be reached/],
])('asking for a code shows %s inline, and keeps the address', async (error, message) => {
  mailCode.mockRejectedValue(error);
  renderScreen(<SignInScreen />);
  await type(addressField(), EMAIL);
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(addressField()).toHaveDisplayValue(EMAIL);
});

test.each([
  [refusal('wrongCode'), /Kod nije ispravan/, false],
  [refusal('expiredCode'), /Kod je istekao/, true],
  [refusal('tooManyTries'), /Previše pogrešnih/, true],
  [new Error('deadline-exceeded'), /Provjerite vezu/, false],
])('checking a code shows %s inline', async (error, message, offersAnother) => {
  openSession.mockRejectedValue(error);
  renderCodeStep({ language: 'bs' });
  await type(screen.getByLabelText('Šestocifreni kod'), '123456');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.queryByRole('button', { name: 'Pošalji novi kod' }) !== null).toBe(offersAnother);
  expect(useAccount.getState().account).toBeNull();
});

test.each([
  ['comes back to the awaited code', 0, true],
  ['gave up, and signs in later for another reason', CODE_LIFETIME, false],
])('a reader who came for the digest and %s', async (_, time, wantsDigest) => {
  beginSignIn({ wantsDigest: true });
  noteCodeSent(EMAIL, MINUTE);
  await pass(time);
  beginSignIn({ wantsDigest: false });
  renderCodeStep();
  await type(codeField(), '123456');
  expect(openSession.mock.calls).toMatchObject([[{ wantsDigest }]]);
});

test('a code that is being checked is neither changed nor sent twice', async () => {
  openSession.mockReturnValue(new Promise(() => {}));
  renderCodeStep();
  await type(codeField(), '123456');
  fireEvent(codeField(), 'submitEditing');
  await type(codeField(), '654321');
  expect(screen.getByRole('button', { name: 'Checking…', busy: true })).toBeDisabled();
  expect(codeField()).toHaveDisplayValue('123456');
  expect(openSession).toHaveBeenCalledTimes(1);
});

test('a new code is offered when the countdown ends', async () => {
  renderCodeStep();
  await pass(18 * SECOND);
  expect(screen.getByText('You can ask for a new code in 0:42')).toBeVisible();
  await type(codeField(), '12');

  await pass(42 * SECOND);
  await press('Send a new code');
  expect(mailCode).toHaveBeenCalledWith(EMAIL, 'en');
  expect(screen.getByText('You can ask for a new code in 1:00')).toBeVisible();
  expect(codeField()).toHaveDisplayValue('');
});

test('closing the screen loses no address, and a code is awaited only while it is good', async () => {
  renderCodeStep().unmount();
  const reopened = renderScreen(<SignInScreen />);
  expect(codeField()).toBeOnTheScreen();
  await press('Use another address');
  expect(addressField()).toHaveDisplayValue(EMAIL);
  await press('Send code');
  reopened.unmount();

  await pass(CODE_LIFETIME);
  renderScreen(<SignInScreen />);
  expect(addressField()).toHaveDisplayValue(EMAIL);
});
