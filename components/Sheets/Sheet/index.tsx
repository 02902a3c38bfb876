import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Platform, useWindowDimensions, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { COLUMN_MAX_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

const FIXED_HEIGHT_SNAP_POINTS = ['85%'];
/** An iOS modal ignores the orientation of the screen behind it. */
const SUPPORTED_ORIENTATIONS: ModalProps['supportedOrientations'] =
  Platform.OS === 'ios' && Platform.isPad
    ? ['portrait', 'portrait-upside-down', 'landscape']
    : ['portrait'];
const ANIMATION = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  /** Names the sheet to a screen reader, and is its heading unless `header` is given. */
  title: string;
  header?: ReactNode;
  /** Called once the sheet has slid away. The parent then stops rendering it. */
  onClose(): void;
  /** Stays in view below the content. A sheet with a footer has a fixed height. */
  footer?: ReactNode;
  /** Identifies the content, in a sheet that has several pages. A change scrolls to the top. */
  pageKey?: string;
  children: ReactNode;
}

/** A bottom sheet, open while it is rendered. `Modal` gives it Android's Back and traps focus. */
export function Sheet({ title, header, onClose, footer, pageKey, children }: SheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const closeSheet = () => sheetRef.current?.close();

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageKey]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView
        collapsable={false}
        style={styles.root}
        onAccessibilityEscape={closeSheet}
      >
        <BottomSheet
          ref={sheetRef}
          // By default the whole sheet is one element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!footer}
          snapPoints={footer ? FIXED_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.sm}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={null}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - COLUMN_MAX_WIDTH) / 2) }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <View>
              <View style={styles.handle} />
              <View style={styles.header}>
                {header ?? (
                  <AppText role="heading" variant="question" maxScale={1.4} style={styles.title}>
                    {title}
                  </AppText>
                )}
                <IconButton icon="x" label="Close" onPress={closeSheet} />
              </View>
            </View>
            {children}
          </BottomSheetScrollView>
          {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
