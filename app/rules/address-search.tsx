import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { BareInput } from '@/components/ui/text-field';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { parseCoordinates } from '@/lib/domain/coordinates';
import type { Coordinates } from '@/lib/domain/types';
import { searchAddress } from '@/lib/runtime/positioning';

type SearchStatus = 'searching' | 'noResult' | 'offline';

/** Searches on submit, because the geocoder rate-limits. Typed coordinates need no connection. */
export function AddressSearch({ onFound }: { onFound(point: Coordinates): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<SearchStatus | null>(null);
  const searchCountRef = useRef(0);

  async function submitQuery(): Promise<void> {
    if (query.trim() === '') return;
    searchCountRef.current += 1;
    const searchNumber = searchCountRef.current;
    setStatus('searching');
    const typedPoint = parseCoordinates(query);
    const matches = typedPoint ? [typedPoint] : await searchAddress(runtime, query.trim());
    if (searchNumber !== searchCountRef.current) return;

    if (matches === null) return setStatus('offline');
    setStatus(matches[0] ? null : 'noResult');
    if (matches[0]) onFound(matches[0]);
  }

  return (
    <Column gap={0} style={[styles.card, { backgroundColor: colors.surface }]}>
      <Row>
        {status === 'searching' ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="search" color="secondaryText" />
        )}
        <BareInput
          aria-label={t('zoneEditor.search')}
          placeholder={t('zoneEditor.search')}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
      </Row>
      {status && (
        <Text
          role="alert"
          variant="secondary"
          color={status === 'searching' ? 'secondaryText' : 'warning'}
          style={styles.status}
        >
          {t(`zoneEditor.${status}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.button, paddingHorizontal: SPACING.card, boxShadow: FLOATING_SHADOW },
  status: { paddingBottom: SPACING.gap },
});
