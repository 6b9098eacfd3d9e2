import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FIXED_COLORS, type Gradient, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.card, colorStyle, style]} {...props} />;
}

export function MessageCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="secondary" color="secondaryText">
        {message}
      </Text>
    </Card>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The diagonal gradient behind a key figure. */
export function GradientPanel({
  gradient,
  style,
  children,
  ...props
}: ViewProps & { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, style]}
      {...props}
    >
      <View style={[styles.shape, styles.upperShape]} />
      <View style={[styles.shape, styles.lowerShape]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.card, gap: SPACING.gap },
  list: { paddingVertical: 2, gap: 0 },
  divider: { height: 1 },
  panel: { padding: 20, overflow: 'hidden' },
  shape: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.gradientShape,
  },
  upperShape: { width: 190, height: 190, top: -70, right: -60 },
  lowerShape: { width: 120, height: 120, top: 86, right: -52 },
});
