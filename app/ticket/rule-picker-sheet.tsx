import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { RadioItem } from '@/components/ui/list-item';
import { Sheet } from '@/components/ui/sheet';
import { useRuntimeState } from '@/hooks/use-runtime';
import { getDefaultRule, listRulesByPriority } from '@/lib/domain/rule-matching';
import { formatPriceSummary, getRuleName } from '@/lib/runtime/format-rule';

interface RulePickerSheetProps {
  selectedRuleId: string | null;
  errorMessage?: string | null;
  /** Adds the option to let the location decide. */
  onSelectAutomatic?: () => void;
  onSelect(ruleId: string): void;
  onClose(): void;
}

export function RulePickerSheet(props: RulePickerSheetProps): ReactElement {
  const { selectedRuleId, errorMessage = null, onSelectAutomatic, onSelect, onClose } = props;
  const { t } = useTranslation();
  const rules = useRuntimeState((state) => state.rules);
  return (
    <Sheet header={t('ticket.chooseRule')} onClose={onClose}>
      <ErrorMessage message={errorMessage} />
      <ListCard>
        {onSelectAutomatic && (
          <RadioItem
            tile="navigate-outline"
            title={t('ticket.automaticRule')}
            subtitle={t('ticket.automaticRuleHint')}
            isChecked={selectedRuleId === null}
            onPress={onSelectAutomatic}
          />
        )}
        {[...listRulesByPriority(rules), getDefaultRule(rules)].map((rule) => (
          <RadioItem
            key={rule.id}
            tile={rule.isDefault ? 'globe-outline' : 'pricetag-outline'}
            title={getRuleName(t, rule)}
            subtitle={formatPriceSummary(t, rule)}
            isChecked={rule.id === selectedRuleId}
            onPress={() => onSelect(rule.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
