import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export const PANEL_COLORS = {
  background: '#101820',
  control: '#24323F',
  selected: '#7BC091',
  text: '#EEF2F0',
  secondaryText: '#9AADAA',
};

export function PanelText({
  children,
  isDim,
}: {
  children: string;
  isDim?: boolean;
}): ReactElement {
  return <Text style={[styles.text, isDim && styles.dimText]}>{children}</Text>;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={[styles.button, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

export function PanelGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <PanelText isDim>{title}</PanelText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { color: PANEL_COLORS.text, fontSize: 12 },
  dimText: { color: PANEL_COLORS.secondaryText },
  selectedText: { color: PANEL_COLORS.background },
  button: {
    backgroundColor: PANEL_COLORS.control,
    borderRadius: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  selected: { backgroundColor: PANEL_COLORS.selected },
  group: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
