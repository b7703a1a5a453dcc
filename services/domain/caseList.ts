import type { SavedCase } from './savedCase';

/** Returns the cases whose code contains `query`, compared without letter case. */
export function searchCases(cases: SavedCase[], query: string): SavedCase[] {
  const upperCaseQuery = query.trim().normalize('NFC').toUpperCase();
  return cases.filter((savedCase) => savedCase.code.toUpperCase().includes(upperCaseQuery));
}

export function sortCasesByRecency(cases: SavedCase[]): SavedCase[] {
  return [...cases].sort((first, second) => {
    if (first.updatedAt === second.updatedAt) return 0;
    return first.updatedAt > second.updatedAt ? -1 : 1;
  });
}
