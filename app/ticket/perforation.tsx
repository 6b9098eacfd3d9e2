import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const NOTCH_SIZE = 24;
const DASH_COUNT = 26;

/** The notches and the tear line between the two parts of the ticket. It takes no height. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <View style={styles.line}>
      <View style={notchStyle} />
      {Array.from({ length: DASH_COUNT }, (_, index) => (
        <View key={index} style={[styles.dash, { backgroundColor: colors.surface }]} />
      ))}
      <View style={notchStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 1,
    height: NOTCH_SIZE,
    margin: -NOTCH_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: RADII.pill },
  dash: { width: 6, height: 4, borderRadius: 2 },
});
