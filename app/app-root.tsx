import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { ConfirmHost } from "@/components/ui/confirm-host";
import { CrashGuard } from "@/components/ui/crash-guard";
import { DirectionView } from "@/components/ui/direction-view";
import { FailureHost } from "@/components/ui/failure-host";
import { loadIconFont } from "@/components/ui/icon";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLanguage } from "@/hooks/use-language";
import { setPageLanguage } from "@/lib/device/page-language";
import { queryClient } from "@/lib/query/client";
import { startWithoutScreens, startServices } from "@/lib/start-up";
import { useSessionStore } from "@/lib/stores/session";
import { prefetchHome } from "./customer/prefetch-home";
import {
  downloadForFirstScreen,
  startLaterDownloads,
} from "./navigation/later";
import { toPaperTheme } from "./navigation/library-themes";
import { RootNavigator } from "./navigation/root-navigator";

async function prepareFirstScreen(): Promise<void> {
  await startWithoutScreens();
  const role = useSessionStore.getState().user?.role;
  if (role === "customer") prefetchHome();
  downloadForFirstScreen(role);
  loadIconFont();
}

/** A browser need not wait for React. A phone does, since it may have been started for the background task alone. */
const earlyStart = Platform.OS === "web" ? prepareFirstScreen() : undefined;

export function AppRoot(): ReactElement {
  const theme = useAppTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const language = useLanguage();
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void (earlyStart ?? prepareFirstScreen()).then(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? startServices() : undefined), [restored]);
  useEffect(() => (restored ? startLaterDownloads() : undefined), [restored]);
  useEffect(() => setPageLanguage(language), [language]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme}>
          <DirectionView
            style={[styles.root, { backgroundColor: theme.colors.page }]}
          >
            <StatusBar style="auto" />
            <CrashGuard>{restored && <RootNavigator />}</CrashGuard>
            <FailureHost />
            <ConfirmHost />
          </DirectionView>
        </PaperProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
