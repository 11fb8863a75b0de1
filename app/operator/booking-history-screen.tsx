import { useState, type ReactElement } from "react";
import { Divider } from "react-native-paper";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { CancelWithReasonSheet } from "@/components/bookings/cancel-with-reason-sheet";
import { HistoryList } from "@/components/operator/history-list";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/group-label";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { Loaded } from "@/components/ui/states";
import { useBooking, useBookingHistory } from "@/lib/data/bookings";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { OPERATOR_POLL } from "@/hooks/operator/use-operator-data";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useServerNow } from "@/hooks/use-server-now";
import { handOver, openDialler } from "@/lib/device/links";
import type { ScreenProps } from "@/lib/navigation/screens";
import { queryKeys } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";

function PartyRow({
  party,
  role,
}: {
  party: Booking["customer"];
  role: "customer" | "provider";
}): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (!party) return null;
  const { phone } = party;
  const name = formats.personName(party);
  return (
    <SettingsRow
      leading={<Avatar name={party.name} size={44} />}
      title={name}
      caption={[t(`common.roles.${role}`), phone && formats.ltr(phone)]
        .filter(Boolean)
        .join(" · ")}
      trailing={
        phone && (
          <IconButton
            icon="phone"
            tone="brand"
            label={t("operator.bookings.call", { name })}
            onPress={() => handOver(openDialler(phone))}
          />
        )
      }
    />
  );
}

function TypedText({
  label,
  text,
}: {
  label: string;
  text?: string;
}): ReactElement | null {
  return text ? (
    <Column gap={2}>
      <AppText variant="caption" muted>
        {label}
      </AppText>
      <AppText userText selectable>
        {text}
      </AppText>
    </Column>
  ) : null;
}

export function BookingHistoryScreen({
  route,
  navigation,
}: ScreenProps<"BookingDetails">): ReactElement {
  const { bookingId: id } = route.params;
  const t = useT();
  const now = useServerNow(MINUTE);
  const query = useBooking(id);
  const history = useBookingHistory(id);
  useRefetchOnFocus(queryKeys.booking(id), OPERATOR_POLL);
  const [cancelling, setCancelling] = useState(false);
  const replacementId = query.data?.replacedById;

  return (
    <Screen
      title={t("operator.bookings.title")}
      footer={
        query.data &&
        isOpen(query.data.status) && (
          <Button
            label={t("operator.bookings.cancel")}
            variant="outlined"
            tone="bad"
            onPress={() => setCancelling(true)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(booking) => (
          <>
            <BookingListCard booking={booking} now={now}>
              <Divider />
              <TypedText
                label={t("operator.bookings.address")}
                text={booking.address?.label}
              />
              <TypedText
                label={t("operator.bookings.payment")}
                text={t(`common.payBy.${booking.paymentMethod}`)}
              />
              <TypedText
                label={t("operator.bookings.note")}
                text={booking.note}
              />
              <TypedText
                label={t("operator.bookings.reason")}
                text={booking.cancelReason}
              />
            </BookingListCard>
            {replacementId && (
              <Button
                label={t("operator.bookings.replacement")}
                variant="tinted"
                onPress={() =>
                  navigation.replace("BookingDetails", {
                    bookingId: replacementId,
                  })
                }
              />
            )}
            <PartyRow party={booking.customer} role="customer" />
            <PartyRow party={booking.provider} role="provider" />
            <GroupLabel label={t("operator.history.title")} />
            <Loaded query={history}>
              {(entries) => <HistoryList entries={entries} booking={booking} />}
            </Loaded>
          </>
        )}
      </Loaded>
      {cancelling && query.data && (
        <CancelWithReasonSheet
          booking={query.data}
          by="operator"
          onClose={() => setCancelling(false)}
        />
      )}
    </Screen>
  );
}
