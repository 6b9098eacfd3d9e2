import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  action?: ReactNode;
}

export function DetailRow({ icon, label, value, action }: DetailRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Row accessible gap={10} style={styles.content}>
        <Icon name={icon} size={18} color="secondaryText" />
        <Text variant="secondary" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        <Text variant="value" style={layoutStyles.fill}>
          {value}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  content: { flex: 1, paddingVertical: SPACING.tight },
  label: { minWidth: 60 },
});
