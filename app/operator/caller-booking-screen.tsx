import { useState, type ReactElement } from "react";
import { CallerForm } from "@/components/booking-desk/caller-form";
import { ServiceGrid } from "@/components/home/service-grid";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useBooking } from "@/lib/data/bookings";
import { useServiceTypes } from "@/lib/data/service-types";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { Booking, ServiceType } from "@/shared/contract";

function ServiceThenForm({ againOf }: { againOf?: Booking }): ReactElement {
  const t = useT();
  const query = useServiceTypes();
  const services = query.data ?? [];
  const [picked, setPicked] = useState<ServiceType>();
  const obvious =
    services.length === 1
      ? services[0]
      : services.find(({ id }) => id === againOf?.serviceTypeId);
  if (!picked && obvious) setPicked(obvious);

  if (picked)
    return (
      <CallerForm
        service={services.find(({ id }) => id === picked.id) ?? picked}
        services={services}
        againOf={againOf}
        onService={setPicked}
      />
    );
  return (
    <Screen title={t("diary.caller.book")}>
      <Loaded query={query}>
        {({ length }) =>
          length > 0 ? (
            <ServiceGrid services={services} onPick={setPicked} />
          ) : (
            <EmptyCard
              icon={OPERATOR_ICONS.ServiceTypes}
              title={t("operator.services.none")}
              message={t("operator.setup.missing.services")}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function BookAgain({ bookingId }: { bookingId: string }): ReactElement {
  const booking = useBooking(bookingId).data;
  return <ServiceThenForm key={booking?.id} againOf={booking} />;
}

export function CallerBookingScreen({
  route,
}: ScreenProps<"CallerBooking">): ReactElement {
  const againOf = route.params?.againOf;
  return againOf ? <BookAgain bookingId={againOf} /> : <ServiceThenForm />;
}
