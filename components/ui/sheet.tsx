import {
  BottomSheetBackdrop,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, SPRING_CONFIG } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ErrorMessage } from './banner';
import { Button, IconButton } from './button';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './text';

/** The library can fail to open with animations disabled, so Reduce Motion uses a one-frame one. */
const REDUCED_MOTION_CONFIG = { duration: 16 };

/** The default background is an accessibility element with an English label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.corners, styles.inert, { backgroundColor: colors.surface }]} />
  );
}

/** Keeps VoiceOver out of the screen behind the sheet, which is this view's sibling. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

interface SheetProps {
  /** A title with a close button, or a custom element that spans the full width. */
  header: string | ReactElement;
  /** Must unmount the sheet. A sheet is open for as long as it is mounted. */
  onClose(): void;
  /**
   * Only `plain` content can be dragged down. A drag would compete with a `picker` wheel, and a
   * stray drag or tap must not lose the text of a `textInput`.
   */
  content?: 'plain' | 'picker' | 'textInput';
  /** Rendered in a portal, so state that follows typing must live inside `children`. */
  children: ReactNode;
}

export function Sheet({ header, onClose, content = 'plain', children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<BottomSheetModal>(null);
  const hasTitle = typeof header === 'string';
  const isDraggable = content === 'plain';

  useEffect(() => {
    // A keyboard that the screen opened would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const grabberColor = hasTitle ? colors.controlTrack : colors.gradientBar;
  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.gap}
      // An unmounted sheet reports its dismissal after its exit animation, when another may be open.
      onDismiss={() => sheetRef.current && onClose()}
      enableContentPanningGesture={isDraggable}
      keyboardBlurBehavior="restore"
      overrideReduceMotion={ReduceMotion.Never}
      animationConfigs={isMotionReduced ? REDUCED_MOTION_CONFIG : SPRING_CONFIG}
      containerComponent={SheetContainer}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={(props) => (
        <BottomSheetBackdrop
          {...props}
          accessible={false}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={content === 'textInput' ? 'none' : 'close'}
        />
      )}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.corners}>
        <View role="dialog" onAccessibilityEscape={onClose}>
          {hasTitle ? (
            <Row style={styles.titleRow}>
              <Text role="heading" variant="header" style={layoutStyles.fill}>
                {header}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
          ) : (
            header
          )}
          {isDraggable && <View style={[styles.grabber, { backgroundColor: grabberColor }]} />}
          <Column style={[styles.body, { paddingBottom: insets.bottom + SPACING.gutter }]}>
            {children}
          </Column>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  errorMessage?: string | null;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { cancelLabel = t('common.cancel'), errorMessage = null } = props;
  return (
    <Sheet header={props.title} onClose={props.onClose}>
      <Text color="secondaryText">{props.message}</Text>
      <ErrorMessage message={errorMessage} />
      <Button label={props.confirmLabel} tone="danger" onPress={props.onConfirm} />
      <Button label={cancelLabel} tone="tinted" onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  corners: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
  },
  container: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  titleRow: {
    paddingTop: SPACING.gutter,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.small,
  },
  body: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
});
