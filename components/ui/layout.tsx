import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
}

export function Row({
  gap = SPACING.small,
  align = 'center',
  style,
  ...props
}: StackProps): ReactElement {
  return <View style={[{ flexDirection: 'row', alignItems: align, gap }, style]} {...props} />;
}

export function Column({ gap = SPACING.gap, align, style, ...props }: StackProps): ReactElement {
  return <View style={[{ alignItems: align, gap }, style]} {...props} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
