import * as v from 'valibot';

import { createDefaultRule, DEFAULT_SETTINGS } from '@/lib/domain/defaults';
import { isSessionEnded } from '@/lib/domain/session';
import type { Rule, ScheduledReminder, Session, Settings, Zone } from '@/lib/domain/types';

import {
  collectionNameSchema,
  createSessionSchema,
  reminderSchema,
  ruleSchema,
  settingsFieldSchemas,
  zoneSchema,
} from './schemas';

export type CollectionName = v.InferOutput<typeof collectionNameSchema>;

export const COLLECTION_NAMES = collectionNameSchema.options;

export interface Collections {
  /** Contains exactly one default rule. */
  rules: Rule[];
  zones: Zone[];
  /** In creation order. Only the last session can be active. */
  sessions: Session[];
  settings: Settings;
  reminders: ScheduledReminder[];
  /** The repaired collections that the user has not yet been told about. */
  recoveryNotices: CollectionName[];
}

export interface ValidatedData<Value> {
  /** Every valid part of the stored data. */
  value: Value;
  isDamaged: boolean;
}

export function createDefaultCollections(nowMs: number): Collections {
  return {
    rules: [createDefaultRule(nowMs)],
    zones: [],
    sessions: [],
    settings: DEFAULT_SETTINGS,
    reminders: [],
    recoveryNotices: [],
  };
}

function listValidItems<Item>(data: unknown, schema: v.GenericSchema<Item>): Item[] {
  if (!Array.isArray(data)) return [];
  return data.filter((item) => v.is(schema, item));
}

/** Lists the valid records. Of records that share an id, the last is kept. */
function listValidRecords<Item extends { id: string }>(
  data: unknown,
  schema: v.GenericSchema<Item>,
): Item[] {
  return [...new Map(listValidItems(data, schema).map((item) => [item.id, item])).values()];
}

function compareWithStored<Item>(data: unknown, keptItems: Item[]): ValidatedData<Item[]> {
  return { value: keptItems, isDamaged: !Array.isArray(data) || data.length !== keptItems.length };
}

function validateRules(data: unknown, defaults: Rule[]): ValidatedData<Rule[]> {
  const rules = listValidRecords(data, ruleSchema);
  const defaultRule = rules.find((rule) => rule.isDefault);
  if (!defaultRule) return { value: [...defaults, ...rules], isDamaged: true };
  return compareWithStored(
    data,
    rules.filter((rule) => !rule.isDefault || rule === defaultRule),
  );
}

function validateSessions(data: unknown): ValidatedData<Session[]> {
  const sessions = listValidRecords(data, createSessionSchema());
  const activeSessions = sessions.filter((session) => !isSessionEnded(session));
  return compareWithStored(data, [...sessions.filter(isSessionEnded), ...activeSessions.slice(-1)]);
}

function validateSettings(data: unknown, defaults: Settings): ValidatedData<Settings> {
  const storedFields: Record<string, unknown> = Object(data);
  const fieldSchemas = Object.entries(settingsFieldSchemas);
  const validEntries = fieldSchemas
    .filter(([field, schema]) => v.is(schema, storedFields[field]))
    .map(([field]) => [field, storedFields[field]]);
  return {
    value: { ...defaults, ...Object.fromEntries(validEntries) },
    isDamaged: validEntries.length !== fieldSchemas.length,
  };
}

type Validator<Value> = (data: unknown, defaults: Value) => ValidatedData<Value>;

export const COLLECTION_VALIDATORS: { [Name in CollectionName]: Validator<Collections[Name]> } = {
  rules: validateRules,
  zones: (data) => compareWithStored(data, listValidRecords(data, zoneSchema)),
  sessions: validateSessions,
  settings: validateSettings,
  reminders: (data) => compareWithStored(data, listValidRecords(data, reminderSchema)),
  recoveryNotices: (data) => compareWithStored(data, listValidItems(data, collectionNameSchema)),
};
