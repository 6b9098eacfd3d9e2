import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { playTapHaptic } from '@/components/ui/haptics';
import { layoutStyles } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/list-item';
import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import { useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { Rule } from '@/lib/domain/types';
import { formatPriceSummary } from '@/lib/runtime/format-rule';

interface RuleRowProps {
  rule: Rule;
  index: number;
  ruleCount: number;
  onPress(): void;
  /** Reorders without a drag, for assistive technology. */
  onMove(toIndex: number): void;
}

export function RuleRow({ rule, index, ruleCount, onPress, onMove }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const beginDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const zoneCount = useRuntimeState(
    ({ zones }) => zones.filter(({ ruleId }) => ruleId === rule.id).length,
  );
  const zoneText = zoneCount === 0 ? t('rules.noZones') : t('rules.zones', { count: zoneCount });
  const summary = formatPriceSummary(t, rule);

  function startDrag(): void {
    playTapHaptic();
    beginDrag();
  }

  return (
    <Card
      style={[
        styles.card,
        isDragging && { borderColor: colors.primary, boxShadow: FLOATING_SHADOW },
      ]}
    >
      <ListItem
        tile={index + 1}
        title={rule.name}
        badge={<Badge label={zoneText} color={zoneCount === 0 ? 'secondaryText' : 'primary'} />}
        subtitle={summary}
        trailing={null}
        aria-label={`${rule.name}, ${zoneText}, ${summary}`}
        accessibilityActions={[
          ...(index > 0 ? [{ name: 'moveUp', label: t('rules.moveUp') }] : []),
          ...(index < ruleCount - 1 ? [{ name: 'moveDown', label: t('rules.moveDown') }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={layoutStyles.fill}
        onPress={onPress}
        onLongPress={startDrag}
      />
      <IconButton
        // Screen readers use the row's move actions instead.
        aria-hidden
        icon="reorder-three"
        color="secondaryText"
        label={t('rules.reorder', { rule: rule.name })}
        onPressIn={startDrag}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginBottom: SPACING.gap,
    paddingVertical: 2,
    paddingRight: SPACING.tight,
  },
});
