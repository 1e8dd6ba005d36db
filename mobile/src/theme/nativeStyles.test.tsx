import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { processColor, View } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { ChipTab } from '@/components/chips/ChipTab';
import { Button } from '@/components/ui/Button';
import '@/i18n/i18n';
import { FONTS, PALETTES, RADII, TINT_OPACITY } from './tokens';

const APP_DIR = join(__dirname, '../..');

/** As Metro compiles it for a phone, which is not the web's style sheet. */
const css = execFileSync(
  'npx',
  ['tailwindcss', '--input', 'src/theme/global.css', '--no-autoprefixer'],
  {
    cwd: APP_DIR,
    env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Every word of a `className="…"`, and of each other string that holds a common class. */
function classesInPhoneCode() {
  const classList =
    /lassName="[^"]*"|(['`])[^'`\n]*\b(?:bg|text|font|flex|rounded|[hwp]|p[xy])-[^'`\n]*\1/g;
  const words = ['app', 'src']
    .flatMap((dir) =>
      readdirSync(join(APP_DIR, dir), { recursive: true }).map((file) => join(APP_DIR, dir, file)),
    )
    .filter((file) => /(?<!\.web|\.test)\.tsx$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(classList) ?? [])
    .flatMap((list) => list.replace('lassName=', '').slice(1, -1).split(' '));
  return [...new Set(words)].filter((word) => !/^(web|active):|[${}]/.test(word));
}

function styleOf(className) {
  render(<View testID="probe" className={className} />);
  return screen.getByTestId('probe', { includeHiddenElements: true }).props.style ?? {};
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

it('has a style on a phone for every class in use', () => {
  const classes = classesInPhoneCode();
  expect(classes).toEqual(expect.arrayContaining(['flex-1', 'font-display', 'aspect-cover']));
  expect(classes.filter((name) => Object.keys(styleOf(name)).length === 0)).toEqual([]);
  expect([...getWarnings().keys()]).toEqual([]);
});

it.each(['light', 'dark'])('gives every role its %s colour and tint', (scheme) => {
  act(() => colorScheme.set(scheme));
  const tint = Math.round(TINT_OPACITY * 255).toString(16);
  for (const [role, hex] of Object.entries(PALETTES[scheme])) {
    const { color, backgroundColor } = styleOf(`text-${role} bg-${role}/tint`);
    expect([color, backgroundColor].map(processColor)).toEqual([hex, hex + tint].map(processColor));
  }
});

it('draws a button, and shows that it is pressed', () => {
  render(<Button label="Sačuvaj" onPress={jest.fn()} />);
  const button = screen.getByRole('button');
  expect(button).toHaveStyle({ minHeight: 56, borderRadius: RADII.control });
  expect(screen.getByText('Sačuvaj')).toHaveStyle({
    fontFamily: FONTS['sans-bold'],
    fontSize: 16,
    lineHeight: 22,
  });

  fireEvent(button, 'pressIn');
  expect(button).toHaveStyle({ transform: [{ scaleX: 0.98 }, { scaleY: 0.98 }] });

  fireEvent(button, 'pressOut');
  expect(button.props.style.transform).toBeUndefined();
});

it('greys a chip while it is pressed', async () => {
  act(() => colorScheme.set('light'));
  const ground = () => processColor(screen.toJSON().children[0].props.style.backgroundColor);
  const onPress = jest.fn(ground);
  render(<ChipTab chip="sport" isChosen={false} hasNews={false} onPress={onPress} />);

  await userEvent.longPress(screen.getByLabelText('Sport'));
  expect(onPress).toHaveReturnedWith(processColor(PALETTES.light.line));
  await waitFor(() => expect(ground()).toBe(processColor(PALETTES.light.card)));
});
