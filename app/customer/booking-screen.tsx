import { useState, type ReactElement } from "react";
import { AddressRow } from "@/components/address/address-row";
import { AddressSheet } from "@/components/address/address-sheet";
import { BookingFormScreen } from "@/components/booking-form/booking-form-screen";
import { PlaceMap } from "@/components/map/place-map";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useBookingForm } from "@/hooks/booking/use-booking-form";
import { useConfirmBooking } from "@/hooks/booking/use-confirm-booking";
import { useJobAddress, type JobAddress } from "@/hooks/places/use-job-address";
import { useT } from "@/hooks/use-language";
import {
  BLANK_DRAFT,
  editDraft,
  begunAddress,
  useDrafts,
} from "@/lib/booking/drafts";
import { useBooking } from "@/lib/data/bookings";
import { useServiceTypes } from "@/lib/data/service-types";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { Address, ServiceType } from "@/shared/contract";

type Props = {
  service: ServiceType; /** From Book again, for this visit alone. */
  earlierAddress?: Address;
};

function ServiceBooking({ service, earlierAddress }: Props): ReactElement {
  const t = useT();
  const draft = useDrafts(
    ({ byService }) => byService[service.id] ?? BLANK_DRAFT,
  );
  const lastPaidWith = useDrafts((drafts) => drafts.lastPaidWith);
  const [begun] = useState(() => begunAddress(service.id));
  const own = useJobAddress(earlierAddress ?? begun);
  const [editingAddress, setEditingAddress] = useState(false);
  const editAddress = () => setEditingAddress(true);
  const form = useBookingForm({
    serviceTypeId: service.id,
    address: own.address,
    locating: own.locating,
    draft: { ...draft, payWith: draft.payWith ?? lastPaidWith },
    onEdit: (changes) => editDraft(service.id, changes),
    sender: useConfirmBooking(service.id),
  });

  const place: JobAddress = {
    ...own,
    source: begun && own.address === begun ? "chosen" : own.source,
    choose(address) {
      own.choose(address);
      // The address is kept apart from the draft, but changing it is an edit all the same.
      form.edit({});
    },
  };

  return (
    <BookingFormScreen
      service={service}
      form={form}
      onAddress={editAddress}
      missing={
        place.needsStreet
          ? { label: t("address.addStreet"), onPress: editAddress }
          : undefined
      }
    >
      <AddressRow place={place} onPress={editAddress} />
      {place.address && <PlaceMap pin={place.address} height={112} />}
      {editingAddress && (
        <AddressSheet place={place} onClose={() => setEditingAddress(false)} />
      )}
    </BookingFormScreen>
  );
}

/** Waits for the earlier booking, so that Confirm never stands ready with another address. */
function BookingAgain({
  service,
  bookingId,
}: {
  service: ServiceType;
  bookingId: string;
}): ReactElement {
  const t = useT();
  const earlier = useBooking(bookingId);
  if (earlier.data)
    return (
      <ServiceBooking service={service} earlierAddress={earlier.data.address} />
    );
  return (
    <Screen title={t("status.action.again")}>
      <Loaded query={earlier}>{() => null}</Loaded>
    </Screen>
  );
}

export function BookingScreen({
  route,
  navigation,
}: ScreenProps<"Booking">): ReactElement {
  const t = useT();
  const { serviceTypeId, againOf } = route.params;
  const services = useServiceTypes();
  const service = services.data?.find(({ id }) => id === serviceTypeId);
  if (service && againOf)
    return <BookingAgain key={againOf} service={service} bookingId={againOf} />;
  if (service) return <ServiceBooking key={service.id} service={service} />;
  return (
    <Screen title={t("home.services")}>
      <Loaded query={services}>
        {() => (
          <EmptyCard
            icon="toolbox-outline"
            title={t("errors.service_unavailable")}
            action={{
              label: t("common.tabs.home"),
              onPress: () =>
                navigation.popTo("CustomerTabs", { screen: "Home" }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
