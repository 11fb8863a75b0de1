import type { ReactElement } from "react";
import { ContactButtons } from "@/components/bookings/contact-buttons";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile, ServiceTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { handOver, openInMaps } from "@/lib/device/links";
import { cashDueMinor } from "@/lib/duty/job-steps";
import { bookingTime } from "@/lib/format/booking-time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

type Props = { job: Booking };

const TILE = 40;

export function ServiceFact({ job }: Props): ReactElement {
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const when =
    formats.nowSince(job) ?? formats.moment(bookingTime(job), job, now);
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
  const formats = useFormats();
  if (!job.customer) return null;
  const { name, phone } = job.customer;
  return (
    <>
      <RowContent
        leading={<Avatar name={name} size={TILE} />}
        title={formats.personName(job.customer)}
        caption={phone && formats.ltr(phone)}
      />
      {job.status !== "cancelled" && (
        <ContactButtons bookingId={job.id} phone={phone} />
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
