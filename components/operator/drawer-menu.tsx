import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { RowContent } from "@/components/ui/row-content";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useSessionUser } from "@/lib/data/account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";
import { OPERATOR_ICONS } from "./sections";
import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { tones } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const user = useSessionUser();
  const open = useDrawerStatus() === "open";

  return (
    <ScrollView
      role="navigation"
      aria-label={t("common.menu")}
      aria-hidden={!open}
      contentContainerStyle={[
        styles.menu,
        {
          paddingTop: top + SPACE.gutter,
          paddingBottom: bottom + SPACE.gutter,
        },
      ]}
    >
      <View style={styles.identity}>
        <RowContent
          leading={<Avatar name={user?.name ?? ""} />}
          title={formats.userText(user?.name ?? "")}
          caption={t("common.roles.operator")}
        />
      </View>
      {state.routes.map((route, index) => {
        const name = route.name as keyof OperatorDrawerParams;
        const current = index === state.index;
        return (
          <Touchable
            key={route.key}
            // A closed drawer is only moved out of sight, where a keyboard would still reach it.
            disabled={!open}
            onPress={() => {
              navigation.navigate(name);
              navigation.closeDrawer();
            }}
            style={[
              styles.entry,
              current && { backgroundColor: tones.brand.tint },
            ]}
          >
            <Icon
              name={OPERATOR_ICONS[name]}
              tone={current ? "brand" : "neutral"}
            />
            <AppText
              variant="row"
              tone={current ? "brand" : undefined}
              style={styles.label}
            >
              {t(
                name === "Settings"
                  ? "common.tabs.settings"
                  : `operator.sections.${name}`,
              )}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 2, paddingHorizontal: SPACE.md },
  identity: { padding: SPACE.sm, paddingBottom: SPACE.gutter },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
