import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/use-command';
import { calculateFee } from '@/lib/domain/fee';
import { formatYuan } from '@/lib/domain/money';
import { clampTime, type TimeRange } from '@/lib/domain/time';
import type { Pricing } from '@/lib/domain/types';
import { formatDuration } from '@/lib/runtime/format-time';
import type { CommandResult } from '@/lib/runtime/state-change';

import { TimePicker } from './time-picker';
import { ErrorMessage } from './ui/banner';
import { Button } from './ui/button';
import { PickerPreview } from './ui/picker-wheel';
import { Sheet } from './ui/sheet';

interface TimeEditSheetProps {
  title: string;
  range: TimeRange;
  rangeHint: string;
  initialMs: number;
  /** The seconds that a picked time gets, which the wheels do not show. */
  offsetInMinuteMs: number;
  /** The other end of the session, against which the duration and the fee are previewed. */
  oppositeEndMs: number;
  pricing: Pricing;
  onSave(valueMs: number): Promise<CommandResult>;
  onClose(): void;
}

/** Edits the start or the end of a session. */
export function TimeEditSheet(props: TimeEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, trackCommand } = useCommand();
  const [valueMs, setValueMs] = useState(clampTime(props.initialMs, props.range));
  const selectMinute = (minuteStartMs: number): void =>
    setValueMs(clampTime(minuteStartMs + props.offsetInMinuteMs, props.range));
  const durationMs = Math.abs(valueMs - props.oppositeEndMs);
  const fee = formatYuan(calculateFee(props.pricing, durationMs));
  return (
    <Sheet content="picker" header={props.title} onClose={props.onClose}>
      <TimePicker range={props.range} valueMs={valueMs} onChange={selectMinute} />
      <PickerPreview title={`${formatDuration(t, durationMs)} · ${fee}`} hint={props.rangeHint} />
      <ErrorMessage message={errorMessage} />
      <Button
        label={t('common.save')}
        onPress={() => trackCommand(props.onSave(valueMs), props.onClose)}
      />
    </Sheet>
  );
}
