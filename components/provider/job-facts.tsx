import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile, ServiceTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { openDialler, openInMaps, openSms } from "@/lib/device/links";
import { showToast } from "@/lib/device/toast";
import { cashDueMinor } from "@/lib/duty/job-steps";
import { bookingTime } from "@/lib/format/booking-time";
import { t as translate } from "@/lib/i18n";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";

type Props = { job: Booking };

const TILE = 40;

async function handOver(opening: Promise<boolean>): Promise<void> {
  if (!(await opening)) showToast(translate("provider.job.noApp"));
}

export function ServiceFact({ job }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const when =
    isOpen(job.status) && !job.scheduledFor
      ? t("common.nowSince", { time: formats.time(job.createdAt, job) })
      : formats.moment(bookingTime(job), job, now);
  return (
    <RowContent
      leading={<ServiceTile service={job.service} size={TILE} />}
      title={`${formats.serviceName(job.service)} · ${formats.duration(job.durationMinutes * MINUTE)}`}
      caption={when}
    />
  );
}

export function AddressFact({ job: { address } }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (!address) return null;
  return (
    <RowContent
      leading={
        <IconTile icon="map-marker-outline" tone="neutral" size={TILE} />
      }
      title={formats.userText(address.label)}
      trailing={
        <IconButton
          icon="directions"
          tone="brand"
          label={t("provider.job.directions")}
          onPress={() => handOver(openInMaps(address))}
        />
      }
    />
  );
}

export function CustomerFact({ job }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  if (!job.customer) return null;
  const { name, phone } = job.customer;
  const contact = {
    variant: "tinted",
    compact: true,
    style: styles.contact,
  } as const;
  return (
    <>
      <RowContent
        leading={<Avatar name={name} size={TILE} />}
        title={formats.personName(job.customer)}
        caption={phone && formats.ltr(phone)}
      />
      {job.status !== "cancelled" && (
        <Row wrap>
          {phone && (
            <>
              <Button
                {...contact}
                icon="phone-outline"
                label={t("provider.job.call")}
                onPress={() => handOver(openDialler(phone))}
              />
              <Button
                {...contact}
                icon="message-text-outline"
                label={t("provider.job.sms")}
                onPress={() => handOver(openSms(phone))}
              />
            </>
          )}
          <Button
            {...contact}
            icon="chat-outline"
            label={t("provider.job.chat")}
            onPress={() => navigation.navigate("Chat", { bookingId: job.id })}
          />
        </Row>
      )}
    </>
  );
}

export function PaymentFact({ job }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (job.status === "cancelled") return null;
  const cash = job.status === "completed" ? "paidCash" : "collectCash";
  const other = job.totalMinor > 0 ? "byCard" : "nothingDue";
  return (
    <RowContent
      leading={
        <IconTile
          icon={job.paymentMethod === "cash" ? "cash" : "credit-card-outline"}
          tone="neutral"
          size={TILE}
        />
      }
      title={t(`provider.job.${cashDueMinor(job) > 0 ? cash : other}`)}
      trailing={
        <AppText variant="section" tone="brand">
          {formats.money(job.totalMinor, job.currency)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  contact: { flexGrow: 1, paddingHorizontal: 8 },
});
