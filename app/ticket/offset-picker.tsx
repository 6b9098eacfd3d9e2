import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { playTapHaptic } from '@/components/ui/haptics';
import { HintRow } from '@/components/ui/hint-row';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { PickerPreview, PickerWheel } from '@/components/ui/picker-wheel';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { getFeeStatus } from '@/lib/domain/fee-status';
import { formatYuan } from '@/lib/domain/money';
import { getMaxOffsetMinutes, getStartRange, MAX_OFFSET_MINUTES } from '@/lib/domain/session';
import { MINUTE_MS } from '@/lib/domain/time';
import type { Pricing } from '@/lib/domain/types';
import { formatRelativeTime } from '@/lib/runtime/format-time';

const PRESET_OFFSETS = [0, 5, 10, 15, 30];
const MAX_PRESET_OFFSET = Math.max(...PRESET_OFFSETS);

function formatOffset(t: TFunction, minutes: number): string {
  return minutes === 0 ? t('idle.now') : t('idle.minutesAgo', { minutes });
}

/** Formats the start time and what it means for the fee. */
function formatStartPreview(t: TFunction, rule: Pricing, nowMs: number, minutes: number): string {
  const startMs = nowMs - minutes * MINUTE_MS;
  const start = t('idle.startsAt', { time: formatRelativeTime(t, startMs, nowMs) });
  const { feeYuan, nextIncrease } = getFeeStatus(rule, nowMs - startMs + 1);
  if (feeYuan > 0) return `${start} · ${t('idle.feeSoFar', { fee: formatYuan(feeYuan) })}`;
  if (!nextIncrease) return start;
  const time = formatRelativeTime(t, startMs + nextIncrease.elapsedMs, nowMs);
  return `${start} · ${t('idle.freeUntil', { time })}`;
}

interface OffsetChipProps extends TouchableProps {
  text: string;
  isChecked: boolean;
  onSelect(): void;
}

function OffsetChip({ text, isChecked, onSelect, ...props }: OffsetChipProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.chip, colorStyle]}
      onPress={() => {
        playTapHaptic();
        onSelect();
      }}
      {...props}
    >
      <Text variant="strong" color={isChecked ? 'onPrimary' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

interface OffsetPickerProps {
  rule: Pricing;
  nowMs: number;
  offsetMinutes: number;
  onChange(offsetMinutes: number): void;
}

export function OffsetPicker(props: OffsetPickerProps): ReactElement {
  const { rule, nowMs, offsetMinutes, onChange } = props;
  const { t } = useTranslation();
  const sessions = useRuntimeState((state) => state.sessions);
  const [isPickingCustom, setIsPickingCustom] = useState(false);

  const maxMinutes = getMaxOffsetMinutes(sessions, nowMs);
  const isCustom = !PRESET_OFFSETS.includes(offsetMinutes);
  const preview = formatStartPreview(t, rule, nowMs, offsetMinutes);
  const limitReason = t('idle.offsetLimit', {
    time: formatRelativeTime(t, getStartRange(sessions, nowMs, nowMs).minMs, nowMs),
  });

  return (
    <Column gap={10}>
      <SectionLabel title={t('idle.offsetTitle')} />
      <Row role="radiogroup" gap={6} style={layoutStyles.wrap}>
        {PRESET_OFFSETS.map((minutes) => (
          <OffsetChip
            key={minutes}
            text={minutes === 0 ? t('idle.now') : String(minutes)}
            aria-label={formatOffset(t, minutes)}
            isChecked={minutes === offsetMinutes}
            disabled={minutes > maxMinutes}
            onSelect={() => onChange(minutes)}
          />
        ))}
        <OffsetChip
          text={isCustom ? t('duration.minutes', { minutes: offsetMinutes }) : t('idle.custom')}
          aria-label={isCustom ? formatOffset(t, offsetMinutes) : t('idle.custom')}
          isChecked={isCustom}
          disabled={maxMinutes === 0}
          onSelect={() => setIsPickingCustom(true)}
        />
      </Row>
      <HintRow
        icon="time-outline"
        text={maxMinutes < MAX_PRESET_OFFSET ? `${preview}\n${limitReason}` : preview}
      />
      {isPickingCustom && (
        <Sheet
          content="picker"
          header={t('idle.customTitle')}
          onClose={() => setIsPickingCustom(false)}
        >
          <PickerWheel
            label={t('idle.offsetTitle')}
            options={Array.from({ length: maxMinutes + 1 }, (_, minutes) => ({
              value: minutes,
              label: formatOffset(t, minutes),
            }))}
            value={offsetMinutes}
            onChange={onChange}
          />
          <PickerPreview
            title={preview}
            hint={maxMinutes < MAX_OFFSET_MINUTES ? limitReason : undefined}
          />
          <Button label={t('common.done')} onPress={() => setIsPickingCustom(false)} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
