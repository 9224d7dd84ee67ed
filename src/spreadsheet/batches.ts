import { yieldToEventLoop, type TaskOptions } from '../core/cancellation';

const BATCH_SIZE = 500;

export function yieldProgress(fraction: number, options: TaskOptions): Promise<void> {
  options.onProgress?.(fraction);
  return yieldToEventLoop(options.signal);
}

/** Maps the progress of a subtask onto the range `start` to `end`. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

export async function visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  options: TaskOptions,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    if (offset > 0) await yieldProgress(offset / items.length, options);
    const batch = items.slice(offset, offset + BATCH_SIZE);
    batch.forEach((item, index) => visitItem(item, offset + index));
  }
}
