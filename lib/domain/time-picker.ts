import { getBeijingDayStartMs } from './beijing-time';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from './time';

/** One wheel of a time picker. Each value is the instant at which a day, hour or minute starts. */
export interface TimeWheel {
  startsMs: number[];
  selectedStartMs: number;
}

/** Lists the units of `unitMs` inside `parent` that overlap `range`. */
function createWheel(
  parent: TimeRange,
  unitMs: number,
  range: TimeRange,
  selectedMs: number,
): TimeWheel {
  const floorToUnit = (epochMs: number): number => epochMs - ((epochMs - parent.minMs) % unitMs);
  const startsMs: number[] = [];
  const lastMs = Math.min(parent.maxMs, range.maxMs);
  for (let ms = floorToUnit(Math.max(parent.minMs, range.minMs)); ms <= lastMs; ms += unitMs) {
    startsMs.push(ms);
  }
  return { startsMs, selectedStartMs: floorToUnit(selectedMs) };
}

/** Returns wheels that offer only the Beijing days, hours and minutes inside `range`. */
export function getTimeWheels(
  range: TimeRange,
  selectedMs: number,
): Record<'day' | 'hour' | 'minute', TimeWheel> {
  const createChildWheel = (parent: TimeWheel, parentUnitMs: number, unitMs: number): TimeWheel => {
    const minMs = parent.selectedStartMs;
    return createWheel({ minMs, maxMs: minMs + parentUnitMs - 1 }, unitMs, range, selectedMs);
  };
  const allDays = { minMs: getBeijingDayStartMs(range.minMs), maxMs: range.maxMs };
  const day = createWheel(allDays, DAY_MS, range, selectedMs);
  const hour = createChildWheel(day, DAY_MS, HOUR_MS);
  return { day, hour, minute: createChildWheel(hour, HOUR_MS, MINUTE_MS) };
}
