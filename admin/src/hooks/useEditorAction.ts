import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refusalOf, type Callable } from '@vrelo/core';
import { useId } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { callFunction } from '../api/callFunction';
import { useRefusalText } from './useRefusalText';

interface ActionWording<Request, Result> {
  /** The toast that confirms the action. */
  success?: (result: Result, request: Request) => string;
  /** A dialog covers the toasts, so it shows the action's `problem` itself. */
  inDialog?: boolean;
}

/** Calls a function, reloads what is on screen, and only then says that it is done. */
export function useEditorAction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Request, Response>,
  { success, inDialog }: ActionWording<z.input<Request>, z.output<Response>>,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const textOf = useRefusalText();
  const explain = (error: Error) => textOf(refusalOf(error)) ?? t('actionFailed');

  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (request: z.input<Request>) => callFunction(contract, request),
    async onSuccess(result, request) {
      await queryClient.invalidateQueries();
      if (success) toast.success(success(result, request));
    },
    onError(error) {
      if (!inDialog) toast.error(explain(error));
      // A refusal often means that another editor got there first.
      if (refusalOf(error)) void queryClient.invalidateQueries();
    },
  });

  // The second click of a double click can come before the button is drawn as busy.
  const mutate: typeof mutation.mutate = (...call) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...call);
  };
  return { ...mutation, mutate, problem: mutation.error && explain(mutation.error) };
}
