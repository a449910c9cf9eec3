export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in order. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

const TIME_SLICE_MS = 10;

/** Maps `items` in order, yielding to the event loop so that input stays responsive. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    if (performance.now() > deadline) {
      await new Promise((resolve) => setTimeout(resolve));
      deadline = performance.now() + TIME_SLICE_MS;
    }
    results.push(await transform(item));
  }
  return results;
}
