import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fieldFaultSchema, refusalOf, SOURCE_LIMIT, type Callable } from '@vrelo/core';
import { useEffect, useId, useRef } from 'react';
import type { FieldError } from 'react-hook-form';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { callFunction } from '../api/callFunction';
import type { Subject } from '../api/queryClient';

interface ActionOptions<Request, Result> {
  changes: Subject[] | ((request: Request) => Subject[]);
  /** The toast that confirms the action. */
  success?: (result: Result, request: Request) => string;
  /** A dialog covers the toasts, so it shows the action's `problem` itself. */
  inDialog?: boolean;
  /** What to say when the server neither did it nor refused. */
  failure?: string;
  /** Gets a result that comes after the dialog has closed. */
  onLateResult?: (result: Result) => void;
}

/** Calls a function, reloads what it changes, and only then says that it is done. */
export function useEditorAction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Callable<Request, Response>,
  options: ActionOptions<z.input<Request>, z.output<Response>>,
) {
  const { changes, success, inDialog, failure, onLateResult } = options;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const textOf = useRefusalText();
  const explain = (error: Error) => textOf(refusalOf(error)) ?? failure ?? t('actionFailed');

  function reload(request: z.input<Request>) {
    const subjects = typeof changes === 'function' ? changes(request) : changes;
    return Promise.all(subjects.map((it) => queryClient.invalidateQueries({ queryKey: [it] })));
  }

  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (request: z.input<Request>) => callFunction(contract, request),
    async onSuccess(result, request) {
      await reload(request);
      if (success) toast.success(success(result, request));
      if (!isShown.current) onLateResult?.(result);
    },
    onError(error, request) {
      if (!inDialog || !isShown.current) toast.error(explain(error));
      // A refusal often means that another editor got there first.
      if (refusalOf(error)) void reload(request);
    },
  });

  // The second click of a double click can come before the button is drawn as busy.
  const mutate: typeof mutation.mutate = (...call) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...call);
  };
  return { ...mutation, mutate, problem: mutation.error && explain(mutation.error) };
}

/** Words the reason for which the server said no. */
export function useRefusalText() {
  const { t } = useTranslation('refusals');
  return (reason: string | null): string | undefined => {
    const texts: Record<string, string> = t('reasons', {
      returnObjects: true,
      limit: SOURCE_LIMIT,
    });
    return reason === null ? undefined : texts[reason];
  };
}

/** Words the error of a field that one of core's form schemas checks. */
export function useFieldFault() {
  const { t } = useTranslation('fieldFaults');
  return (error: FieldError | undefined) =>
    error && t(fieldFaultSchema.catch('required').parse(error.message));
}
