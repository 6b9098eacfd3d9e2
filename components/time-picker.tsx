import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBeijingDate } from '@/lib/domain/beijing-time';
import { formatTwoDigits, type TimeRange } from '@/lib/domain/time';
import { getTimeWheels } from '@/lib/domain/time-picker';
import { formatDate } from '@/lib/runtime/format-time';

import { Row } from './ui/layout';
import { PickerWheel } from './ui/picker-wheel';
import { Field } from './ui/text-field';

const CLOCK_UNITS = ['hour', 'minute'] as const;
const ALL_UNITS = ['day', ...CLOCK_UNITS] as const;

interface TimePickerProps {
  range: TimeRange;
  valueMs: number;
  /** Called with the start of the picked minute, which the caller clamps to `range`. */
  onChange(minuteStartMs: number): void;
}

/** Picks a Beijing time inside `range`. The day wheel appears when the range spans days. */
export function TimePicker({ range, valueMs, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const wheels = getTimeWheels(range, valueMs);
  const units = wheels.day.startsMs.length > 1 ? ALL_UNITS : CLOCK_UNITS;

  function formatOption(unit: (typeof ALL_UNITS)[number], startMs: number): string {
    // The day is its own reference, which leaves out the year.
    if (unit === 'day') return formatDate(t, startMs, startMs);
    return formatTwoDigits(getBeijingDate(startMs)[unit]);
  }

  return (
    <Row align="flex-start">
      {units.map((unit) => {
        const { startsMs, selectedStartMs } = wheels[unit];
        return (
          <View key={unit} style={{ flex: unit === 'day' ? 1.5 : 1 }}>
            <Field label={t(`date.${unit}`)}>
              <PickerWheel
                label={t(`date.${unit}`)}
                options={startsMs.map((value) => ({ value, label: formatOption(unit, value) }))}
                value={selectedStartMs}
                onChange={(startMs) =>
                  onChange(wheels.minute.selectedStartMs + startMs - selectedStartMs)
                }
              />
            </Field>
          </View>
        );
      })}
    </Row>
  );
}
