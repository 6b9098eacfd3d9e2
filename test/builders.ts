import { createDefaultRule, DEFAULT_SETTINGS } from '@/lib/domain/defaults';
import { createActiveSession, createEndedSession } from '@/lib/domain/session';
import { formatIso, MINUTE_MS } from '@/lib/domain/time';

/** 14:22 on Sunday 10 January 2027, Beijing time. Every test starts at this instant. */
export const NOW_MS = Date.parse('2027-01-10T06:22:00Z');
export const MALL_POSITION = { lat: 39.9075, lng: 116.3913 };
export const DEFAULT_RULE = createDefaultRule(NOW_MS);

export const convertMinutesToMs = (minutes) => minutes * MINUTE_MS;

/** 30 free minutes, then ¥5 per 30 minutes. */
export function buildRule(overrides = {}) {
  return {
    ...DEFAULT_RULE,
    id: 'mall',
    name: 'Riverside Mall',
    isDefault: false,
    freeMinutes: 30,
    updatedAt: DEFAULT_RULE.createdAt,
    ...overrides,
  };
}

/** `tiers` lists [upToMinutes, stepPrice] pairs. */
export function buildTieredRule(tiers, overrides = {}) {
  return buildRule({
    mode: 'tiered',
    freeMinutes: 0,
    stepMinutes: 60,
    tiers: tiers.map(([upToMinutes, stepPrice]) => ({ upToMinutes, stepPrice })),
    ...overrides,
  });
}

export function buildZone(overrides = {}) {
  return {
    id: 'p2',
    ruleId: 'mall',
    name: 'Mall P2',
    ...MALL_POSITION,
    radiusM: 200,
    ...overrides,
  };
}

export function buildSettings(overrides = {}) {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function buildSession({ minutesAgo = 0, rule = buildRule(), ...overrides } = {}) {
  const startMs = NOW_MS - convertMinutesToMs(minutesAgo);
  const session = createActiveSession({
    id: `session-${formatIso(startMs)}`,
    createdAtMs: startMs,
    startMs,
    source: 'app',
    position: MALL_POSITION,
    match: { rule, zone: buildZone() },
    isRuleUserSelected: false,
  });
  return { ...session, address: '88 Jianguo Road', ...overrides };
}

export function buildEndedSession({ minutesAgo = 300, durationMinutes = 50, ...overrides } = {}) {
  const session = buildSession({ minutesAgo, ...overrides });
  return createEndedSession(
    session,
    Date.parse(session.startAt) + convertMinutesToMs(durationMinutes),
  );
}

export function buildFix(overrides = {}) {
  return { ...MALL_POSITION, accuracyM: 8, takenAtMs: Date.now(), ...overrides };
}

/** Stored data in which the device's position is inside the zone "Mall P2" of `rule`. */
export function buildMallData(rule = buildRule(), overrides = {}) {
  return { rules: [DEFAULT_RULE, rule], zones: [buildZone()], ...overrides };
}
