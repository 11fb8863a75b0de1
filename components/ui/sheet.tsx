import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { AppText } from "./app-text";
import { DirectionView } from "./direction-view";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { oncePerGesture } from "./touchable";

type Props = {
  title: string;
  onClose: () => unknown;
  children?: ReactNode;
  footer?: ReactNode;
  /** False gives a full-height sheet, for a child that scrolls by itself. */
  scroll?: boolean;
};

const IOS_DISMISSAL_MS = 600;
let lastClosedAt = -Infinity;

/** iOS never presents a Modal that opens while another is being dismissed, so a sheet waits its turn there. */
function useMayPresent(): boolean {
  const [ready, setReady] = useState(Platform.OS !== "ios");
  useLayoutEffect(() => {
    if (Platform.OS !== "ios") return;
    const wait = lastClosedAt + IOS_DISMISSAL_MS - performance.now();
    const timer = setTimeout(() => setReady(true), Math.max(0, wait));
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return ready;
}

/**
 * Rises from the bottom on a phone, and is a centred dialog on a wide screen. Mount it only while it
 * is open. For a second step keep it mounted and change its content; open another sheet inside it.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: Props): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= SIZE.wide;
  const mayPresent = useMayPresent();

  return (
    <Modal
      visible={mayPresent}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // In a browser, the dialog has no role and hears no Escape until its animation ends.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <DirectionView
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            styles.stage,
            centred && styles.centredStage,
            {
              paddingTop: insets.top + SPACE.lg,
              paddingHorizontal: Math.max(insets.left, insets.right),
            },
          ]}
        >
          <View
            accessibilityViewIsModal
            style={[
              styles.sheet,
              !scroll && styles.tall,
              centred && styles.dialog,
              {
                backgroundColor: colors.card,
                paddingBottom: (centred ? 0 : insets.bottom) + SPACE.gutter,
              },
            ]}
          >
            <Row style={styles.header}>
              <AppText variant="section" heading style={styles.fill}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            </Row>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, styles.content]}>{children}</View>
            )}
            {footer ? (
              <Column gap={SPACE.sm} style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={oncePerGesture({ onPress: onClose })}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { alignItems: "center", justifyContent: "flex-end" },
  centredStage: { justifyContent: "center" },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  tall: { height: 720 },
  dialog: { maxWidth: 480, marginBottom: SPACE.lg, borderRadius: RADIUS.sheet },
  header: {
    paddingStart: 20,
    paddingEnd: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  content: { gap: SPACE.md, paddingHorizontal: 20, paddingVertical: SPACE.xs },
  footer: { paddingHorizontal: 20, paddingTop: SPACE.md },
});
