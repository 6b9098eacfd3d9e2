import { createEndedSession } from '@/lib/domain/session';
import { formatIso, MINUTE_MS } from '@/lib/domain/time';
import type { ActiveSession, Language, Rule } from '@/lib/domain/types';
import { getStorageKey } from '@/lib/storage/collection-storage';

import type { DeviceState } from './fakes/device';
import { createDisk, createSampleData, createSampleSession, type SampleData } from './sample-data';
import { SAMPLE_SITES, type SiteId } from './sample-sites';

/** Named scenarios start at a fixed instant, 14:32 Beijing time, so that they are reproducible. */
const SCENARIO_START_MS = Date.parse('2027-01-10T06:32:00Z');
const NOTES = { en: 'B2, bay 114', 'zh-Hans': 'B2层 114号' };
const LONG_NAMES = {
  en: 'Wangfujing Shopping Mall North',
  'zh-Hans': '北京市朝阳区国际贸易中心三期购物广场地下停车场北区第二层入口',
};
const NO_LOCATION = { lat: null, lng: null, address: null, zoneName: '' };

interface Scenario {
  device?: Partial<DeviceState>;
  /** Adds a session that started this long ago. */
  session?: { siteId: SiteId; minutes: number; changes?: Partial<ActiveSession>; isEnded?: true };
  historyLength?: number;
  changeData?: (data: SampleData, language: Language) => SampleData;
  /** Replaces stored values after `changeData`. */
  rawValues?: Record<string, string>;
}

function changeRules(data: SampleData, changes: Partial<Rule>): SampleData {
  return {
    ...data,
    rules: data.rules.map((rule) => (rule.isDefault ? rule : { ...rule, ...changes })),
  };
}

function applyLongNames(data: SampleData, language: Language): SampleData {
  const name = LONG_NAMES[language];
  return {
    ...changeRules(data, { name }),
    zones: data.zones.map((zone) => ({ ...zone, name })),
    sessions: data.sessions.map((session) => ({
      ...session,
      zoneName: name,
      note: name,
      ruleSnapshot: { ...session.ruleSnapshot, name },
    })),
    settings: { ...data.settings, whitelist: [name] },
  };
}

const PAID_SESSION = { siteId: 'mall', minutes: 107.5 } as const;
const SESSIONS_KEY = getStorageKey('sessions');

export const SCENARIOS = {
  sample: {},
  'fresh-install': {
    device: {
      disk: {},
      locationPermission: 'undetermined',
      notificationPermission: 'undetermined',
    },
  },
  'outside-zones': { device: { position: SAMPLE_SITES.suburb.position } },
  'no-gps': { device: { gps: 'silent' } },
  offline: { device: { isOffline: true } },
  'location-denied': { device: { locationPermission: 'denied' } },
  'just-ended': { session: { siteId: 'mall', minutes: 52, isEnded: true } },
  'ended-overnight': { session: { siteId: 'airport', minutes: 1700, isEnded: true } },
  'ended-without-location': {
    session: { ...PAID_SESSION, changes: NO_LOCATION, isEnded: true },
  },
  'free-period': { session: { siteId: 'mall', minutes: 12.1 } },
  'free-period-ending': { session: { siteId: 'mall', minutes: 24 } },
  'paid-time': { session: PAID_SESSION },
  'tiered-time': { session: { siteId: 'airport', minutes: 200 } },
  'cap-reached': { session: { siteId: 'mall', minutes: 310 } },
  'three-days': { session: { siteId: 'airport', minutes: 4210 } },
  'no-coordinates': {
    device: { gps: 'silent' },
    session: { ...PAID_SESSION, changes: NO_LOCATION },
  },
  'no-address': {
    device: { isOffline: true },
    session: { ...PAID_SESSION, changes: { address: null } },
  },
  'notifications-denied': { device: { notificationPermission: 'denied' }, session: PAID_SESSION },
  muted: { session: { ...PAID_SESSION, changes: { isMuted: true } } },
  'rule-updated': {
    session: PAID_SESSION,
    changeData: (data) =>
      changeRules(data, { stepPrice: 6, updatedAt: formatIso(SCENARIO_START_MS) }),
  },
  'no-maps-app': { device: { canOpenUrls: false }, session: PAID_SESSION },
  'trusted-devices': {
    device: { locationPermission: 'always' },
    changeData: (data) => ({
      ...data,
      settings: { ...data.settings, whitelist: ['BYD Audio', 'NIO ET5'] },
    }),
  },
  'long-names': { session: PAID_SESSION, changeData: applyLongNames },
  'long-history': { historyLength: 5000 },
  'android-without-map': { device: { platform: 'android', map: 'missing' } },
  'writes-fail': { device: { writes: 'fail' } },
  'writes-stall': { device: { writes: 'stall' } },
  'storage-damaged': { rawValues: { [SESSIONS_KEY]: '{"version":1,"data":[{"id' } },
  'storage-unreadable': { device: { unreadableKeys: [SESSIONS_KEY] } },
  'storage-newer': { rawValues: { [SESSIONS_KEY]: '{"version":2}' } },
  crash: { device: { map: 'crashing' } },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return name in SCENARIOS;
}

function createScenarioData(scenario: Scenario, language: Language, nowMs: number): SampleData {
  if (!scenario.session) return createSampleData(language, nowMs, scenario.historyLength);

  const { siteId, minutes, changes, isEnded } = scenario.session;
  const startMs = nowMs - minutes * MINUTE_MS;
  const data = createSampleData(language, startMs);
  const session = {
    ...createSampleSession(data, language, siteId, startMs),
    note: NOTES[language],
    ...changes,
  };
  const lastSession = isEnded ? createEndedSession(session, nowMs - 12 * MINUTE_MS) : session;
  return { ...data, sessions: [...data.sessions, lastSession] };
}

/** Returns the device of a named scenario, or sample data at the real time when `name` is null. */
export function createScenarioState(
  name: ScenarioName | null,
  language: Language,
): Partial<DeviceState> {
  const scenario: Scenario = SCENARIOS[name ?? 'sample'];
  const nowMs = name ? SCENARIO_START_MS : Date.now();
  const data = createScenarioData(scenario, language, nowMs);
  return {
    language,
    clockOffsetMs: nowMs - Date.now(),
    position: SAMPLE_SITES.mall.position,
    connectedDeviceName: 'BYD Audio',
    disk: { ...createDisk(scenario.changeData?.(data, language) ?? data), ...scenario.rawValues },
    ...scenario.device,
  };
}
