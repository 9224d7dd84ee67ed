import type { Base64Png } from '../core/drawings';

export interface DrawingStore {
  put(id: string, png: Base64Png): Promise<void>;
  /** Resolves undefined when no PNG has this `id`. */
  get(id: string): Promise<Base64Png | undefined>;
  /** Succeeds when no PNG has this `id`. */
  remove(id: string): Promise<void>;
}
