import { applyRetention, isExpired } from './retention';
import type { RulePreset } from './rulePreset';
import { areRulesEqual } from './rules';
import type { SavedCase } from './savedCase';
import type { RetentionDays } from './settings';
import type { Template } from './template';
import type { UserData } from './userData';

export type ImportMode = 'merge' | 'replace';

export interface ImportRequest {
  deviceData: UserData;
  fileData: UserData;
  mode: ImportMode;
  now: number;
  createId: () => string;
}

export interface ItemCounts {
  added: number;
  deleted: number;
}

export interface CaseCounts extends ItemCounts {
  updated: number;
  unchanged: number;
  expired: number;
}

/** The outcome of an import, computed before anything changes. */
export interface ImportPlan {
  data: UserData;
  caseCounts: CaseCounts;
  templateCounts: ItemCounts;
  rulePresetCounts: ItemCounts;
}

/** Keeps the newest copy of each id, and clamps a future `updatedAt` to `now`. */
function normalizeFileCases(fileCases: SavedCase[], now: number): SavedCase[] {
  const casesById = new Map<string, SavedCase>();
  for (const fileCase of fileCases) {
    const duplicate = casesById.get(fileCase.id);
    if (!duplicate || fileCase.updatedAt > duplicate.updatedAt)
      casesById.set(fileCase.id, fileCase);
  }
  const currentTimestamp = new Date(now).toISOString();
  return [...casesById.values()].map((fileCase) =>
    fileCase.updatedAt > currentTimestamp ? { ...fileCase, updatedAt: currentTimestamp } : fileCase,
  );
}

function planCases(
  { deviceData, fileData, mode, now }: ImportRequest,
  retentionDays: RetentionDays,
): { items: SavedCase[]; counts: CaseCounts } {
  const deviceCasesById = new Map(deviceData.cases.map((savedCase) => [savedCase.id, savedCase]));
  const resultById = new Map(mode === 'merge' ? deviceCasesById : []);
  const counts = { added: 0, updated: 0, unchanged: 0, expired: 0 };

  for (const fileCase of normalizeFileCases(fileData.cases, now)) {
    const deviceCase = deviceCasesById.get(fileCase.id);
    const newerCase =
      deviceCase && deviceCase.updatedAt >= fileCase.updatedAt ? deviceCase : fileCase;
    const retainedCase = applyRetention(newerCase, retentionDays);
    if (isExpired(newerCase, now) || isExpired(retainedCase, now)) {
      counts.expired++;
      continue;
    }
    resultById.set(retainedCase.id, retainedCase);
    if (!deviceCase) counts.added++;
    else if (newerCase === deviceCase) counts.unchanged++;
    else counts.updated++;
  }

  const deleted = deviceData.cases.filter(({ id }) => !resultById.has(id)).length;
  return { items: [...resultById.values()], counts: { ...counts, deleted } };
}

interface ItemCollection<Item> {
  deviceItems: Item[];
  fileItems: Item[];
  hasSameContent: (first: Item, second: Item) => boolean;
}

/** An item whose id exists with other content is added under a new id, and only once. */
function planItems<Item extends { id: string }>(
  { mode, createId }: ImportRequest,
  { deviceItems, fileItems, hasSameContent }: ItemCollection<Item>,
): { items: Item[]; counts: ItemCounts } {
  const items = mode === 'merge' ? [...deviceItems] : [];
  for (const fileItem of fileItems) {
    if (!items.some(({ id }) => id === fileItem.id)) {
      items.push(fileItem);
    } else if (!items.some((item) => hasSameContent(item, fileItem))) {
      items.push({ ...fileItem, id: createId() });
    }
  }

  const countMissing = (sourceItems: Item[], targetItems: Item[]): number =>
    sourceItems.filter(
      (source) =>
        !targetItems.some((target) => target.id === source.id && hasSameContent(target, source)),
    ).length;
  return {
    items,
    counts: { added: countMissing(items, deviceItems), deleted: countMissing(deviceItems, items) },
  };
}

export function planImport(request: ImportRequest): ImportPlan {
  const { deviceData, fileData, mode } = request;
  const { settings } = mode === 'merge' ? deviceData : fileData;

  const cases = planCases(request, settings.retentionDays);
  const templates = planItems<Template>(request, {
    deviceItems: deviceData.templates,
    fileItems: fileData.templates,
    hasSameContent: (first, second) =>
      first.name === second.name && first.pattern === second.pattern,
  });
  const rulePresets = planItems<RulePreset>(request, {
    deviceItems: deviceData.rulePresets,
    fileItems: fileData.rulePresets,
    hasSameContent: (first, second) => first.name === second.name && areRulesEqual(first, second),
  });

  return {
    data: {
      settings,
      templates: templates.items,
      rulePresets: rulePresets.items,
      cases: cases.items,
    },
    caseCounts: cases.counts,
    templateCounts: templates.counts,
    rulePresetCounts: rulePresets.counts,
  };
}
