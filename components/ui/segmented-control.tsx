import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { playTapHaptic } from './haptics';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  fill?: ColorName;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  fill = 'background',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      gap={0}
      align="stretch"
      style={[styles.group, { backgroundColor: colors[fill], borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            style={styles.segment}
            onPress={() => {
              playTapHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.face, isChecked && { backgroundColor: colors.primary }]}>
              <Text variant="label" color={isChecked ? 'onPrimary' : 'text'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.input, borderWidth: 1 },
  segment: { flex: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.input - 3,
    padding: SPACING.tight,
  },
});
