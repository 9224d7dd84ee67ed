import { getTimestamp } from '../core/dates';
import type { PendingChanges } from './journal-store-types';

export const NO_PENDING_CHANGES: PendingChanges = { count: 0 };

export function addPendingChanges(pending: PendingChanges, changeCount: number): PendingChanges {
  if (changeCount === 0) return pending;
  return { count: pending.count + changeCount, oldestAt: pending.oldestAt ?? getTimestamp() };
}

export function subtractPendingChanges(
  pending: PendingChanges,
  changeCount: number,
): PendingChanges {
  if (changeCount === 0) return pending;
  const count = pending.count - changeCount;
  // The remaining changes were made while the backup ran, so their age starts at its end.
  return count > 0 ? { count, oldestAt: getTimestamp() } : NO_PENDING_CHANGES;
}
