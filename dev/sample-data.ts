import { getBeijingDayStartMs } from '@/lib/domain/beijing-time';
import { createDefaultRule, DEFAULT_SETTINGS } from '@/lib/domain/defaults';
import { matchRule } from '@/lib/domain/rule-matching';
import { createActiveSession, createEndedSession } from '@/lib/domain/session';
import { DAY_MS, formatIso, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';
import type {
  ActiveSession,
  Language,
  Rule,
  Session,
  SessionSource,
  Zone,
} from '@/lib/domain/types';
import { getStorageKey, serializeCollection } from '@/lib/storage/collection-storage';
import { COLLECTION_NAMES, type Collections } from '@/lib/storage/collections';

import { SAMPLE_RULES, SAMPLE_SITES, type SiteId } from './sample-sites';

export type SampleData = Pick<Collections, 'rules' | 'zones' | 'sessions' | 'settings'>;

const SITE_ROTATION: SiteId[] = [
  'mall',
  'mallEast',
  'airport',
  'office',
  'market',
  'office',
  'mall',
  'suburb',
  'office',
];
const SOURCE_ROTATION: SessionSource[] = ['app', 'carplay', 'app', 'shortcut'];
/** Days between one day with parking and the previous one. The cycle gives months unequal totals. */
const DAY_GAPS = [1, 1, 2, 4, 1, 2, 1, 3, 1, 1, 1, 2, 1, 1, 6, 5, 7, 3, 1, 2, 2, 1, 4];

function createRules(language: Language, nowMs: number): Rule[] {
  const defaultRule = { ...createDefaultRule(nowMs), updatedAt: formatIso(nowMs - DAY_MS) };
  const rules = Object.entries(SAMPLE_RULES).map(([id, { name, pricing }], sortIndex) => ({
    ...defaultRule,
    ...pricing,
    id,
    name: name[language],
    isDefault: false,
    sortIndex,
  }));
  return [defaultRule, ...rules];
}

function createZones(language: Language): Zone[] {
  return Object.entries(SAMPLE_SITES).flatMap(([id, { name, position, ruleId, radiusM }]) =>
    ruleId ? [{ id, ruleId, name: name[language], ...position, radiusM }] : [],
  );
}

export function createSampleSession(
  { rules, zones }: Pick<SampleData, 'rules' | 'zones'>,
  language: Language,
  siteId: SiteId,
  startMs: number,
): ActiveSession {
  const { position, address } = SAMPLE_SITES[siteId];
  const session = createActiveSession({
    id: `sample-${startMs}`,
    createdAtMs: startMs,
    startMs,
    source: 'app',
    position,
    match: matchRule(rules, zones, position),
    isRuleUserSelected: false,
  });
  return { ...session, address: address[language] };
}

/** Creates four rules with zones, and `sessionCount` ended sessions, two on each day with parking. */
export function createSampleData(
  language: Language,
  nowMs: number,
  sessionCount = 130,
): SampleData {
  const rulesAndZones = { rules: createRules(language, nowMs), zones: createZones(language) };
  const sessions: Session[] = [];
  let dayStartMs = getBeijingDayStartMs(nowMs);

  for (let index = 0; sessions.length < sessionCount; index += 1) {
    const isMorning = index % 2 === 1;
    const siteId = SITE_ROTATION[index % SITE_ROTATION.length] ?? 'mall';
    const startMs = dayStartMs + (isMorning ? 8 : 15) * HOUR_MS + ((index * 37) % 90) * MINUTE_MS;
    const durationMinutes = SAMPLE_SITES[siteId].typicalMinutes * (0.7 + ((index * 13) % 7) / 10);
    const endMs = startMs + Math.round(durationMinutes) * MINUTE_MS;
    if (isMorning) dayStartMs -= (DAY_GAPS[((index - 1) / 2) % DAY_GAPS.length] ?? 1) * DAY_MS;
    // A recent session would limit the start offsets.
    if (endMs > nowMs - 3 * HOUR_MS) continue;

    const session = createSampleSession(rulesAndZones, language, siteId, startMs);
    const source = SOURCE_ROTATION[index % SOURCE_ROTATION.length] ?? 'app';
    sessions.push(createEndedSession({ ...session, source }, endMs));
  }
  return { ...rulesAndZones, sessions: sessions.reverse(), settings: DEFAULT_SETTINGS };
}

/** Returns the stored form of `collections`, for `DeviceState.disk`. */
export function createDisk(collections: Partial<Collections>): Record<string, string> {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap((name) => {
      const data = collections[name];
      return data ? [[getStorageKey(name), serializeCollection(data)]] : [];
    }),
  );
}
