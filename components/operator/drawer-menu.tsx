import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import { Fragment, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { RowContent } from "@/components/ui/row-content";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACE } from "@/constants/theme";
import { useDesktop } from "@/hooks/operator/use-desktop";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useSessionUser } from "@/lib/data/account";
import { useAttention } from "@/lib/data/diary";
import { useFirm } from "@/lib/data/installation";
import { useProviders } from "@/lib/data/providers";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";
import { OPERATOR_ICONS } from "./sections";

type Section = keyof OperatorDrawerParams;

/** The day's work, then people and money, then what is set once. */
const GROUP_STARTS: Section[] = ["Providers", "ServiceTypes"];

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { tones } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const user = useSessionUser();
  const firm = useFirm();
  const desktop = useDesktop();
  const open = useDrawerStatus() === "open" || desktop;
  const counts: Partial<Record<Section, number>> = {
    Attention: useAttention().total,
    Providers: useProviders().items?.filter(
      ({ approval }) => approval === "pending",
    ).length,
  };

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
          leading={<Avatar name={user?.name ?? ""} size={40} />}
          title={formats.userText(user?.name ?? "")}
          caption={
            firm.name ? formats.userText(firm.name) : t("common.roles.operator")
          }
        />
      </View>
      {state.routes.map((route, index) => {
        const name = route.name as Section;
        const count = counts[name] ?? 0;
        const current = index === state.index;
        return (
          <Fragment key={route.key}>
            {GROUP_STARTS.includes(name) && <Divider style={styles.divider} />}
            <Touchable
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
                variant={desktop ? "label" : "row"}
                tone={current ? "brand" : undefined}
                style={styles.label}
              >
                {t(
                  name === "Settings"
                    ? "common.tabs.settings"
                    : `operator.sections.${name}`,
                )}
              </AppText>
              {count > 0 && (
                <CountBadge
                  count={count}
                  tone={name === "Attention" ? "bad" : "brand"}
                />
              )}
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 2, paddingHorizontal: SPACE.sm },
  identity: { padding: SPACE.sm, paddingBottom: SPACE.gutter },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  divider: { margin: SPACE.sm },
  label: { flex: 1 },
});
