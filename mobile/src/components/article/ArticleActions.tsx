import type { Article, Source } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SaveButton } from '@/components/saved/SaveButton';
import { IconButton } from '@/components/ui/Button';
import { useSaveToggle } from '@/hooks/saved';
import { useNewsText } from '@/hooks/theme';
import { shareLink } from '@/platform/shareLink';
import { showToast } from '@/store/toast';

interface ArticleActionsProps {
  article: Article;
  source: Source;
}

export function ArticleActions({ article, source }: ArticleActionsProps) {
  const { isSaved, toggle } = useSaveToggle(article, source);
  return (
    <>
      <SaveButton kind="round" isSaved={isSaved} onPress={toggle} />
      <ShareButton title={article.title} url={article.url} />
    </>
  );
}

const ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface ShareButtonProps {
  title: string;
  url: string;
}

export function ShareButton({ title, url }: ShareButtonProps) {
  const { t } = useTranslation('article');
  const headline = useNewsText(title);

  async function share() {
    try {
      if ((await shareLink(headline, url)) === 'copied') showToast({ message: t('linkCopied') });
    } catch {
      showToast({ message: t('shareFailed'), tone: 'failure' });
    }
  }

  return <IconButton icon={ICON} label={t('share')} onPress={() => void share()} />;
}
