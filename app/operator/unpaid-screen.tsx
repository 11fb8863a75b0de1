import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Divider } from "react-native-paper";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { operatorKeys } from "@/hooks/operator/use-operator-data";
import { pagesQuery, usePages } from "@/lib/query/pages";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useServerNow } from "@/hooks/use-server-now";
import { api } from "@/lib/api";
import { askToConfirm } from "@/lib/device/ask";
import { refresh } from "@/lib/query/client";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

function UnpaidCard({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      api("POST /operator/unpaid/:id/settle", { params: { id: booking.id } }),
    onSettled: () => refresh(operatorKeys.unpaid),
  });

  async function settle(): Promise<void> {
    const title = t("operator.unpaid.ask", {
      amount: formats.money(booking.totalMinor, booking.currency),
    });
    if (
      await askToConfirm({ title, confirmLabel: t("operator.unpaid.settle") })
    )
      mutate();
  }

  return (
    <BookingListCard booking={booking} now={now}>
      <Divider />
      <FailureBanner error={error} />
      <Row wrap>
        <Button
          label={t("operator.bookings.details")}
          variant="tinted"
          compact
          half
          onPress={() =>
            navigation.navigate("BookingDetails", { bookingId: booking.id })
          }
        />
        <Button
          label={t("operator.unpaid.settle")}
          compact
          half
          loading={isPending}
          onPress={settle}
        />
      </Row>
    </BookingListCard>
  );
}

export function UnpaidScreen(): ReactElement {
  const t = useT();
  const pages = usePages(
    pagesQuery(operatorKeys.unpaid, (cursor) =>
      api("GET /operator/unpaid", { query: { cursor } }),
    ),
  );
  useRefetchOnFocus(operatorKeys.unpaid);

  return (
    <Screen title={t("operator.sections.Unpaid")} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        header={
          Boolean(pages.items?.length) && (
            <AppText muted>{t("operator.unpaid.hint")}</AppText>
          )
        }
        renderItem={(booking) => <UnpaidCard booking={booking} />}
        empty={
          <EmptyCard
            icon="cash-check"
            title={t("operator.unpaid.none")}
            message={t("operator.unpaid.hint")}
          />
        }
      />
    </Screen>
  );
}
