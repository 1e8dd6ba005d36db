import { useQuery } from '@tanstack/react-query';
import {
  changeArticleContract,
  previewPushContract,
  pushReachContract,
  refusalOf,
  SECOND,
  sendPushContract,
  type PushOrder,
  type PushRecord,
} from '@vrelo/core';
import { useEffect, useEffectEvent } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/callFunction';
import { readPushes } from '../api/pushes';
import { useEditorAction, useRefusalText } from './actions';
import { usePagedList } from './lists';

/** The dialog waits this long for a send's result, and then leaves it to the history. */
const RESULT_WAIT = 5 * SECOND;

export const isGoingOut = ({ status, isPaused }: PushRecord) => status === 'sending' && !isPaused;

export function usePushHistory() {
  return usePagedList({
    key: ['pushes'],
    read: readPushes,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.rows.some(isGoingOut) ? 2 : 30) * SECOND,
  });
}

export function usePushReach() {
  return useQuery({
    queryKey: ['pushes', 'reach'],
    queryFn: () => callFunction(pushReachContract, null),
  });
}

/** Who would get a push now, or the `obstacle` that keeps it from being sent at all. */
export function usePushAudience(articleId: string, asBreaking: boolean) {
  const textOf = useRefusalText();
  const audience = useQuery({
    queryKey: ['pushAudience', articleId, asBreaking],
    queryFn: () => callFunction(previewPushContract, { articleId, asBreaking }),
    // Counting reads every device, so it is done once for each dialog.
    staleTime: 'static',
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const reason = audience.data?.hasChannel === false ? 'noChannel' : refusalOf(audience.error);
  return { audience, obstacle: textOf(reason) };
}

/** Words what became of a push, in a few words. */
export function usePushOutcome() {
  const { t } = useTranslation('pushes', { keyPrefix: 'result' });
  return ({ recipients, unconfirmed }: PushRecord) => {
    if (recipients > 0) return t('sent', { count: recipients });
    return t(unconfirmed > 0 ? 'allUnconfirmed' : 'sentToNone');
  };
}

interface PushJob {
  articleId: string;
  marksBreaking: boolean;
  /** Called when there is no result to show: there is no push, or it takes long. */
  onClose: () => void;
}

/** The flag goes first: it decides the push's title, and whether it passes the quiet hours. */
export function usePushSending({ articleId, marksBreaking, onClose }: PushJob) {
  const { t } = useTranslation(['pushes', 'articles']);
  const outcomeOf = usePushOutcome();
  const marking = useEditorAction(changeArticleContract, {
    changes: ['articles', 'desk'],
    inDialog: true,
  });
  const sending = useEditorAction(sendPushContract, {
    changes: ['pushes', 'desk', 'overview'],
    inDialog: true,
    failure: t('dialog.noAnswer'),
    onLateResult(push) {
      const isWhole = push.status === 'sent' && push.failed + push.unconfirmed === 0;
      if (isWhole) toast.success(outcomeOf(push));
      else toast.error(t('result.incomplete', { outcome: outcomeOf(push) }));
    },
  });

  const stopWaiting = useEffectEvent(() => {
    toast(t('dialog.goingOut'));
    onClose();
  });
  useEffect(() => {
    if (!sending.isPending) return;
    const timer = setTimeout(stopWaiting, RESULT_WAIT);
    return () => clearTimeout(timer);
  }, [sending.isPending]);

  function finish(order: PushOrder | null) {
    if (order === null) {
      toast.success(t('articles:marked.isBreaking'));
      onClose();
    } else sending.mutate(order);
  }

  /** With no order, it only marks the article. */
  function submit(order: PushOrder | null) {
    const mark = { action: 'edit', id: articleId, choices: { isBreaking: true } } as const;
    if (marksBreaking && !marking.isSuccess)
      marking.mutate(mark, { onSuccess: () => finish(order) });
    else finish(order);
  }

  return {
    submit,
    result: sending.data,
    isMarked: marking.isSuccess,
    isBusy: marking.isPending || sending.isPending,
    problem: marking.problem ?? sending.problem,
  };
}
