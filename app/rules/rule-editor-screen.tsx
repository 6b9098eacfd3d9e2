import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorMessage } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { useRuntime } from '@/hooks/use-runtime';
import { DEFAULT_RULE_NAME } from '@/lib/domain/defaults';
import { type PricingForm, validatePricingForm } from '@/lib/domain/pricing-form';
import { validateName } from '@/lib/domain/text';
import { deleteRule, saveRule } from '@/lib/runtime/rule-commands';

import { DeleteButton } from './delete-button';
import { FeeChart } from './fee-chart';
import { PriceFields } from './price-fields';
import type { EditorScreenProps } from './rule-draft';
import { TimingFields } from './timing-fields';
import { ZoneList } from './zone-list';

export function RuleEditorScreen(
  props: EditorScreenProps<'rule'> & { onDone(): void },
): ReactElement {
  const { navigation, draft, onChange, onDone } = props;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();

  const name = validateName(draft.name);
  const { pricing, errors } = validatePricingForm(draft.pricing);
  const fieldProps = {
    form: draft.pricing,
    errors,
    onChange: (changes: Partial<PricingForm>) =>
      onChange({ pricing: { ...draft.pricing, ...changes } }),
  };

  function submitRule(): void {
    if (!name.isSuccess || !pricing) return;
    Keyboard.dismiss();
    // The untouched name of the default rule is stored untranslated, so it follows the language.
    const hasDefaultName = draft.isDefault && name.value === t('common.defaultRule');
    const storedName = hasDefaultName ? DEFAULT_RULE_NAME : name.value;
    const input = { id: draft.id, name: storedName, pricing, zones: draft.zones };
    void trackCommand(saveRule(runtime, input), onDone);
  }

  return (
    <Screen
      isModal
      title={t(draft.isNew ? 'ruleEditor.newTitle' : 'ruleEditor.editTitle')}
      onBack={navigation.goBack}
      action={
        <Button
          shape="pill"
          label={t('common.save')}
          disabled={!name.isSuccess || !pricing}
          onPress={submitRule}
        />
      }
    >
      {errorMessage && (
        <View style={styles.error}>
          <ErrorMessage message={errorMessage} />
        </View>
      )}
      <ScreenScroll>
        <Card>
          <TextField
            label={t('ruleEditor.name')}
            placeholder={t('ruleEditor.namePlaceholder')}
            value={draft.name}
            errorMessage={name.isSuccess ? null : t(`errors.${name.code}`)}
            onChangeText={(text) => onChange({ name: text })}
          />
          <TimingFields {...fieldProps} />
        </Card>
        <SectionLabel title={t('ruleEditor.price')} />
        <PriceFields {...fieldProps} />
        <SectionLabel title={t('ruleEditor.chart')} />
        <FeeChart pricing={pricing} />
        <SectionLabel title={t('ruleEditor.zones')} />
        <ZoneList draft={draft} onOpen={(zoneId) => navigation.navigate('zone', { zoneId })} />
        {!draft.isNew && !draft.isDefault && (
          <DeleteButton
            label={t('ruleEditor.deleteRule')}
            name={draft.name}
            message={t('ruleEditor.deleteMessage')}
            onConfirm={() => trackCommand(deleteRule(runtime, draft.id), onDone)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
