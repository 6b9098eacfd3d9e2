import type { TFunction } from 'i18next';

import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { type FeeIncrease, listFeeIncreases } from '@/lib/domain/fee';
import { getFeeStatus } from '@/lib/domain/fee-status';
import { formatYuan } from '@/lib/domain/money';
import { getRunningElapsedMs } from '@/lib/domain/session';
import type { Session, Settings } from '@/lib/domain/types';
import type {
  CarPlayScreen,
  FeeSnapshot,
  StatusSnapshot,
  TicketStatus,
} from '@/lib/services/native-contract';

import { getLocationName } from './format-rule';
import { formatDuration, formatRelativeTime } from './format-time';

/** With the current fee, the widget timeline has at most 100 entries. */
const MAX_TIMELINE_LENGTH = 99;
/** Keeps the Live Activity under 4 KB whatever the length of the address. */
const MAX_DETAIL_LENGTH = 200;

function formatMinimumFee(yuan: number): string {
  return `${formatYuan(yuan)}+`;
}

function formatNextCharge(t: TFunction, startMs: number, increase?: FeeIncrease | null): string {
  if (!increase) return t('ticket.noMoreCharges');
  return t('liveStatus.nextCharge', { time: formatBeijingTime(startMs + increase.elapsedMs) });
}

function buildTicketStatus(t: TFunction, session: Session, nowMs: number): TicketStatus {
  const startMs = Date.parse(session.startAt);
  const status = getFeeStatus(session.ruleSnapshot, getRunningElapsedMs(session, nowMs));
  const staleAtMs = status.nextIncrease && startMs + status.nextIncrease.elapsedMs;
  const detail = [session.note, session.address].filter(Boolean).join(' · ');
  return {
    sessionId: session.id,
    startAtMs: startMs,
    zone: getLocationName(t, session),
    detail: Array.from(detail).slice(0, MAX_DETAIL_LENGTH).join(''),
    elapsedLabel: t('ticket.elapsed'),
    feeLabel: t('common.estimatedFee'),
    current: {
      atMs: nowMs,
      phase: status.phase,
      fee: formatYuan(status.feeYuan),
      caption: formatNextCharge(t, startMs, status.nextIncrease),
    },
    asOf: t('liveStatus.asOf', { time: formatBeijingTime(nowMs) }),
    staleAtMs,
    staleFee: formatMinimumFee((status.nextIncrease ?? status).feeYuan),
    staleCaption: staleAtMs ? t('liveStatus.stale', { time: formatBeijingTime(staleAtMs) }) : '',
  };
}

/** When increases follow the last entry, that entry marks the fee as outdated. */
function buildTimeline(t: TFunction, session: Session, nowMs: number): FeeSnapshot[] {
  const startMs = Date.parse(session.startAt);
  const elapsedMs = getRunningElapsedMs(session, nowMs);
  const increases = listFeeIncreases(session.ruleSnapshot, elapsedMs, MAX_TIMELINE_LENGTH + 1);
  return increases.slice(0, MAX_TIMELINE_LENGTH).map((increase, index) => {
    const nextIncrease = increases[index + 1];
    const isOutdated = nextIncrease !== undefined && index === MAX_TIMELINE_LENGTH - 1;
    return {
      atMs: startMs + increase.elapsedMs,
      phase: increase.isCapReached ? 'capped' : 'paid',
      fee: isOutdated ? formatMinimumFee(increase.feeYuan) : formatYuan(increase.feeYuan),
      caption: isOutdated ? t('liveStatus.outdated') : formatNextCharge(t, startMs, nextIncrease),
    };
  });
}

export function buildCarPlayScreen(
  t: TFunction,
  session: Session | null,
  nowMs: number,
): CarPlayScreen {
  const dismissTitle = t('common.ok');
  if (!session) {
    const rows = [{ title: t('liveStatus.status'), detail: t('errors.notParking') }];
    const actionTitle = t('liveStatus.start');
    return { title: t('appName'), rows, action: 'start', actionTitle, dismissTitle };
  }

  const startMs = Date.parse(session.startAt);
  const elapsedMs = getRunningElapsedMs(session, nowMs);
  const { feeYuan, nextIncrease } = getFeeStatus(session.ruleSnapshot, elapsedMs);
  const nextCharge = nextIncrease
    ? formatRelativeTime(t, startMs + nextIncrease.elapsedMs, nowMs)
    : t('pricing.none');
  const rows = [
    { title: t('summary.zone'), detail: getLocationName(t, session) },
    { title: t('history.start'), detail: formatRelativeTime(t, startMs, nowMs) },
    { title: t('ticket.elapsed'), detail: formatDuration(t, elapsedMs) },
    { title: t('common.estimatedFee'), detail: formatYuan(feeYuan) },
    { title: t('ticket.nextCharge'), detail: nextCharge },
  ];
  const actionTitle = t('liveStatus.end');
  return { title: t('ticket.title'), rows, action: 'end', actionTitle, dismissTitle };
}

export function buildStatusSnapshot(
  t: TFunction,
  session: Session | null,
  settings: Settings,
  nowMs: number,
): StatusSnapshot {
  return {
    ticket: session && buildTicketStatus(t, session, nowMs),
    timeline: session ? buildTimeline(t, session, nowMs) : [],
    isActivityEnabled: settings.liveActivity,
    idleTitle: t('errors.notParking'),
    idleHint: t('liveStatus.idleHint'),
    carPlay: buildCarPlayScreen(t, session, nowMs),
  };
}
