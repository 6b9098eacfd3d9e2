import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Row } from './layout';
import { Text } from './text';

export function SectionLabel({ title, value }: { title: string; value?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <View style={[styles.marker, { backgroundColor: colors.accent }]} />
      <Text role="heading" variant="section" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {value !== undefined && (
        <Text variant="label" color="secondaryText" isTabular>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.tight },
  marker: { width: 3, height: 14, borderRadius: 2 },
  title: { flex: 1, textTransform: 'uppercase' },
});
