import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { useSocketOpen } from "@/hooks/use-server-event";
import {
  dropUnsent,
  resendUnsent,
  type UnsentMessage,
} from "@/lib/chat/unsent";

type Props = {
  text: string;
  own: boolean;
  note: string;
  failed?: boolean;
  children?: ReactNode;
};

export function Bubble({
  text,
  own,
  note,
  failed,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.line, own && styles.ownLine]}>
      <View
        testID="chat-bubble"
        style={[
          styles.bubble,
          own
            ? [
                styles.own,
                { backgroundColor: colors.brand, borderColor: colors.brand },
              ]
            : [
                styles.other,
                { backgroundColor: colors.card, borderColor: colors.line },
              ],
        ]}
      >
        <AppText userText selectable color={own ? colors.onBrand : colors.text}>
          {text}
        </AppText>
      </View>
      <AppText variant="caption" tone={failed ? "bad" : "neutral"}>
        {note}
      </AppText>
      {children}
    </View>
  );
}

export function UnsentBubble({
  message,
  mayRetry,
}: {
  message: UnsentMessage;
  mayRetry: boolean;
}): ReactElement {
  const t = useT();
  const waiting = useSocketOpen() ? "chat.sending" : "chat.waiting";
  const { text, failed, clientId } = message;
  return (
    <Bubble
      text={text}
      own
      failed={failed}
      note={t(failed ? "chat.failed" : waiting)}
    >
      {failed && (
        <Row wrap>
          {mayRetry && (
            <Button
              label={t("common.retry")}
              variant="tinted"
              compact
              onPress={() => resendUnsent(message)}
            />
          )}
          <Button
            label={t("common.delete")}
            variant="plain"
            tone="bad"
            compact
            onPress={() => dropUnsent(clientId)}
          />
        </Row>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start", gap: 2 },
  ownLine: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "84%",
    paddingHorizontal: 14,
    paddingVertical: SPACE.row,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  own: { borderBottomEndRadius: SPACE.xs },
  other: { borderBottomStartRadius: SPACE.xs },
});
