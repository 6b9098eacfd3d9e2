import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const BUTTON_TONES = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  tinted: { fill: 'tintedSurface', border: 'tintedSurface', content: 'primary' },
  danger: { fill: 'error', border: 'error', content: 'onError' },
  dangerOutline: { fill: 'transparent', border: 'error', content: 'error' },
  warning: { fill: 'transparent', border: 'warning', content: 'warning' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof BUTTON_TONES;
  /** `pill` and `chip` are drawn smaller than their 44-point target. */
  shape?: 'block' | 'pill' | 'chip';
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  shape = 'block',
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = BUTTON_TONES[tone];
  const isChip = shape === 'chip';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[isChip && layoutStyles.shrink, style]}
      {...props}
    >
      <Row
        gap={6}
        style={[
          styles.face,
          styles[shape],
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
        {icon && !isBusy && <Icon name={icon} size={isChip ? 14 : 18} color={content} />}
        <Text
          variant={isChip ? 'label' : 'strong'}
          color={content}
          align="center"
          numberOfLines={isChip ? 1 : 2}
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[layoutStyles.center, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** A row that adds an item to the list above it. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row>
        <Icon name="add-circle" size={22} />
        <Text variant="strong" color="primary">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'center', borderWidth: 1, paddingVertical: SPACING.tight },
  block: { flexGrow: 1, minHeight: 48, borderRadius: RADII.button, paddingHorizontal: 10 },
  pill: { minHeight: 38, borderRadius: RADII.pill, paddingHorizontal: SPACING.gutter },
  chip: { minHeight: 30, borderRadius: RADII.pill, paddingHorizontal: 10 },
});
