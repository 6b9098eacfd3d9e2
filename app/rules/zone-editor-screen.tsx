import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Column, layoutStyles } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { validateName } from '@/lib/domain/text';
import type { Zone } from '@/lib/domain/types';

import { AddressSearch } from './address-search';
import { DeleteButton } from './delete-button';
import { DiscardGuard } from './discard-guard';
import { LocateButton } from './locate-button';
import { RadiusSlider } from './radius-slider';
import type { EditorScreenProps, RuleDraft } from './rule-draft';
import { useEditorExit } from './use-editor-exit';
import { useZoneGeometry } from './use-zone-geometry';
import { ZoneCenterText } from './zone-center-text';
import { ZoneMap } from './zone-map';

/** Returns every zone that is in effect besides `zoneId`, taking this rule's from its draft. */
function useOtherZones(draft: RuleDraft, zoneId: string | null): Zone[] {
  const rules = useRuntimeState((state) => state.rules);
  const zones = useRuntimeState((state) => state.zones);
  const otherRuleIds = new Set(rules.map(({ id }) => id).filter((id) => id !== draft.id));
  return [
    ...zones.filter(({ ruleId }) => otherRuleIds.has(ruleId)),
    ...draft.zones.filter(({ id }) => id !== zoneId),
  ];
}

export function ZoneEditorScreen(props: EditorScreenProps<'zone'>): ReactElement {
  const { navigation, route, draft, onChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { system } = useRuntime().services;
  const { isExiting, exitEditor } = useEditorExit();
  const [zone] = useState(draft.zones.find(({ id }) => id === route.params.zoneId));
  // Most rules have one zone, and it has the rule's name.
  const [initialName] = useState(zone?.name ?? (draft.zones.length === 0 ? draft.name.trim() : ''));
  const [nameText, setNameText] = useState(initialName);
  const geometry = useZoneGeometry(zone);
  const otherZones = useOtherZones(draft, route.params.zoneId);
  const { center, radiusM } = geometry;
  const name = validateName(nameText);

  function exitWithZones(zones: Zone[]): void {
    onChange({ zones });
    exitEditor();
  }

  function submitZone(): void {
    if (!name.isSuccess || !center || isExiting) return;
    const { lat, lng } = center;
    const id = zone?.id ?? system.createId();
    const savedZone = { id, ruleId: draft.id, name: name.value, lat, lng, radiusM };
    exitWithZones(
      zone
        ? draft.zones.map((other) => (other.id === id ? savedZone : other))
        : [...draft.zones, savedZone],
    );
  }

  return (
    <Screen
      title={t(zone ? 'zoneEditor.editTitle' : 'zoneEditor.newTitle')}
      onBack={navigation.goBack}
      action={
        <Button
          shape="pill"
          label={t('common.save')}
          disabled={!name.isSuccess || !center}
          onPress={submitZone}
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <View style={styles.mapArea}>
          <ZoneMap geometry={geometry} otherZones={otherZones} />
          <AddressSearch onFound={geometry.focusCenter} />
          <Column gap={SPACING.tight} style={styles.mapControls}>
            <LocateButton onFound={geometry.focusCenter} />
          </Column>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor: colors.surface }]}
          contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          <TextField
            label={t('zoneEditor.name')}
            placeholder={t('zoneEditor.namePlaceholder')}
            value={nameText}
            errorMessage={name.isSuccess ? null : t(`errors.${name.code}`)}
            onChangeText={setNameText}
          />
          <ZoneCenterText center={center} />
          <RadiusSlider
            radiusM={radiusM}
            onChange={geometry.setRadius}
            onRelease={geometry.fitCamera}
          />
          {zone && (
            <DeleteButton
              label={t('zoneEditor.deleteZone')}
              name={zone.name}
              message={t('zoneEditor.deleteMessage')}
              onConfirm={() => exitWithZones(draft.zones.filter(({ id }) => id !== zone.id))}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
      <DiscardGuard hasChanges={(geometry.hasChanges || nameText !== initialName) && !isExiting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapArea: {
    flexGrow: 1,
    minHeight: 170,
    justifyContent: 'space-between',
    padding: SPACING.gap,
    paddingBottom: RADII.sheet + SPACING.small,
  },
  mapControls: { pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  form: { gap: 10, padding: SPACING.gutter },
});
