import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, type FailureCode } from '../models/ApiError';
import { invalidate } from './cache';

interface SaveOptions<Input, Result, Fields extends FieldValues> {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Navigates after success, unless the user has left: it would close another screen. */
  leave?: (result: Result) => void;
  onError?: (error: ApiError) => void;
  /** A refusal that names one of this form's fields is shown beside it. */
  form?: Pick<UseFormReturn<Fields>, 'getValues' | 'setError' | 'watch'>;
  /** The field to blame for refusals that name none. */
  fieldOf?: Partial<Record<FailureCode, Path<Fields>>>;
  /** False when nothing on the server changes, as for a download. */
  invalidates?: boolean;
}

export interface SaveState {
  busy: boolean;
  /** The last failure, unless it is shown beside a field. */
  error: ApiError | null;
}

export interface Save<Input> extends SaveState {
  /** Never rejects, and does nothing while an earlier run is under way. */
  run: (input: Input) => Promise<void>;
  reset: () => void;
}

/**
 * Runs an action that the user asked for. Until it succeeds, the same input
 * gets the same idempotency key, so a retry cannot move money twice.
 */
export function useSave<
  Input = void,
  Result = unknown,
  Fields extends FieldValues = FieldValues,
>(
  action: (input: Input, idempotencyKey: string) => Promise<Result>,
  {
    onSuccess,
    leave,
    onError,
    form,
    fieldOf,
    invalidates = true,
  }: SaveOptions<Input, Result, Fields> = {},
): Save<Input> {
  const [state, setState] = useState<SaveState>({ busy: false, error: null });
  const running = useRef(false);
  const keys = useRef(new Map<string, string>());
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const reset = useCallback(
    () => setState(before => ({ ...before, error: null })),
    [],
  );

  // Other input is another request, so its button must not read Retry.
  const watch = state.error?.retryable ? form?.watch : undefined;
  useEffect(() => watch?.(reset).unsubscribe, [watch, reset]);

  function showBesideField(error: ApiError): boolean {
    const name =
      fieldOf?.[error.code] ?? (error.field as Path<Fields> | undefined);
    if (!form || !name || form.getValues(name) === undefined) return false;
    form.setError(name, { message: error.text }, { shouldFocus: true });
    return true;
  }

  async function run(input: Input): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      const fingerprint = JSON.stringify([input]);
      const key = keys.current.get(fingerprint) ?? randomUUID();
      keys.current.set(fingerprint, key);
      const result = await action(input, key);
      keys.current.clear();
      if (invalidates) invalidate();
      await onSuccess?.(result, input);
      if (mounted.current) leave?.(result);
      setState({ busy: false, error: null });
    } catch (cause) {
      const error = ApiError.from(cause);
      setState({ busy: false, error: showBesideField(error) ? null : error });
      onError?.(error);
    } finally {
      running.current = false;
    }
  }

  return { ...state, run, reset };
}
