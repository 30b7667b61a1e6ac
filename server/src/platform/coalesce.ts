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
 */
export function coalesce<In, Out>(
  work: (inputs: In[]) => Promise<(Out | Error)[]>,
): (input: In) => Promise<Exclude<Out, Error>> {
  const queue: Waiting<In, Out>[] = [];
  let isRunning = false;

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

  async function drain(): Promise<void> {
    isRunning = true;
    do {
      // Lets the requests that have already arrived join.
      await setImmediate();
      await runBatch(queue.splice(0, BATCH_MAX));
    } while (queue.length > 0);
    isRunning = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isRunning) void drain();
    });
}
