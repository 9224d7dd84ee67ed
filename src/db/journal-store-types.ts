import type { Timestamp } from '../core/dates';
import type { Base64Png, Drawing, Sketch } from '../core/drawings';
import type { Journal, JournalChange } from '../core/journal';
import type { DrawingStore } from './drawing-store';
import type { KeyValueStorage } from './key-value-storage';

export interface JournalStoreDependencies {
  uid: string;
  storage: KeyValueStorage;
  drawingStore: DrawingStore;
  renderPng(sketch: Sketch): Base64Png;
  generateId(): string;
  /** Receives failures that do not fail the operation, such as a cleanup after a commit. */
  reportError(error: unknown): void;
}

/** Changes that no backup contains. */
export interface PendingChanges {
  count: number;
  oldestAt?: Timestamp;
}

export interface JournalState {
  /** `damaged` is distinct from an empty `ready` journal: writing over it would destroy records. */
  status: 'loading' | 'ready' | 'damaged' | 'newerFormat';
  /** While `loading`, empty or a part that holds the whole deck. While `damaged`, the readable part. */
  journal: Journal;
  /** Persisted; increases exactly when the journal's content changes. */
  revision: number;
  pendingChanges: PendingChanges;
}

export interface CommitOptions {
  /** Written with the change. A record in the change references it by `drawingId`. */
  newDrawing?: { id: string; sketch: Sketch };
  /** Added to `pendingChanges.count`; defaults to 1. */
  changeCount?: number;
  onProgress?(fraction: number): void;
}

/** Writes a drawing under a new id, which it returns. Unreachable until the head is written. */
export type AddDrawing = (
  drawing: Omit<Drawing, 'id' | 'pngPath'>,
  png: Base64Png,
) => Promise<string>;

/** One account's journal. All writes share one queue. Methods do not depend on `this`. */
export interface JournalStore {
  getState(): JournalState;
  subscribe(listener: () => void): () => void;
  /** Never rejects: a failure sets `status`. May be called again to retry. */
  load(): Promise<void>;
  /**
   * Calls `planChange` inside the queue and commits its result atomically, then removes drawings
   * that are no longer referenced. Rejects unless `status` is `ready`.
   */
  commit(planChange: (journal: Journal) => JournalChange, options?: CommitOptions): Promise<void>;
  /**
   * Atomically replaces everything with the result of `buildJournal` and resets `pendingChanges`.
   * Also allowed while `damaged`. If `buildJournal` rejects, nothing changes.
   */
  replaceJournal(buildJournal: (addDrawing: AddDrawing) => Promise<Journal>): Promise<void>;
  /**
   * Commits an empty journal, then removes every page, drawing and quarantined value. Also allowed
   * while `damaged`. The draft belongs to `DraftStore`.
   */
  deleteAllData(): Promise<void>;
  /** Resolves `damaged` by quarantining unreadable values and committing the readable part. */
  keepReadableData(): Promise<void>;
  /** Runs `task` inside the queue, so no commit removes a drawing while `task` reads it. */
  runExclusive<Result>(task: (state: JournalState) => Promise<Result>): Promise<Result>;
  /** Subtracts `changeCount` from `pendingChanges`; `revision` stays the same. */
  markBackedUp(changeCount: number): Promise<void>;
  /** Not queued. Resolves undefined when the row is absent. */
  readDrawing(id: string): Promise<Drawing | undefined>;
  /** Not queued. Renders a missing PNG from its strokes; undefined when both are absent. */
  readDrawingPng(id: string): Promise<Base64Png | undefined>;
}
