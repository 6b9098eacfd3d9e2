import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Column, layoutStyles, Row } from './layout';
import { getFontStyle, Text } from './text';
import { Touchable } from './touchable';

interface FieldProps {
  label: string;
  errorMessage?: string | null;
  errorColor?: ColorName;
  children: ReactNode;
}

/** A label above a control, and the control's error below it. */
export function Field({
  label,
  errorMessage,
  errorColor = 'error',
  children,
}: FieldProps): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {!!errorMessage && (
        <Text role="alert" variant="secondary" color={errorColor}>
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

export interface BareInputProps extends TextInputProps {
  value: string;
  /** A sheet needs its own input component to stay above the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
}

/** A text input in the app's type style, without a frame. */
export function BareInput({ InputComponent = TextInput, ...props }: BareInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { weight, maxScale } = TEXT_STYLES.value;
  const { i18n } = useTranslation();
  // The font follows the language, not `value`: restyling an input can interrupt pinyin composition.
  const fontStyle = getFontStyle(weight, i18n.language === 'zh-Hans');
  return (
    <InputComponent
      placeholderTextColor={colors.secondaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxScale}
      autoCorrect={false}
      returnKeyType="done"
      style={[styles.input, fontStyle, { color: colors.text }]}
      {...props}
    />
  );
}

export interface TextFieldProps extends BareInputProps, Pick<FieldProps, 'label' | 'errorMessage'> {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  errorMessage,
  prefix,
  suffix,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.primary : colors.border;
  // An empty `value` shows `errorMessage` in the secondary color, because nothing was typed yet.
  const isRejected = !!errorMessage && props.value !== '';
  const borderColor = isRejected ? colors.error : restingBorder;
  return (
    <Field
      label={label}
      errorMessage={errorMessage}
      errorColor={isRejected ? 'error' : 'secondaryText'}
    >
      <Row gap={5} style={[styles.frame, { backgroundColor: colors.background, borderColor }]}>
        {prefix !== undefined && <Text color="secondaryText">{prefix}</Text>}
        <BareInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
        {suffix !== undefined && (
          <Text variant="secondary" color="secondaryText">
            {suffix}
          </Text>
        )}
      </Row>
    </Field>
  );
}

interface SelectFieldProps {
  label: string;
  value: string;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({ label, value, onPress }: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Field label={label}>
      <Touchable aria-label={`${label}, ${value}`} onPress={onPress}>
        <Row style={[styles.frame, colorStyle]}>
          <Text variant="value" style={layoutStyles.fill}>
            {value}
          </Text>
          <Icon name="chevron-expand" size={16} color="secondaryText" />
        </Row>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE + 2,
    borderRadius: RADII.input,
    borderWidth: 1,
    paddingHorizontal: SPACING.gap,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TEXT_STYLES.value.fontSize,
  },
});
