import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FIXED_COLORS, RADII, SPRING_CONFIG } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { playTapHaptic } from './haptics';
import { ListItem, type ListItemProps } from './list-item';

const KNOB_SIZE = 27;
const KNOB_TRAVEL = 20;

interface SwitchItemProps extends ListItemProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is a switch as a whole, so that its target is the full width. */
export function SwitchItem({ isOn, onChange, ...props }: SwitchItemProps): ReactElement {
  const { colors } = useTheme();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? KNOB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  const backgroundColor = isOn ? colors.primary : colors.controlTrack;
  return (
    <ListItem
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playTapHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor }]}>
          <Animated.View style={[styles.knob, knobStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: KNOB_SIZE + KNOB_TRAVEL + 4, padding: 2, borderRadius: RADII.pill },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.knob,
  },
});
