import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { STUB_ARTWORK } from '@/constants/stub-artwork';
import { LIGHT_COLORS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './layout';
import { Text } from './text';

export function StubIllustration({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { viewBox, rotation, headPath, footPath, letterPath, linesPath, lineWidth } = STUB_ARTWORK;
  const discStyle = { padding: size * 0.06, backgroundColor: colors.tintedSurface };
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      <Svg width={size * 0.88} height={size * 0.88} viewBox={viewBox}>
        <G transform={rotation}>
          <Path d={headPath} fill={LIGHT_COLORS.primary} />
          <Path d={footPath} fill={colors.stubPaper} />
          <Path d={letterPath} fill={colors.stubPaper} fillRule="evenodd" />
          <Path
            d={linesPath}
            stroke={colors.stubLine}
            strokeWidth={lineWidth}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={SPACING.gutter} style={styles.container}>
      <StubIllustration size={150} />
      <Column gap={6}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill },
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.section },
});
