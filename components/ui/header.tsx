import { DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SIZE, SPACE } from "@/constants/theme";
import { useT } from "@/hooks/use-language";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** At the end of the header. */
  action?: ReactNode;
};

/** Suits itself to the navigator: a large title in tabs, a menu button in the drawer, and Back in a stack. */
export function Header({ title, subtitle, action }: HeaderProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const kind = navigation.getState()?.type;
  const hasBack = kind === "stack" && navigation.canGoBack();
  const { width } = useWindowDimensions();
  const hasMenu = kind === "drawer" && width < SIZE.desktop;

  return (
    <Row
      gap={SPACE.xs}
      style={[styles.header, (hasBack || hasMenu) && styles.withButton]}
    >
      {hasBack && (
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
      )}
      {hasMenu && (
        <IconButton
          icon="menu"
          label={t("common.menu")}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
      <Column grow gap={0}>
        <AppText
          variant={kind === "tab" ? "display" : "title"}
          heading
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText muted numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  withButton: { paddingStart: 6 },
});
