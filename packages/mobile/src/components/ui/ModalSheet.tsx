import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut, ReduceMotion, useReducedMotion } from "react-native-reanimated";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton.ts";
import { useThemeColor } from "../../theme/colors.ts";
import { AppText } from "./AppText.tsx";
import { IconAction } from "./IconAction.tsx";

const PICKER_SNAP_POINTS = ["64%", "92%"];
const FULL_HEIGHT_SNAP_POINTS = ["92%"];
const SHEET_RADIUS = 26;
const BOTTOM_PADDING = 16;
const EXIT_ANIMATION = FadeOut.duration(150);
/** The library can lose its position when an animation is skipped, so one frame still runs. */
const REDUCED_MOTION_ANIMATION = { duration: 1 };

export const IsInSheetContext = createContext(false);

interface ModalSheetProps extends PropsWithChildren {
  /** Must stop rendering the sheet. */
  onClose: () => void;
  /** Shown with a close button. */
  title?: string;
  /** A picker has fixed heights, and its children fill it. Other sheets fit and scroll. */
  isPicker?: boolean;
  /** Opens a picker at its full height, so that controls at its bottom edge are visible. */
  isFullHeight?: boolean;
  /** False keeps a swipe, the scrim and Android's back button from discarding input or work. */
  isDismissible?: boolean;
}

/** The library's handle announces itself in English. */
function SheetHandle(props: BottomSheetHandleProps): ReactNode {
  const indicatorStyle = { backgroundColor: useThemeColor("divider"), width: 48, height: 5 };

  return <BottomSheetHandle {...props} accessible={false} indicatorStyle={indicatorStyle} />;
}

function SheetTitle({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-1 pl-4">
      <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      <IconAction
        icon={CloseLine}
        label={t("common.close")}
        color="content-secondary"
        onPress={onClose}
      />
    </View>
  );
}

/**
 * Opens when it mounts. Its content renders in a portal, outside the navigator: keep the state of
 * a text input inside the content, or Chinese composition breaks.
 */
export function ModalSheet({
  onClose,
  title,
  isPicker = false,
  isFullHeight = false,
  isDismissible = true,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const surfaceColor = useThemeColor("surface");
  // The portal host sets no keys, so a sheet would otherwise inherit the position and the state of
  // the one that it replaces, even a closed one.
  const sheetKey = useId();
  const pickerSnapPoints = isFullHeight ? FULL_HEIGHT_SNAP_POINTS : PICKER_SNAP_POINTS;
  const contentPadding = {
    paddingBottom: insets.bottom + BOTTOM_PADDING,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackButton(() => {
    if (isDismissible) onClose();
  });

  function renderScrim(props: BottomSheetBackdropProps): ReactNode {
    return (
      <BottomSheetBackdrop
        {...props}
        accessible={isDismissible}
        accessibilityLabel={t("common.close")}
        accessibilityHint={t("common.closeSheetHint")}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        pressBehavior={isDismissible ? "close" : "none"}
      />
    );
  }

  const content = (
    <IsInSheetContext value>
      {title !== undefined && <SheetTitle title={title} onClose={onClose} />}
      {children}
    </IsInSheetContext>
  );

  return (
    <Portal>
      <Animated.View
        key={sheetKey}
        aria-modal
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          backdropComponent={renderScrim}
          backgroundStyle={{
            backgroundColor: surfaceColor,
            borderRadius: 0,
            borderTopLeftRadius: SHEET_RADIUS,
            borderTopRightRadius: SHEET_RADIUS,
          }}
          handleComponent={SheetHandle}
          enableBlurKeyboardOnGesture
          enableDynamicSizing={!isPicker}
          enablePanDownToClose={isDismissible}
          snapPoints={isPicker ? pickerSnapPoints : undefined}
          keyboardBlurBehavior="restore"
          overrideReduceMotion={ReduceMotion.Never}
          animationConfigs={isMotionReduced ? REDUCED_MOTION_ANIMATION : undefined}
          topInset={insets.top}
          onClose={onClose}
        >
          {isPicker ? (
            <View className="flex-1" style={contentPadding}>
              {content}
            </View>
          ) : (
            <BottomSheetScrollView
              contentContainerStyle={contentPadding}
              keyboardShouldPersistTaps="handled"
            >
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}
