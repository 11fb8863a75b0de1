import type { ReactElement } from "react";
import { ContactButtons } from "@/components/bookings/contact-buttons";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { RowContent } from "@/components/ui/row-content";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";

export function AssignedProvider({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const { provider, unreadMessages } = booking;
  if (!provider || (booking.status === "cancelled" && !unreadMessages))
    return null;
  const { name, photoUrl, phone, ratingAvg, ratingCount } = provider;
  return (
    <Card testID="assigned-provider">
      <RowContent
        leading={<Avatar name={name} photoUrl={photoUrl} size={52} />}
        title={formats.personName(provider)}
        caption={phone && formatPhone(phone)}
        trailing={
          ratingCount > 0 ? (
            <Badge
              tone="caution"
              icon="star"
              label={formats.ltr(
                `${formats.number(ratingAvg)} (${formats.number(ratingCount)})`,
              )}
            />
          ) : (
            <Badge tone="neutral" label={t("status.unrated")} />
          )
        }
      />
      <ContactButtons
        bookingId={booking.id}
        phone={phone}
        unread={unreadMessages}
      />
    </Card>
  );
}
