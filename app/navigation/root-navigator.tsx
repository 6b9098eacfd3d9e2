import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { HistoryScreen } from '../history/history-screen';
import { SessionDetailScreen } from '../history/session-detail-screen';
import { RuleEditorNavigator } from '../rules/rule-editor-navigator';
import { RulesScreen } from '../rules/rules-screen';
import { AboutScreen } from '../settings/about-screen';
import { AutomationScreen } from '../settings/automation-screen';
import { RemindersScreen } from '../settings/reminders-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { TicketScreen } from '../ticket/ticket-screen';
import type { RootRoutes, TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<RootRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="ticket" component={TicketScreen} />
      <Tabs.Screen name="history" component={HistoryScreen} />
      <Tabs.Screen name="rules" component={RulesScreen} />
      <Tabs.Screen name="settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const { store } = useRuntime();
  const navigationRef = useNavigationContainerRef<RootRoutes>();

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.ticketRequestCount === previous.ticketRequestCount) return;
        navigationRef.navigate('tabs', { screen: 'ticket' }, { pop: true });
      }),
    [store, navigationRef],
  );

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="tabs" component={TabNavigator} />
          <Stack.Screen name="sessionDetail" component={SessionDetailScreen} />
          {/* A native modal would cover the sheets, so the editor only animates like one. */}
          <Stack.Screen
            name="ruleEditor"
            component={RuleEditorNavigator}
            options={{
              animation: 'slide_from_bottom',
              animationDuration: 280,
              gestureEnabled: false,
            }}
          />
          <Stack.Screen name="reminders" component={RemindersScreen} />
          <Stack.Screen name="automation" component={AutomationScreen} />
          <Stack.Screen name="about" component={AboutScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
