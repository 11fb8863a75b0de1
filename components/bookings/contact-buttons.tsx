import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useT } from "@/hooks/use-language";
import { handOver, openDialler, openSms } from "@/lib/device/links";

type Props = { bookingId: string; phone?: string };

export function ContactButtons({ bookingId, phone }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const look = {
    variant: "tinted",
    compact: true,
    style: styles.button,
  } as const;
  return (
    <Row wrap>
      {phone && (
        <>
          <Button
            {...look}
            icon="phone-outline"
            label={t("common.contact.call")}
            onPress={() => handOver(openDialler(phone))}
          />
          <Button
            {...look}
            icon="message-text-outline"
            label={t("common.contact.sms")}
            onPress={() => handOver(openSms(phone))}
          />
        </>
      )}
      <Button
        {...look}
        icon="chat-outline"
        label={t("common.contact.chat")}
        onPress={() => navigation.navigate("Chat", { bookingId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
