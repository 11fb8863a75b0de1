import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useT } from "@/hooks/use-language";
import { openDialler, openSms } from "@/lib/device/links";
import { showToast } from "@/lib/device/toast";
import { t as translate } from "@/lib/i18n";

type Props = { bookingId: string; phone?: string };

/** Says so when no app on the phone takes a link. */
export async function handOver(opening: Promise<boolean>): Promise<void> {
  if (!(await opening)) showToast(translate("provider.job.noApp"));
}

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
            label={t("provider.job.call")}
            onPress={() => handOver(openDialler(phone))}
          />
          <Button
            {...look}
            icon="message-text-outline"
            label={t("provider.job.sms")}
            onPress={() => handOver(openSms(phone))}
          />
        </>
      )}
      <Button
        {...look}
        icon="chat-outline"
        label={t("provider.job.chat")}
        onPress={() => navigation.navigate("Chat", { bookingId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
