import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/theme';

/** The app's icon at the size of a notification or a Shortcuts action. */
export function AppMark(): ReactElement {
  return (
    <LinearGradient aria-hidden colors={GRADIENTS.free} style={[layoutStyles.center, styles.mark]}>
      <Text variant="header" color="onGradient" allowFontScaling={false}>
        P
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ mark: { width: 36, height: 36, borderRadius: 9 } });
