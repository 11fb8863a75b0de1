import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SIZE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { t } from "@/lib/i18n";

/** A tab's options. A count of 0 shows no badge. Unread messages take the count's place, in red. */
export const tabOptions = (
  title: string,
  icon: IconName,
  count?: number,
  unreadMessages = 0,
): BottomTabNavigationOptions => ({
  title,
  headerShown: false,
  tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  tabBarBadge: unreadMessages || count || undefined,
  tabBarAccessibilityLabel: unreadMessages
    ? `${title}, ${t("chat.unread", { count: unreadMessages })}`
    : undefined,
});

function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.line,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? tones.brand.ink : colors.muted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={
                tabBarAccessibilityLabel ??
                (tabBarBadge ? `${title}, ${tabBarBadge}` : title)
              }
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  focused && { backgroundColor: tones.brand.tint },
                ]}
              >
                {tabBarIcon?.({ focused, color, size: 22 })}
                {tabBarBadge !== undefined && (
                  <CountBadge
                    count={Number(tabBarBadge)}
                    tone={tabBarAccessibilityLabel ? "bad" : "brand"}
                    size={18}
                    style={styles.badge}
                  />
                )}
              </View>
              <AppText
                color={color}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SIZE.column },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: SIZE.tabBar,
  },
  pill: { paddingHorizontal: 16, paddingVertical: 3, borderRadius: 14 },
  badge: { position: "absolute", top: -3, end: 2 },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
});
