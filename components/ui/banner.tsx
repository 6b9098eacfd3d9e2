import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './text';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'warning' | 'tip';
  action?: { label: string; onPress(): void };
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isWarning = tone === 'warning';
  const color = isWarning ? 'warning' : 'primary';
  const backgroundColor = isWarning ? colors.warningSurface : colors.tintedSurface;
  return (
    <Row
      gap={10}
      align="flex-start"
      style={[styles.banner, action && styles.withAction, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <Column gap={2} align="flex-start" style={layoutStyles.fill}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
        {action && <Button shape="chip" tone={isWarning ? 'warning' : 'primary'} {...action} />}
      </Column>
    </Row>
  );
}

/** The reason why a command failed, also announced to screen readers. Null renders nothing. */
export function ErrorMessage({ message }: { message: string | null }): ReactElement | null {
  const { colors } = useTheme();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row accessible role="alert" style={[styles.error, { backgroundColor: colors.errorSurface }]}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="label" color="error" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, padding: SPACING.gap },
  withAction: { paddingBottom: SPACING.tight },
  error: { borderRadius: RADII.input, paddingHorizontal: SPACING.gap, paddingVertical: 10 },
});
