import { setImmediate } from 'node:timers/promises';

const BATCH_MAX = 32;

interface Waiting<In, Out> {
  input: In;
  resolve: (output: Exclude<Out, Error>) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets concurrent calls share one run of `work`, and so its round trips and
 * its commit. A lone call waits for nothing. `work` answers in the order asked,
 * with an Error for a call that it refuses, and must be safe to repeat.
 *
 * Where a run is dear, `lingerMs` lets a rush wait that long for as many calls
 * as were under way a moment ago.
 */
export function coalesce<In, Out>(
  work: (inputs: In[]) => Promise<(Out | Error)[]>,
  lingerMs = 0,
): (input: In) => Promise<Exclude<Out, Error>> {
  const queue: Waiting<In, Out>[] = [];
  let isRunning = false;
  let expected = 1;
  let endLinger: (() => void) | undefined;

  async function runBatch(batch: Waiting<In, Out>[]): Promise<void> {
    try {
      const outputs = await work(batch.map(call => call.input));
      outputs.forEach((output, index) => {
        if (output instanceof Error) batch[index]?.reject(output);
        else batch[index]?.resolve(output as Exclude<Out, Error>);
      });
    } catch (error) {
      // Each call gets a run of its own, so that one cannot fail the others.
      if (batch.length > 1) for (const call of batch) void runBatch([call]);
      else batch[0]?.reject(error);
    }
  }

  async function linger(): Promise<void> {
    if (lingerMs === 0 || queue.length >= expected) return;
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>(resolve => {
      endLinger = resolve;
      timer = setTimeout(resolve, lingerMs);
    });
    clearTimeout(timer);
  }

  async function drain(): Promise<void> {
    isRunning = true;
    do {
      // Lets the requests that have already arrived join.
      await setImmediate();
      await linger();
      const batch = queue.splice(0, BATCH_MAX);
      await runBatch(batch);
      expected = Math.min(batch.length + queue.length, BATCH_MAX);
    } while (queue.length > 0);
    isRunning = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (queue.length >= expected) endLinger?.();
      if (!isRunning) void drain();
    });
}
