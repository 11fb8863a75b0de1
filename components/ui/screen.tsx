import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DemoBar } from "@/components/demo/demo-bar";
import { SIZE, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useConnection } from "@/hooks/use-connection";
import { ConnectionBanner } from "./connection-banner";
import { Header, type HeaderProps } from "./header";
import { usePullToRefresh } from "./pull-to-refresh";

type Props = HeaderProps & {
  children?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Uses the whole width of the window. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
};

/** In very large text it scrolls, and stays at its end, where the main button is. */
function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({ animated: false })
      }
      style={[
        styles.footer,
        { backgroundColor: colors.card, borderColor: colors.line },
      ]}
      contentContainerStyle={[styles.column, styles.footerContent]}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of every screen: safe areas, header, connection banner, scrolling and the keyboard. */
export function Screen({
  children,
  footer,
  scroll = true,
  wide,
  onRefresh,
  scrollRef,
  ...header
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const online = useConnection() === "online";
  const refreshControl = usePullToRefresh(onRefresh);
  const column = !wide && styles.column;
  // A tab bar already clears the home bar.
  const bottom = useNavigation().getState()?.type === "tab" ? 0 : insets.bottom;

  return (
    <View
      role="main"
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingBottom: bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {focused && <DemoBar />}
        <View style={column}>
          <Header {...header} />
          {focused && !online && (
            <View style={styles.notice}>
              <ConnectionBanner />
            </View>
          )}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a page that holds nothing to focus.
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: SIZE.column, alignSelf: "center" },

  notice: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  content: {
    gap: SPACE.row,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "70%", borderTopWidth: 1 },
  footerContent: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
  },
});
