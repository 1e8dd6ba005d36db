import { changeArticleContract, type Article } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../useEditorAction';

export function useArticleFlag(article: Article, flag: 'isBreaking' | 'isTop') {
  const { t } = useTranslation('articles');
  const { mutate, isPending } = useEditorAction(changeArticleContract, {
    success: (_, change) =>
      t(change.action === 'edit' && change.choices[flag] ? `marked.${flag}` : `unmarked.${flag}`),
  });
  const toggle = () =>
    mutate({ action: 'edit', id: article.id, choices: { [flag]: !article[flag] } });
  return { toggle, isPending };
}
