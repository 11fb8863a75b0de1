import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useT } from "@/hooks/use-language";
import { handOver, openDialler, openSms } from "@/lib/device/links";

type Props = {
  bookingId: string;
  phone?: string; /** Messages waiting in the chat. */
  unread?: number;
  /** False where the other person has no chat. */
  chat?: boolean;
};

export function ContactButtons({
  bookingId,
  phone,
  unread,
  chat = true,
}: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const shape = {
    variant: "tinted",
    compact: true,
    style: styles.button,
  } as const;
  return (
    <Row wrap>
      {phone && (
        <>
          <Button
            {...shape}
            icon="phone-outline"
            label={t("common.contact.call")}
            onPress={() => handOver(openDialler(phone))}
          />
          <Button
            {...shape}
            icon="message-text-outline"
            label={t("common.contact.sms")}
            onPress={() => handOver(openSms(phone))}
          />
        </>
      )}
      {chat && (
        <Button
          {...shape}
          icon="chat-outline"
          label={t("common.contact.chat")}
          count={unread}
          accessibilityLabel={
            unread
              ? `${t("common.contact.chat")}, ${t("chat.unread", { count: unread })}`
              : undefined
          }
          onPress={() => navigation.navigate("Chat", { bookingId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
