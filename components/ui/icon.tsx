import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** A tinted square that holds an icon or a number. */
export function IconTile({ content }: { content: IconName | number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tintedSurface }]}>
      {typeof content === 'number' ? (
        <Text variant="header" color="primary">
          {content}
        </Text>
      ) : (
        <Icon name={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
