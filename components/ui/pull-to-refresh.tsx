import { useState, type ReactElement } from "react";
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";

/** A scroll view's `refreshControl`, which spins for the user's pull alone and not for background refetches. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === "web") return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.brand}
      colors={[colors.brand]}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
