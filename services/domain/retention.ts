import type { SavedCase } from './savedCase';
import type { RetentionDays } from './settings';

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** `updatedAt` and the return value are epoch milliseconds. */
export function getExpiryTime(updatedAt: number, retentionDays: RetentionDays): number {
  return updatedAt + retentionDays * MILLISECONDS_PER_DAY;
}

export function applyRetention(
  savedCase: Omit<SavedCase, 'expiresAt'>,
  retentionDays: RetentionDays,
): SavedCase {
  const expiryTime = getExpiryTime(Date.parse(savedCase.updatedAt), retentionDays);
  return { ...savedCase, expiresAt: new Date(expiryTime).toISOString() };
}

export function isExpired(savedCase: SavedCase, now: number): boolean {
  return Date.parse(savedCase.expiresAt) <= now;
}

/** Recomputes `expiresAt` under `retentionDays` and omits the cases that have then expired. */
export function getRetainedCases(
  cases: SavedCase[],
  retentionDays: RetentionDays,
  now: number,
): SavedCase[] {
  return cases
    .map((savedCase) => applyRetention(savedCase, retentionDays))
    .filter((savedCase) => !isExpired(savedCase, now));
}

/** A partial day counts as a day. */
export function countDaysUntilExpiry(savedCase: SavedCase, now: number): number {
  return Math.max(0, Math.ceil((Date.parse(savedCase.expiresAt) - now) / MILLISECONDS_PER_DAY));
}
