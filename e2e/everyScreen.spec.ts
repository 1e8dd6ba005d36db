import { editArticle } from '../backend/src/news/editArticles';
import { createTopic } from '../backend/src/news/editTopics';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { addSources, idsOf, publish } from './support/newsroom';
import { button, openTab } from './support/screen';
import { emailField } from './support/signIn';

const TOPIC = { id: 'most', title: 'Obnova mosta' };

const READERS = [
  { locale: 'en-GB', colorScheme: 'light', textSize: '100%' },
  { locale: 'bs-BA', colorScheme: 'dark', textSize: '200%' },
];

/** Text that runs off the screen, unless it is in a row that scrolls sideways. */
function overflowingText(page) {
  return page.locator('[dir=auto]:not([aria-hidden=true] *)').evaluateAll((texts) => {
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return texts
      .filter((text) => text.getBoundingClientRect().right > innerWidth && !scrollsSideways(text))
      .map((text) => text.textContent);
  });
}

test.use({ viewport: { width: 320, height: 640 }, showsExplainer: true });

for (const { textSize, ...device } of READERS) {
  test(`every screen fits a small phone and passes axe: ${device.locale}, ${device.colorScheme}, ${textSize}`, async ({
    newDevice,
  }) => {
    test.slow();
    await addSources({ dugi: 'sjeverozapadnenovine.example' });
    const articles = await publish([
      {
        title: 'NAJNEVJEROVATNIJI PRIZOR: Most prešlo hiljadu biciklista (VIDEO)',
        category: 'politics',
      },
      { title: 'Обновљени мост отворен за саобраћај', sourceId: 'vrbas', category: 'politics' },
      { title: 'Obnovljeni most otvoren za saobraćaj', sourceId: 'dugi', category: 'politics' },
    ]);
    await createTopic(TOPIC, idsOf(articles), Date.now());
    await editArticle(articles[0].id, { isBreaking: true }, Date.now());
    const page = await newDevice({ ...device, reducedMotion: 'reduce' });

    /** Waits for a control, examines the screen that holds it, and leaves by it. */
    async function leaveBy(role, name) {
      const control = page.getByRole(role, { name }).first();
      await expect(control).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect(await overflowingText(page)).toEqual([]);
      await expectAccessible(page);
      await control.click();
    }

    await page.goto('/');
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await leaveBy('button', /Not now|Ne sada/);
    await leaveBy('button', /^(BREAKING|UDARNA)/);
    await page
      .getByRole('button', { name: /^(Save|Sačuvaj)$/ })
      .first()
      .click();
    await leaveBy('button', TOPIC.title);
    await page.getByRole('button', { name: /Follow topic|Prati temu/ }).click();
    await leaveBy('button', /^\+1/);
    await leaveBy('button', /Back|Nazad/);
    await leaveBy('button', /Back|Nazad/);

    await openTab(page, /Categories|Kategorije/);
    await leaveBy('button', /^\+1/);
    await leaveBy('button', /Close|Zatvori/);
    await leaveBy('button', /Edit categories|Uredi kategorije/);
    await leaveBy('button', /Close|Zatvori/);

    await openTab(page, /Search|Pretraga/);
    await leaveBy('button', /^(Source|Izvor)$/);
    await leaveBy('radio', /All sources|Svi izvori/);
    await page.getByRole('searchbox').fill('most');
    await expect(page.getByTestId('highlight').first()).toBeVisible();
    await leaveBy('tab', /Saved|Sačuvano/);
    await leaveBy('tab', /Settings|Postavke/);

    await leaveBy('button', /^(About|O aplikaciji)/);
    await leaveBy('button', /Close|Zatvori/);
    await leaveBy('button', /^(Sources|Izvori)/);
    await leaveBy('button', /Back|Nazad/);
    await page.getByRole('button', { name: /^(Sign in|Prijavite se)/ }).click();
    await emailField(page).fill('citalac.s.vrlo.dugom.adresom@example.com');
    await leaveBy('button', /Send code|Pošalji kod/);
    await leaveBy('button', /Use another address|Promijeni adresu/);
  });
}

test("with 200% text, an empty category's advice is in sight", async ({ page }) => {
  await page.goto('/category/sport');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await button(page, 'Not now').click();
  await expect(button(page.getByRole('tabpanel'), 'Refresh')).toBeInViewport({ ratio: 1 });
});

test('no tab label is cut on a small phone', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Not now').click();
  const label = page.getByRole('navigation').getByText('Categories');
  await expect(label).toBeVisible();
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});
