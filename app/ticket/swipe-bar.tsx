import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ErrorMessage } from '@/components/ui/banner';
import { playResultHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, FLOATING_SHADOW, type Gradient, RADII, SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import type { CommandResult } from '@/lib/runtime/state-change';

import { COMPLETION_THRESHOLD, useSwipeGesture } from './use-swipe-gesture';

const BAR_HEIGHT = 68;
const THUMB_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface SwipeBarProps {
  testID: string;
  label: string;
  accessibilityHint: string;
  /** Announced to screen readers when `onComplete` succeeds. */
  successMessage: string;
  icon: IconName;
  gradient: Gradient;
  /** The color of the track behind the thumb. */
  fillColor: string;
  /** On success the bar stays locked, and the caller replaces it. */
  onComplete(): Promise<CommandResult>;
}

export function SwipeBar(props: SwipeBarProps): ReactElement {
  const { testID, label, successMessage, icon, gradient, onComplete } = props;
  const { isPending, errorMessage, trackCommand } = useCommand();

  async function runCommand(): Promise<boolean> {
    const command = onComplete();
    await trackCommand(command, () => AccessibilityInfo.announceForAccessibility(successMessage));
    const { isSuccess } = await command;
    playResultHaptic(isSuccess);
    return isSuccess;
  }

  const { gesture, progress, travel, completeSwipe } = useSwipeGesture(testID, runCommand);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travel.get() }],
  }));
  // A full-width fill slides in from the left, so that the drag changes no layout.
  const fillStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 10),
    transform: [{ translateX: (progress.get() - 1) * travel.get() }],
  }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - progress.get() * 1.8) }));
  const checkStyle = useAnimatedStyle(() => ({
    opacity: progress.get() >= COMPLETION_THRESHOLD ? 1 : 0,
  }));

  return (
    <Column gap={SPACING.small} style={styles.container}>
      <ErrorMessage message={errorMessage} />
      <View
        accessible
        testID={testID}
        role="button"
        aria-label={label}
        aria-busy={isPending}
        accessibilityHint={props.accessibilityHint}
        // TalkBack's double tap sends the `activate` action; VoiceOver's sends an accessibility tap.
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => completeSwipe()}
        onAccessibilityTap={() => completeSwipe()}
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - BAR_HEIGHT)}
        style={styles.track}
      >
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.fill,
            { backgroundColor: props.fillColor },
            fillStyle,
          ]}
        />
        <Animated.View style={[StyleSheet.absoluteFill, layoutStyles.center, labelStyle]}>
          <Text variant="header" color="onGradient">
            {label}
          </Text>
          <Row gap={0} style={styles.chevrons}>
            {[0.35, 0.6, 0.85].map((opacity) => (
              <View key={opacity} style={[styles.chevron, { opacity }]}>
                <Icon name="chevron-forward" size={16} color="onGradient" />
              </View>
            ))}
          </Row>
        </Animated.View>
        <GestureDetector gesture={gesture}>
          <Animated.View
            testID={`${testID}-thumb`}
            style={[layoutStyles.center, styles.grip, thumbStyle]}
          >
            <View style={[layoutStyles.center, styles.thumb]}>
              <Icon name={icon} size={24} color="onKnob" />
              <Animated.View style={[layoutStyles.center, styles.overlay, checkStyle]}>
                {isPending ? (
                  <ActivityIndicator color={FIXED_COLORS.onKnob} />
                ) : (
                  <Icon name="checkmark" size={30} color="onKnob" />
                )}
              </Animated.View>
            </View>
          </Animated.View>
        </GestureDetector>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap, paddingTop: 6 },
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill },
  chevrons: { position: 'absolute', right: SPACING.section },
  chevron: { marginLeft: -7 },
  grip: { width: BAR_HEIGHT, height: BAR_HEIGHT },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.knob,
    boxShadow: FLOATING_SHADOW,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.knob,
  },
});
