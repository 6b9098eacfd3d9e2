import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/list-item';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import {
  ActionIllustration,
  ChoiceIllustration,
  NewAutomationIllustration,
} from './guide-illustrations';

const TRIGGERS = ['carPlay', 'bluetooth'] as const;
const ACTIONS = ['start', 'end'] as const;

interface Guide {
  trigger: (typeof TRIGGERS)[number];
  action: (typeof ACTIONS)[number];
}

interface GuideStep {
  title: string;
  hint: string;
  illustration: ReactNode;
}

function useGuideSteps({ trigger, action }: Guide): GuideStep[] {
  const { t } = useTranslation();
  const trustedName = useRuntimeState((state) => state.settings.whitelist[0]);
  const events = t(`automation.events.${trigger}`, { returnObjects: true });
  const runImmediately = t('automation.runImmediately');
  const actionTitle = t(`liveStatus.${action}`);
  const deviceName = action === 'start' ? (trustedName ?? t('automation.devicePlaceholder')) : null;
  return [
    {
      title: t('automation.createStep'),
      hint: t('automation.createStepHint'),
      illustration: <NewAutomationIllustration />,
    },
    {
      title: t('automation.triggerStep', {
        trigger: t(`automation.triggers.${trigger}`),
        event: events[action],
      }),
      hint: t(`automation.triggerStepHints.${trigger}`),
      illustration: (
        <ChoiceIllustration options={[events.end, events.start]} choice={events[action]} />
      ),
    },
    {
      title: t('automation.runStep'),
      hint: t('automation.runStepHint'),
      illustration: (
        <ChoiceIllustration
          options={[t('automation.runAfterConfirmation'), runImmediately]}
          choice={runImmediately}
        />
      ),
    },
    {
      title: t('automation.actionStep', { action: actionTitle }),
      hint: t(`automation.actionStepHints.${action}`),
      illustration: <ActionIllustration title={actionTitle} deviceName={deviceName} />,
    },
  ];
}

function GuideCard(props: Guide & { isExpanded: boolean; onPress(): void }): ReactElement {
  const { action, isExpanded, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = useGuideSteps(props);
  return (
    <Card style={[styles.card, isExpanded && { borderColor: colors.primary }]}>
      <ListItem
        tile={action === 'start' ? 'walk-outline' : 'car-outline'}
        title={t(`automation.guideTitles.${action}`)}
        subtitle={t('automation.stepCount', { steps: steps.length })}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        onPress={onPress}
      />
      {isExpanded &&
        steps.map(({ title, hint, illustration }, index) => (
          <Row key={title} gap={SPACING.gap} align="flex-start" style={styles.step}>
            <View style={[layoutStyles.center, styles.number, { backgroundColor: colors.primary }]}>
              <Text variant="label" color="onPrimary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Column gap={2} style={layoutStyles.fill}>
              <Text variant="strong">{title}</Text>
              <Text variant="secondary" color="secondaryText">
                {hint}
              </Text>
              {illustration}
            </Column>
          </Row>
        ))}
    </Card>
  );
}

export function SetupGuide(): ReactElement {
  const { t } = useTranslation();
  const [trigger, setTrigger] = useState<Guide['trigger']>('carPlay');
  const [expandedAction, setExpandedAction] = useState<Guide['action'] | null>(null);
  return (
    <>
      <SegmentedControl
        fill="surface"
        options={TRIGGERS.map((value) => ({ value, label: t(`automation.triggers.${value}`) }))}
        value={trigger}
        onChange={(value) => setTrigger(value)}
      />
      {ACTIONS.map((action) => (
        <GuideCard
          key={action}
          trigger={trigger}
          action={action}
          isExpanded={action === expandedAction}
          onPress={() => setExpandedAction(action === expandedAction ? null : action)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  step: { paddingBottom: SPACING.card },
  number: { width: 24, height: 24, borderRadius: RADII.pill },
});
