import { useQuery } from '@tanstack/react-query';
import {
  changeArticleContract,
  previewPushContract,
  pushReachContract,
  refusalOf,
  sendPushContract,
  type PushPreview,
} from '@vrelo/core';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { readPushes } from '../api/pushes';
import { useEditorAction, useRefusalText } from './actions';
import { usePagedList } from './lists';

export function usePushHistory() {
  return usePagedList({ key: ['pushes'], read: readPushes });
}

export function usePushReach() {
  return useQuery({
    queryKey: ['pushes', 'reach'],
    queryFn: () => callFunction(pushReachContract, null),
  });
}

/** The server counts for the article as it is stored. Flagged, it also passes the quiet hours. */
function onceBreaking({ recipients, heldBack, ...preview }: PushPreview): PushPreview {
  return {
    ...preview,
    recipients: recipients + heldBack.quietHours,
    heldBack: { ...heldBack, quietHours: 0 },
  };
}

/** Who would get a push now, or the `obstacle` that keeps it from being sent at all. */
export function usePushAudience(articleId: string, marksBreaking: boolean) {
  const textOf = useRefusalText();
  const audience = useQuery({
    queryKey: ['pushAudience', articleId],
    queryFn: () => callFunction(previewPushContract, { articleId }),
    select: marksBreaking ? onceBreaking : undefined,
    // Counting reads every device, so it is done once for each dialog.
    staleTime: 'static',
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const reason = audience.data?.hasChannel === false ? 'noChannel' : refusalOf(audience.error);
  return { audience, obstacle: textOf(reason) };
}

interface PushJob {
  articleId: string;
  marksBreaking: boolean;
  /** Called when there is no push, and so no result to show. */
  onOnlyMarked: () => void;
}

/** The flag goes first: it decides the push's title, and whether it passes the quiet hours. */
export function usePushSending({ articleId, marksBreaking, onOnlyMarked }: PushJob) {
  const { t } = useTranslation(['pushes', 'articles']);
  const marking = useEditorAction(changeArticleContract, {
    changes: ['articles', 'desk'],
    inDialog: true,
  });
  const sending = useEditorAction(sendPushContract, {
    changes: ['pushes', 'desk', 'overview'],
    inDialog: true,
  });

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
