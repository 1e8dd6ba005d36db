import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '@/components/feed/RefreshButton';
import { StoryList, type StoryListHandle } from '@/components/feed/StoryList';
import { FrontPage } from '@/components/home/FrontPage';
import { Masthead } from '@/components/home/Masthead';
import { Screen } from '@/components/ui/Screen';

const frontPage = <FrontPage />;

export function HomeScreen() {
  const { t } = useTranslation('home');
  const list = useRef<StoryListHandle>(null);
  useScrollToTop(list);

  return (
    <Screen>
      <Masthead>
        <RefreshButton onPress={() => list.current?.refresh()} />
      </Masthead>
      <StoryList
        ref={list}
        listKey="latest"
        header={frontPage}
        emptyNotice={{ icon: 'newspaper', title: t('empty') }}
      />
    </Screen>
  );
}
