import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '@/components/feed/RefreshButton';
import { NewsList, type NewsListHandle } from '@/components/feed/NewsList';
import { FrontPage } from '@/components/home/FrontPage';
import { Masthead } from '@/components/home/Masthead';
import { Screen } from '@/components/ui/Screen';

const frontPage = <FrontPage />;

export function HomeScreen() {
  const { t } = useTranslation('feed');
  const list = useRef<NewsListHandle>(null);
  const emptyNotice = useMemo(() => ({ icon: 'newspaper', title: t('unavailable') }) as const, [t]);
  useScrollToTop(list);

  return (
    <Screen>
      <Masthead>
        <RefreshButton onPress={() => list.current?.refresh()} />
      </Masthead>
      <NewsList ref={list} listKey="latest" header={frontPage} emptyNotice={emptyNotice} />
    </Screen>
  );
}
