import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { StorageNotice } from '@/components/storage-notice';
import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/list-item';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { getDefaultRule, listRulesByPriority } from '@/lib/domain/rule-matching';
import type { Rule } from '@/lib/domain/types';
import { formatPriceSummary, getRuleName } from '@/lib/runtime/format-rule';
import { reorderRules } from '@/lib/runtime/rule-commands';

import { RuleRow } from './rule-row';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const rules = useRuntimeState((state) => state.rules);
  const { errorMessage, trackCommand } = useCommand();
  // The list needs the dropped order at once. It returns to the stored order if the write fails.
  const [droppedRules, setDroppedRules] = useState<Rule[] | null>(null);

  const orderedRules = droppedRules ?? listRulesByPriority(rules);
  const defaultRule = getDefaultRule(rules);
  const openEditor = (ruleId: string | null): void => navigation.navigate('ruleEditor', { ruleId });

  async function moveRule(fromIndex: number, toIndex: number): Promise<void> {
    const movedRules = reorderItems(orderedRules, fromIndex, toIndex);
    setDroppedRules(movedRules);
    await trackCommand(
      reorderRules(
        runtime,
        movedRules.map(({ id }) => id),
      ),
    );
    setDroppedRules(null);
  }

  const addButton = (
    <Button shape="pill" icon="add" label={t('rules.add')} onPress={() => openEditor(null)} />
  );
  return (
    <Screen title={t('tabs.rules')} action={addButton}>
      <ReorderableList
        // The list keeps stale row positions after an insertion, so it remounts on one.
        key={orderedRules.length}
        data={orderedRules}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => moveRule(from, to)}
        renderItem={({ item, index }) => (
          <RuleRow
            rule={item}
            index={index}
            ruleCount={orderedRules.length}
            onPress={() => openEditor(item.id)}
            onMove={(toIndex) => moveRule(index, toIndex)}
          />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <StorageNotice />
            <ErrorMessage message={errorMessage} />
            {orderedRules.length > 0 ? (
              <Text variant="secondary" color="secondaryText">
                {t('rules.priorityHint')}
              </Text>
            ) : (
              <EmptyState title={t('rules.empty')} message={t('rules.emptyHint')} />
            )}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            <SectionLabel title={t('rules.everywhereElse')} />
            <ListCard>
              <ListItem
                tile="globe-outline"
                title={getRuleName(t, defaultRule)}
                subtitle={formatPriceSummary(t, defaultRule)}
                onPress={() => openEditor(defaultRule.id)}
              />
            </ListCard>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  header: { paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.small },
});
