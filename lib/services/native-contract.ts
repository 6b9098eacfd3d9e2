// The JSON that crosses between TypeScript and Swift. Each interface has a struct with the same
// name and fields in targets/widget/_shared/NativeContract.swift. Every string is ready to display.

export interface FeeSnapshot {
  /** When this snapshot takes effect. */
  atMs: number;
  phase: 'free' | 'paid' | 'capped';
  fee: string;
  caption: string;
}

/** The part of the status that a Live Activity carries. It must fit in 4 KB. */
export interface TicketStatus {
  sessionId: string;
  startAtMs: number;
  zone: string;
  /** The note and the address. */
  detail: string;
  elapsedLabel: string;
  feeLabel: string;
  current: FeeSnapshot;
  asOf: string;
  /** The next fee increase. Null when the fee never rises again. */
  staleAtMs: number | null;
  /** Shown after `staleAtMs`: the fee after that increase, as a lower bound. */
  staleFee: string;
  staleCaption: string;
}

export interface CarPlayRow {
  title: string;
  detail: string;
}

export interface CarPlayScreen {
  title: string;
  rows: CarPlayRow[];
  action: 'start' | 'end';
  actionTitle: string;
  dismissTitle: string;
}

export interface StatusSnapshot {
  ticket: TicketStatus | null;
  /** The widget's fee after each upcoming increase. */
  timeline: FeeSnapshot[];
  isActivityEnabled: boolean;
  idleTitle: string;
  idleHint: string;
  carPlay: CarPlayScreen;
}

export interface CommandRequest {
  id: string;
  name: 'start' | 'end' | 'getZone' | 'getCarPlayStatus';
  source: 'shortcut' | 'carplay';
  /** Swift omits the key when the action has no device name. */
  deviceName?: string;
  requestedAtMs: number;
  deadlineMs: number;
}

export interface CommandResponse {
  isSuccess: boolean;
  message: string;
  carPlay: CarPlayScreen;
}
