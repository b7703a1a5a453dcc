import type { SavedCase } from './savedCase';

/** The stored case that a save can update. Only `openCase` is updated without a question. */
export interface SaveTarget {
  savedCase: SavedCase;
  reason: 'openCase' | 'renamedOpenCase' | 'sameCode';
}

interface SaveRequest {
  code: string;
  birthDate: string;
  cases: SavedCase[];
  openCase: SavedCase | null;
}

/** Returns null when the save can only create a case. Codes are compared without letter case. */
export function getSaveTarget({
  code,
  birthDate,
  cases,
  openCase,
}: SaveRequest): SaveTarget | null {
  const hasSameCode = (savedCase: SavedCase): boolean =>
    savedCase.code.toUpperCase() === code.toUpperCase();
  if (openCase && hasSameCode(openCase)) return { savedCase: openCase, reason: 'openCase' };

  const matches = cases.filter(hasSameCode);
  const bestMatch = matches.find((savedCase) => savedCase.birthDate === birthDate) ?? matches[0];
  if (bestMatch) return { savedCase: bestMatch, reason: 'sameCode' };
  return openCase && { savedCase: openCase, reason: 'renamedOpenCase' };
}
