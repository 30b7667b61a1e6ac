import { toast } from '../utils/toast';
import { askToConfirm, type Question } from './confirmation';
import { useSave } from './useSave';

export interface Action {
  perform: () => Promise<unknown>;
  /** Asked first. */
  question?: Question;
  /** Shown once it has succeeded. */
  done?: string;
  invalidates?: boolean;
}

/** A one-tap action with no form of its own, so a toast tells how it went. */
export function useAction({ perform, question, done, invalidates }: Action): {
  start: () => Promise<void>;
  busy: boolean;
} {
  const { run, busy } = useSave(perform, {
    invalidates,
    onSuccess: () => done && toast(done),
    onError: error => toast(error.text, { kind: 'error' }),
  });
  return {
    busy,
    start: async () => {
      if (!busy && (!question || (await askToConfirm(question)))) await run();
    },
  };
}

export function useDownload(
  perform: Action['perform'],
): ReturnType<typeof useAction> {
  return useAction({ perform, invalidates: false });
}
