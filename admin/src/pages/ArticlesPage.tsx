import { Newspaper } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleFilters } from '../components/articles/ArticleFilters';
import { ArticleTable } from '../components/articles/ArticleTable';
import { ArticleTaskDialog, type ArticleTask } from '../components/articles/ArticleTaskDialog';
import { ChosenBar } from '../components/articles/ChosenBar';
import { Page } from '../components/layout/Page';
import { Card } from '../components/ui/Card';
import { Loaded, RefreshButton } from '../components/ui/Loaded';
import { NoMatch } from '../components/ui/Filters';
import { Notice } from '../components/ui/Notice';
import { PageLink } from '../components/ui/Links';
import { Pager } from '../components/ui/Pager';
import { useArticleListing } from '../hooks/articles';

export function ArticlesPage() {
  const { t } = useTranslation(['articles', 'common']);
  const listing = useArticleListing();
  const { query, isFiltered, clearFilters, pager } = listing;
  const [task, setTask] = useState<ArticleTask | null>(null);

  const nothing = isFiltered ? (
    <NoMatch onClear={clearFilters} />
  ) : (
    <Notice icon={Newspaper} title={t('none.title')} hint={t('none.hint')}>
      <PageLink to="/sources">{t('none.action')}</PageLink>
    </Notice>
  );

  return (
    <Page
      title={t('common:pages.articles')}
      subtitle={t('subtitle')}
      actions={<RefreshButton query={query} />}
    >
      <Card isFlush>
        <ArticleFilters listing={listing} />
        <Loaded query={query} skeletonRows={8}>
          {({ rows }) =>
            rows.length > 0 ? <ArticleTable articles={rows} onTask={setTask} /> : nothing
          }
        </Loaded>
        <Pager {...pager} />
      </Card>
      <ChosenBar />
      {task && <ArticleTaskDialog {...task} onClose={() => setTask(null)} />}
    </Page>
  );
}
