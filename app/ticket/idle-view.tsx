import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StorageNotice } from '@/components/storage-notice';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, GRADIENTS, RADII } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { matchRule } from '@/lib/domain/rule-matching';
import { getMaxOffsetMinutes } from '@/lib/domain/session';
import { formatWeekdayDate } from '@/lib/runtime/format-time';
import { isPermissionMissing, openSystemSettings } from '@/lib/runtime/permissions';
import { startSession } from '@/lib/runtime/session-commands';

import { OffsetPicker } from './offset-picker';
import { PositionPreview } from './position-preview';
import { RulePickerSheet } from './rule-picker-sheet';
import { RulePreview } from './rule-preview';
import { SwipeBar } from './swipe-bar';
import { useWatchedPosition } from './use-watched-position';

function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const permission = useRuntimeState((state) => state.locationPermission);
  if (!isPermissionMissing(permission)) return null;
  const textKey = permission === 'denied' ? 'idle.locationOff' : 'idle.approximate';
  return (
    <Banner
      icon="location"
      title={t(textKey)}
      message={t(`${textKey}Hint`)}
      action={{ label: t('common.openSettings'), onPress: () => openSystemSettings(runtime) }}
    />
  );
}

export function IdleView(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nowMs = useCurrentTime();
  const rules = useRuntimeState((state) => state.rules);
  const zones = useRuntimeState((state) => state.zones);
  const sessions = useRuntimeState((state) => state.sessions);
  const position = useWatchedPosition();
  const [selectedRuleId, setSelectedRuleId] = useState<string | null>(null);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const [isChoosingRule, setIsChoosingRule] = useState(false);

  const positionMatch = matchRule(rules, zones, position.fix);
  const match =
    selectedRuleId === null ? positionMatch : matchRule(rules, zones, position.fix, selectedRuleId);
  const isRuleChosen = match.rule.id === selectedRuleId;
  const offsetMinutes = Math.min(selectedOffset, getMaxOffsetMinutes(sessions, nowMs));
  const dateLabel = (
    <Text variant="secondary" color="secondaryText" align="right" style={layoutStyles.shrink}>
      {t('date.beijingTime', { date: formatWeekdayDate(t, nowMs, nowMs) })}
    </Text>
  );

  function selectRule(ruleId: string | null): void {
    setSelectedRuleId(ruleId);
    setIsChoosingRule(false);
  }

  return (
    <Screen title={t('appName')} action={dateLabel}>
      <ScreenScroll isAboveTabBar>
        <StorageNotice />
        <LocationBanner />
        <Card style={styles.card}>
          <PositionPreview position={position} zone={match.zone ?? positionMatch.zone} />
          <RulePreview
            match={match}
            isChosen={isRuleChosen}
            onChange={() => setIsChoosingRule(true)}
          />
        </Card>
        <OffsetPicker
          rule={match.rule}
          nowMs={nowMs}
          offsetMinutes={offsetMinutes}
          onChange={setSelectedOffset}
        />
      </ScreenScroll>
      <SwipeBar
        testID="start-bar"
        label={t('idle.slideToPark')}
        accessibilityHint={t('idle.slideHint')}
        successMessage={t('idle.started')}
        icon="car"
        gradient={GRADIENTS.free}
        fillColor={FIXED_COLORS.startBarFill}
        onComplete={() =>
          startSession(runtime, {
            source: 'app',
            offsetMinutes,
            position: position.fix,
            selectedRuleId,
          })
        }
      />
      {isChoosingRule && (
        <RulePickerSheet
          selectedRuleId={isRuleChosen ? selectedRuleId : null}
          onSelectAutomatic={() => selectRule(null)}
          onSelect={selectRule}
          onClose={() => setIsChoosingRule(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
});
