export const STEP_MINUTES_OPTIONS = [5, 10, 15, 30, 60] as const;
export const LEAD_MINUTES_OPTIONS = [5, 10, 15] as const;

export type StepMinutes = (typeof STEP_MINUTES_OPTIONS)[number];
export type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];
export type Language = 'en' | 'zh-Hans';

/** A WGS-84 point. Only `map-datum.ts` produces another datum. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  takenAtMs: number;
}

export interface Tier {
  /** Exclusive bound, counted from the session start. Null for the last tier. */
  upToMinutes: number | null;
  stepPrice: number;
}

/** The fields of a rule that determine the fee. Amounts are in yuan. */
export interface Pricing {
  freeMinutes: number;
  /** When false, steps count from the session start once the free period is exceeded. */
  isFreePeriodDeducted: boolean;
  mode: 'standard' | 'tiered';
  stepMinutes: StepMinutes;
  stepPrice: number;
  tiers: Tier[];
  capYuan: number | null;
  /** With `daily` and a cap, each 24 hours from the start is priced and capped separately. */
  capPeriod: 'session' | 'daily';
}

export interface Rule extends Pricing {
  id: string;
  name: string;
  isDefault: boolean;
  sortIndex: number;
  createdAt: string;
  /** The last save by the user. Null for the default rule until it is first saved. */
  updatedAt: string | null;
}

export interface Zone extends Coordinates {
  id: string;
  ruleId: string;
  name: string;
  radiusM: number;
}

export type SessionSource = 'app' | 'shortcut' | 'carplay';

interface SessionBase {
  id: string;
  /** When the start was requested. Anchors the backdating limit. */
  createdAt: string;
  startAt: string;
  lat: number | null;
  lng: number | null;
  address: string | null;
  ruleId: string | null;
  ruleSnapshot: Rule;
  isRuleUserSelected: boolean;
  /** Empty when no zone matched. */
  zoneName: string;
  /** The final fee. Zero while the session is active. */
  feeYuan: number;
  source: SessionSource;
  note: string;
  isMuted: boolean;
}

export interface ActiveSession extends SessionBase {
  state: 'active';
  endAt: null;
}

export interface EndedSession extends SessionBase {
  state: 'ended';
  endAt: string;
}

export type Session = ActiveSession | EndedSession;

export interface Settings {
  freeReminder: boolean;
  chargeReminder: boolean;
  leadMinutes: LeadMinutes;
  whitelist: string[];
  liveActivity: boolean;
}

export type ReminderKind = 'free_end' | 'charge';

export interface ScheduledReminder {
  id: string;
  sessionId: string;
  fireAt: string;
  kind: ReminderKind;
}

/** A value, or an expected refusal that the interface layer maps to text. */
export type Result<Value, Code extends string> =
  { isSuccess: true; value: Value } | { isSuccess: false; code: Code };
