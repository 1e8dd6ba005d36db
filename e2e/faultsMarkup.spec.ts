import { editArticle, partReport } from '../backend/src/news/editArticles';
import { createTopic } from '../backend/src/news/editTopics';
import { expect, test } from './support/fixtures';
import { headline } from './support/lists';
import { addSources, idsOf, publish } from './support/newsroom';
import { button, heading, openTab, shown } from './support/screen';

/** HTML, an entity, and what the translation library and `String.replace` would expand. */
const MARKUP = '<b id="live">&amp;</b> $t(appName) {{count}} $&';
const [TITLE, SIBLING, SUMMARY, TOPIC, SOURCE, QUERY] = [
  'Most',
  'Skela',
  'Sažetak',
  'Tema',
  'Portal',
  'Nepoznato',
].map((word) => `${word} ${MARKUP}`);

test('markup in a title, a summary, a topic or a source stays text on every screen', async ({
  page,
}) => {
  await addSources({ drina: SOURCE });
  const articles = await publish(
    [TITLE, SIBLING].map((title) => ({
      title,
      summary: SUMMARY,
      sourceId: 'drina',
      category: 'politics',
    })),
  );
  for (const { id } of articles) await partReport(id, Date.now());
  // The banner's story is a top story only behind another.
  await publish([{ title: 'Otvoren sajam knjiga' }]);
  await createTopic({ id: 'most', title: TOPIC }, idsOf(articles), Date.now());
  await editArticle(articles[0].id, { isBreaking: true }, Date.now());

  async function expectAsText(...locators) {
    for (const locator of locators) await expect(locator.first()).toBeVisible();
    await expect(page.locator('#live')).toHaveCount(0);
  }

  await page.goto('/');
  const banner = page.getByRole('button', { name: /^BREAKING/ });
  await expectAsText(banner.getByText(TITLE), page.getByTestId('top-stories').getByText(TITLE));

  await banner.click();
  await expectAsText(
    heading(page, TITLE),
    shown(page, SUMMARY),
    shown(page, `Read full story at ${SOURCE}`),
    page.getByTestId('related-stories').getByText(SIBLING),
  );
  await button(page, 'Save').first().click();

  await page.getByRole('button', { name: TOPIC }).click();
  await expectAsText(heading(page, TOPIC), headline(page, SIBLING));
  await button(page, 'Follow topic').click();
  await expect(shown(page, 'Following topic')).toBeVisible();

  await page.goto('/saved');
  await expectAsText(headline(page, TITLE), shown(page, TOPIC), button(page, `Unfollow ${TOPIC}`));

  await openTab(page, 'Categories');
  await expectAsText(headline(page, TITLE), shown(page, SOURCE));

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('live');
  await expectAsText(shown(page, TITLE), shown(page, TOPIC));
  await page.getByRole('searchbox').fill(QUERY);
  await expectAsText(shown(page, `Nothing found for '${QUERY}'`));

  await page.goto('/sources');
  await expectAsText(shown(page, SOURCE));
});
