import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppMark } from './app-mark';

// Simplified drawings of the Shortcuts app. Each step's text says the same, so they are decorative.

function Frame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.tintedSurface }]}>
      <ListCard>{children}</ListCard>
    </View>
  );
}

export function NewAutomationIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <Row style={styles.row}>
        <Text variant="figure" style={layoutStyles.fill}>
          {t('automation.title')}
        </Text>
        <Icon name="add-circle" size={28} />
      </Row>
      <Row style={[styles.row, styles.tabs]}>
        <Icon name="layers-outline" size={18} color="secondaryText" />
        <Icon name="checkmark-circle" size={20} />
        <Icon name="albums-outline" size={18} color="secondaryText" />
      </Row>
    </Frame>
  );
}

export function ChoiceIllustration(props: { options: string[]; choice: string }): ReactElement {
  return (
    <Frame>
      {props.options.map((option) => (
        <Row key={option} style={styles.row}>
          <Text variant={option === props.choice ? 'label' : 'secondary'} style={layoutStyles.fill}>
            {option}
          </Text>
          {option === props.choice && <Icon name="checkmark" size={18} />}
        </Row>
      ))}
    </Frame>
  );
}

/** `deviceName` is null for an action that has no such parameter. */
export function ActionIllustration(props: {
  title: string;
  deviceName: string | null;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <Row gap={10} style={styles.row}>
        <AppMark />
        <Text variant="strong" style={layoutStyles.fill}>
          {props.title}
        </Text>
      </Row>
      {props.deviceName !== null && (
        <Row style={[styles.row, layoutStyles.spread, layoutStyles.wrap]}>
          <Text variant="secondary">{t('automation.deviceName')}</Text>
          <Badge icon="car" label={props.deviceName} />
        </Row>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card + 4, padding: SPACING.small, marginTop: 6 },
  row: { paddingVertical: SPACING.small },
  tabs: { justifyContent: 'space-around' },
});
