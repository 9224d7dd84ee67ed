/**
 * Runs `task` for each item, at most `concurrency` at a time. After a failure it starts no more,
 * and rejects only once the running tasks have settled, so that none outlives the call.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < items.length && errors.length === 0) {
      await task(items[nextIndex++]!).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
