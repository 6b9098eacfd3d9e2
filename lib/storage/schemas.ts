import * as v from 'valibot';

import { MAX_PRICE_YUAN } from '@/lib/domain/money';
import { MAX_FREE_MINUTES, MAX_TIER_COUNT } from '@/lib/domain/pricing-form';
import { MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from '@/lib/domain/rule-matching';
import {
  LEAD_MINUTES_OPTIONS,
  type Rule,
  type ScheduledReminder,
  type Session,
  type Settings,
  STEP_MINUTES_OPTIONS,
  type Tier,
  type Zone,
} from '@/lib/domain/types';

function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const instantSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const integerSchema = v.pipe(v.number(), v.integer());
const priceSchema = createRangeSchema(0, MAX_PRICE_YUAN);
const latitudeSchema = createRangeSchema(-90, 90);
const longitudeSchema = createRangeSchema(-180, 180);

/** Returns whether the bounds ascend and only the last tier is open. */
function areTiersOrdered(tiers: Tier[]): boolean {
  const bounds = tiers.map((tier) => tier.upToMinutes ?? Infinity);
  return (
    bounds.at(-1) === Infinity && bounds.every((bound, index) => bound > (bounds[index - 1] ?? 0))
  );
}

export const ruleSchema: v.GenericSchema<Rule> = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    isDefault: v.boolean(),
    sortIndex: integerSchema,
    freeMinutes: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_FREE_MINUTES)),
    isFreePeriodDeducted: v.boolean(),
    mode: v.picklist(['standard', 'tiered']),
    stepMinutes: v.picklist(STEP_MINUTES_OPTIONS),
    stepPrice: priceSchema,
    tiers: v.pipe(
      v.array(v.object({ upToMinutes: v.nullable(integerSchema), stepPrice: priceSchema })),
      v.maxLength(MAX_TIER_COUNT),
    ),
    capYuan: v.nullable(createRangeSchema(0.01, MAX_PRICE_YUAN)),
    capPeriod: v.picklist(['session', 'daily']),
    createdAt: instantSchema,
    updatedAt: v.nullable(instantSchema),
  }),
  v.check((rule) => rule.mode === 'standard' || areTiersOrdered(rule.tiers)),
);

export const zoneSchema: v.GenericSchema<Zone> = v.object({
  id: v.string(),
  ruleId: v.string(),
  name: v.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: createRangeSchema(MIN_ZONE_RADIUS_M, MAX_ZONE_RADIUS_M),
});

const sessionFields = {
  id: v.string(),
  createdAt: instantSchema,
  startAt: instantSchema,
  lat: v.nullable(latitudeSchema),
  lng: v.nullable(longitudeSchema),
  address: v.nullable(v.string()),
  ruleId: v.nullable(v.string()),
  isRuleUserSelected: v.boolean(),
  zoneName: v.string(),
  feeYuan: v.pipe(v.number(), v.minValue(0)),
  source: v.picklist(['app', 'shortcut', 'carplay']),
  note: v.string(),
  isMuted: v.boolean(),
};

/**
 * Creates the schema for one load. A long history repeats a few rule snapshots thousands of times,
 * and serializing one is much cheaper than validating it again.
 */
export function createSessionSchema(): v.GenericSchema<Session> {
  const validSnapshotTexts = new Set<string>();
  const ruleSnapshot = v.custom<Rule>((snapshot) => {
    const text = JSON.stringify(snapshot);
    const isValid = validSnapshotTexts.has(text) || v.is(ruleSchema, snapshot);
    if (isValid) validSnapshotTexts.add(text);
    return isValid;
  });
  return v.union([
    v.object({ state: v.literal('ended'), endAt: instantSchema, ...sessionFields, ruleSnapshot }),
    v.object({ state: v.literal('active'), endAt: v.null(), ...sessionFields, ruleSnapshot }),
  ]);
}

export const reminderSchema: v.GenericSchema<ScheduledReminder> = v.object({
  id: v.string(),
  sessionId: v.string(),
  fireAt: instantSchema,
  kind: v.picklist(['free_end', 'charge']),
});

export const settingsFieldSchemas: { [Field in keyof Settings]: v.GenericSchema<Settings[Field]> } =
  {
    freeReminder: v.boolean(),
    chargeReminder: v.boolean(),
    leadMinutes: v.picklist(LEAD_MINUTES_OPTIONS),
    whitelist: v.array(v.string()),
    liveActivity: v.boolean(),
  };

export const collectionNameSchema = v.picklist([
  'rules',
  'zones',
  'sessions',
  'settings',
  'reminders',
  'recoveryNotices',
]);

export const envelopeSchema = v.object({
  version: v.pipe(integerSchema, v.minValue(1)),
  data: v.optional(v.unknown()),
});
