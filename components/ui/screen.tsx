import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './button';
import { layoutStyles, Row } from './layout';
import { Text } from './text';

interface ScreenProps {
  title: string;
  /** Shown at the right of the title. */
  action?: ReactNode;
  /** Adds a back button. A tab screen has none. */
  onBack?: () => void;
  /** Draws the back button as a close button. */
  isModal?: boolean;
  children: ReactNode;
}

export function Screen({ title, action, onBack, isModal, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={[styles.shape, { backgroundColor: colors.backdropShape }]} />
      <Row gap={SPACING.tight} style={styles.header}>
        {onBack && (
          <IconButton
            icon={isModal ? 'close' : 'arrow-back'}
            label={t(isModal ? 'common.close' : 'common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <Text role="heading" variant={onBack ? 'header' : 'title'} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

interface ScreenScrollProps extends ScrollViewProps {
  /** Set when a tab bar below the content already clears the home indicator. */
  isAboveTabBar?: boolean;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenScroll({ isAboveTabBar, ...props }: ScreenScrollProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar ? SPACING.gap : SPACING.section + insets.bottom;
  return (
    // iOS insets the scroll view itself. An edge-to-edge Android window is not resized.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layoutStyles.fill}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  shape: {
    position: 'absolute',
    top: -150,
    left: -100,
    width: 320,
    height: 320,
    borderRadius: RADII.pill,
  },
  header: { minHeight: 54, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.tight },
  backButton: { marginLeft: -10 },
  title: { flexGrow: 1, paddingRight: SPACING.small },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
