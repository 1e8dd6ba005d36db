import { changeArticleContract, refusalOf, sendPushContract } from '@vrelo/core';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useEditorAction } from '../useEditorAction';

interface PushJob {
  articleId: string;
  marksBreaking: boolean;
  /** Called when there is no push, and so no result to show. */
  onOnlyMarked: () => void;
}

/** The flag goes first: it decides the push's title, and whether it passes the quiet hours. */
export function usePushSending({ articleId, marksBreaking, onOnlyMarked }: PushJob) {
  const { t } = useTranslation(['pushes', 'articles']);
  const marking = useEditorAction(changeArticleContract, { inDialog: true });
  const sending = useEditorAction(sendPushContract, { inDialog: true });

  function finish(text: string | null) {
    if (text === null) {
      toast.success(t('articles:marked.isBreaking'));
      onOnlyMarked();
    } else sending.mutate({ articleId, text });
  }

  /** With no text, it only marks the article. */
  function submit(text: string | null) {
    const mark = { action: 'edit', id: articleId, choices: { isBreaking: true } } as const;
    if (marksBreaking && !marking.isSuccess)
      marking.mutate(mark, { onSuccess: () => finish(text) });
    else finish(text);
  }

  const isUnconfirmed = sending.isError && refusalOf(sending.error) === null;
  return {
    submit,
    result: sending.data,
    isMarked: marking.isSuccess,
    isBusy: marking.isPending || sending.isPending,
    problem: isUnconfirmed ? t('dialog.unconfirmed') : (marking.problem ?? sending.problem),
  };
}
