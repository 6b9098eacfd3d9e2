import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListItem } from '@/components/ui/list-item';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatCoordinates } from '@/lib/domain/coordinates';

import type { RuleDraft } from './rule-draft';

interface ZoneListProps {
  draft: RuleDraft;
  /** A null `zoneId` asks for a new zone. */
  onOpen(zoneId: string | null): void;
}

export function ZoneList({ draft, onOpen }: ZoneListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {draft.zones.length === 0 && (
        <Text variant="secondary" color="secondaryText" style={styles.hint}>
          {t(draft.isDefault ? 'ruleEditor.defaultHint' : 'ruleEditor.noZonesHint')}
        </Text>
      )}
      {draft.zones.map((zone) => (
        <ListItem
          key={zone.id}
          tile="location-outline"
          title={zone.name}
          subtitle={`${t('zoneEditor.meters', { meters: zone.radiusM })} · ${formatCoordinates(zone)}`}
          onPress={() => onOpen(zone.id)}
        />
      ))}
      {!draft.isDefault && (
        <View style={styles.addRow}>
          <AddButton label={t('ruleEditor.addZone')} onPress={() => onOpen(null)} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.gap },
  addRow: { paddingVertical: SPACING.tight },
});
