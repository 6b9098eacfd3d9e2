import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playTapHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntimeState } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { isPermissionMissing } from '@/lib/runtime/permissions';

import type { TabRoutes } from './routes';

const TAB_ICONS = {
  ticket: 'ticket',
  history: 'time',
  rules: 'pricetags',
  settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasMissingPermission = useRuntimeState(({ locationPermission, notificationPermission }) =>
    [locationPermission, notificationPermission].some(isPermissionMissing),
  );
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, SPACING.tight),
  };
  return (
    <Row role="tablist" gap={0} style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const hasDot = name === 'settings' && hasMissingPermission;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(hasDot ? 'settings.tabNeedsPermission' : `tabs.${name}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              playTapHaptic();
              navigation.navigate(name);
            }}
          >
            <View>
              <Icon
                name={`${TAB_ICONS[name]}${isSelected ? '' : '-outline'}`}
                size={24}
                color={color}
              />
              {hasDot && <View style={[styles.dot, { backgroundColor: colors.error }]} />}
            </View>
            <Text variant="caption" color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: 6 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  dot: { position: 'absolute', top: -1, right: -5, width: 9, height: 9, borderRadius: RADII.pill },
});
