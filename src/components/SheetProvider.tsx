import {
  createContext,
  Fragment,
  useContext,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, Easing, Keyboard, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationMs, radius, spacing, useStyles, type Colors } from '../theme';
import { SHEET_TITLE_ID } from './SheetTitle';

const SLIDE_DISTANCE = 320;

interface SheetController {
  /** Shows `content` in the sheet, in place of what it shows now. */
  open(content: ReactNode): void;
  close(): void;
}

const SheetContext = createContext<SheetController | null>(null);

export function useSheet(): SheetController {
  const controller = useContext(SheetContext);
  if (!controller) {
    throw new Error('useSheet was called outside SheetProvider');
  }
  return controller;
}

/** Hosts the app's only bottom sheet, because iOS cannot present one modal while another closes. */
export function SheetProvider({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  const [bottomOffset] = useState(() => new Animated.Value(0));
  const [content, setContent] = useState<{ key: number; node: ReactNode }>({ key: 0, node: null });

  const controller = useMemo<SheetController>(
    () => ({
      open(node) {
        Keyboard.dismiss();
        setContent(previous => ({ key: previous.key + 1, node }));
        sheetRef.current?.open();
      },
      close: () => sheetRef.current?.close(),
    }),
    [],
  );

  // The library animates a fixed height. This sheet takes its content's height and slides instead.
  function startSlide() {
    bottomOffset.setValue(isMotionReduced ? 0 : -SLIDE_DISTANCE);
    Animated.timing(bottomOffset, {
      toValue: 0,
      duration: durationMs.medium,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }

  // The library applies this to an Animated.View, but types it as a plain style.
  const slideStyle = { bottom: bottomOffset } as unknown as ViewStyle;

  return (
    <SheetContext value={controller}>
      {children}
      <BottomSheet
        ref={sheetRef}
        draggable
        closeOnPressBack
        openDuration={0}
        closeDuration={0}
        onOpen={startSlide}
        customModalProps={{
          'aria-labelledby': SHEET_TITLE_ID,
          animationType: 'fade',
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        customAvoidingViewProps={{ behavior: 'padding' }}
        customStyles={{
          wrapper: [styles.scrim, { paddingTop: insets.top + spacing.md }],
          container: [styles.sheet, slideStyle],
          draggableIcon: styles.handle,
        }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={controller.close}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Fragment key={content.key}>{content.node}</Fragment>
        </ScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    sheet: {
      height: 'auto',
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    handle: { width: 40, height: 4, backgroundColor: colors.border },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  });
