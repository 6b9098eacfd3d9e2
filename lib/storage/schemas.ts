import * as z from 'zod/mini';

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

const instantSchema = z.iso.datetime();
const priceSchema = z.number().check(z.gte(0), z.lte(MAX_PRICE_YUAN));
const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

/** Returns whether the bounds ascend and only the last tier is open. */
function areTiersOrdered(tiers: Tier[]): boolean {
  const bounds = tiers.map((tier) => tier.upToMinutes ?? Infinity);
  return (
    bounds.at(-1) === Infinity && bounds.every((bound, index) => bound > (bounds[index - 1] ?? 0))
  );
}

export const ruleSchema: z.ZodMiniType<Rule> = z
  .object({
    id: z.string(),
    name: z.string(),
    isDefault: z.boolean(),
    sortIndex: z.int(),
    freeMinutes: z.int().check(z.gte(0), z.lte(MAX_FREE_MINUTES)),
    isFreePeriodDeducted: z.boolean(),
    mode: z.enum(['standard', 'tiered']),
    stepMinutes: z.literal(STEP_MINUTES_OPTIONS),
    stepPrice: priceSchema,
    tiers: z
      .array(z.object({ upToMinutes: z.nullable(z.int()), stepPrice: priceSchema }))
      .check(z.maxLength(MAX_TIER_COUNT)),
    capYuan: z.nullable(priceSchema.check(z.gt(0))),
    capPeriod: z.enum(['session', 'daily']),
    createdAt: instantSchema,
    updatedAt: z.nullable(instantSchema),
  })
  .check(z.refine((rule) => rule.mode === 'standard' || areTiersOrdered(rule.tiers)));

export const zoneSchema: z.ZodMiniType<Zone> = z.object({
  id: z.string(),
  ruleId: z.string(),
  name: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().check(z.gte(MIN_ZONE_RADIUS_M), z.lte(MAX_ZONE_RADIUS_M)),
});

const sessionFields = {
  id: z.string(),
  createdAt: instantSchema,
  startAt: instantSchema,
  lat: z.nullable(latitudeSchema),
  lng: z.nullable(longitudeSchema),
  address: z.nullable(z.string()),
  ruleId: z.nullable(z.string()),
  ruleSnapshot: ruleSchema,
  isRuleUserSelected: z.boolean(),
  zoneName: z.string(),
  feeYuan: z.number().check(z.gte(0)),
  source: z.enum(['app', 'shortcut', 'carplay']),
  note: z.string(),
  isMuted: z.boolean(),
};

export const sessionSchema: z.ZodMiniType<Session> = z.discriminatedUnion('state', [
  z.object({ ...sessionFields, state: z.literal('active'), endAt: z.null() }),
  z.object({ ...sessionFields, state: z.literal('ended'), endAt: instantSchema }),
]);

export const reminderSchema: z.ZodMiniType<ScheduledReminder> = z.object({
  id: z.string(),
  sessionId: z.string(),
  fireAt: instantSchema,
  kind: z.enum(['free_end', 'charge']),
});

export const settingsFieldSchemas: { [Field in keyof Settings]: z.ZodMiniType<Settings[Field]> } = {
  freeReminder: z.boolean(),
  chargeReminder: z.boolean(),
  leadMinutes: z.literal(LEAD_MINUTES_OPTIONS),
  whitelist: z.array(z.string()),
  liveActivity: z.boolean(),
};

export const collectionNameSchema = z.enum([
  'rules',
  'zones',
  'sessions',
  'settings',
  'reminders',
  'recoveryNotices',
]);

export const envelopeSchema = z.object({
  version: z.int().check(z.gte(1)),
  data: z.optional(z.unknown()),
});
