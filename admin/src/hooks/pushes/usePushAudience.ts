import { useQuery } from '@tanstack/react-query';
import { previewPushContract, refusalOf, type PushPreview } from '@vrelo/core';
import { callFunction } from '../../api/callFunction';
import { useRefusalText } from '../useRefusalText';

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
