import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './layout';
import type { Option } from './segmented-control';
import { Text } from './text';

interface PickerWheelProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A wheel on iOS and a drop-down on Android. */
export function PickerWheel<Value extends number>({
  label,
  options,
  value,
  onChange,
}: PickerWheelProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
        style={[
          styles.text,
          styles.picker,
          { color: colors.text, backgroundColor: colors.background },
        ]}
        itemStyle={[styles.text, { color: colors.text }]}
        dropdownIconColor={colors.secondaryText}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

/** The live result of the value that a picker shows. */
export function PickerPreview({ title, hint }: { title: string; hint?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap={2} style={[styles.preview, { backgroundColor: colors.tintedSurface }]}>
      <Text variant="strong" color="primary" align="center" isTabular>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="secondary" color="secondaryText" align="center">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.input, borderWidth: 1, overflow: 'hidden' },
  picker: { minHeight: MIN_TOUCH_SIZE + SPACING.small, borderWidth: 0, textAlign: 'center' },
  text: { fontFamily: FONT_FAMILIES['500'], fontSize: TEXT_STYLES.header.fontSize },
  preview: { borderRadius: RADII.input, padding: SPACING.gap },
});
