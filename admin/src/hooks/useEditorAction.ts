import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refusalOf, type Callable } from '@vrelo/core';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { callFunction } from '../api/callFunction';

interface ActionWording<Request, Result> {
  /** The toast that confirms the action. */
  success?: (result: Result, request: Request) => string;
  /** This action's own refusals, by reason. */
  refusals?: Record<string, string>;
  /** A dialog covers the toasts, so it shows the action's `problem` itself. */
  inDialog?: boolean;
}

/** Calls a function, reloads what is on screen, and only then says that it is done. */
export function useEditorAction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Request, Response>,
  { success, refusals, inDialog }: ActionWording<z.input<Request>, z.output<Response>>,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function explain(error: Error): string {
    const known: Record<string, string> = {
      ...t('refusals', { returnObjects: true }),
      ...refusals,
    };
    return known[refusalOf(error) ?? ''] ?? t('actionFailed');
  }

  const mutation = useMutation({
    mutationFn: (request: z.input<Request>) => callFunction(contract, request),
    async onSuccess(result, request) {
      await queryClient.invalidateQueries();
      if (success) toast.success(success(result, request));
    },
    onError(error) {
      if (inDialog) return;
      toast.error(explain(error));
      // A refusal often means that another editor got there first.
      if (refusalOf(error)) void queryClient.invalidateQueries();
    },
  });
  return { ...mutation, problem: mutation.error && explain(mutation.error) };
}
