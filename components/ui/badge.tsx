import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  fill?: ColorName;
}

/** A short status label. It is not a control. */
export function Badge({
  label,
  icon,
  color = 'primary',
  fill = 'tintedSurface',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={5} style={[styles.badge, icon && styles.tall, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant={icon ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, paddingHorizontal: 9, paddingVertical: 3, maxWidth: '100%' },
  tall: { paddingHorizontal: 10, paddingVertical: 4 },
});
