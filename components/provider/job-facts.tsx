import type { ReactElement } from "react";
import { ContactButtons } from "@/components/bookings/contact-buttons";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile, ServiceTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { phoneAtDoor } from "@/lib/address/door";
import { handOver, openDialler } from "@/lib/device/links";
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
  const reference = job.reference && formats.ltr(`#${job.reference}`);
  return (
    <RowContent
      leading={<ServiceTile service={job.service} size={TILE} />}
      title={`${formats.serviceName(job.service)} · ${formats.duration(job.durationMinutes * MINUTE)}`}
      caption={reference ? `${when} · ${reference}` : when}
    />
  );
}

export function CustomerFact({ job }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  if (!job.customer) return null;
  const { name, phone } = job.customer;
  const personOnSite = job.address?.personOnSite;
  return (
    <>
      <RowContent
        leading={<Avatar name={name} size={TILE} />}
        title={formats.personName(job.customer)}
        caption={phone && formatPhone(phone)}
        trailing={
          personOnSite && phone ? (
            <IconButton
              icon="phone-outline"
              tone="brand"
              label={t("address.person.call", { name })}
              onPress={() => handOver(openDialler(phone))}
            />
          ) : null
        }
      />
      {personOnSite && (
        <AppText variant="caption" muted>
          {t("provider.job.reachesPerson", { name: personOnSite.name })}
        </AppText>
      )}
      {job.status !== "cancelled" && (
        <ContactButtons
          bookingId={job.id}
          phone={phoneAtDoor(job)}
          chat={!job.byPhone}
          unread={job.unreadMessages}
        />
      )}
    </>
  );
}

function paymentState(job: Booking) {
  if (job.paymentStatus === "unpaid") return "unpaid";
  if (cashDueMinor(job) === 0)
    return job.totalMinor > 0 ? "byCard" : "nothingDue";
  return job.status === "completed" ? "paidCash" : "collectCash";
}

export function PaymentFact({ job }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (job.status === "cancelled") return null;
  return (
    <RowContent
      leading={
        <IconTile
          icon={job.paymentMethod === "cash" ? "cash" : "credit-card-outline"}
          tone="neutral"
          size={TILE}
        />
      }
      title={t(`provider.job.${paymentState(job)}`)}
      trailing={
        <AppText variant="section" tone="brand">
          {formats.money(job.totalMinor, job.currency)}
        </AppText>
      }
    />
  );
}
