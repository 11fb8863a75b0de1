import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import { useT } from "@/hooks/use-language";
import { failureCode, failureText, gotNoReply } from "@/lib/api/failure";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Column } from "./layout";
import { Spinner } from "./spinner";

type EmptyProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => unknown };
};

export function EmptyCard({
  icon,
  title,
  message,
  action,
}: EmptyProps): ReactElement {
  return (
    <Card style={styles.centred}>
      <Icon name={icon} size={40} />
      <AppText variant="strong" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText muted align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="tinted" compact />}
    </Card>
  );
}

export function LoadingState(): ReactElement {
  const t = useT();
  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      accessible
      style={styles.centred}
    >
      <Spinner size="large" />
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const t = useT();
  return (
    <Column aria-live="polite">
      <EmptyCard
        icon={gotNoReply(error) ? "cloud-off-outline" : "alert-circle-outline"}
        title={t("common.couldNotLoad")}
        message={failureText(error, t)}
        action={
          failureCode(error) === "not_found"
            ? undefined
            : { label: t("common.retry"), onPress: onRetry }
        }
      />
    </Column>
  );
}

type LoadedProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** The data if there is any, even when a later refetch failed; otherwise the error or a spinner. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", paddingVertical: SPACE.xl },
});
