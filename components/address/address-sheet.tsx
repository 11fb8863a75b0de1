import { useState, type ReactElement } from "react";
import { PlaceMap } from "@/components/map/place-map";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { FailureBanner } from "@/components/ui/failure-banner";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { useFormats } from "@/hooks/use-formats";
import type { JobAddress } from "@/hooks/places/use-job-address";
import { useT } from "@/hooks/use-language";
import { useTownAt } from "@/lib/data/places";
import { addressLabel, streetOfLabel } from "@/lib/booking/address-label";
import { chooseAddress, useDrafts } from "@/lib/booking/drafts";
import { mayDiscard } from "@/lib/device/ask";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { AddressEditor, isStreetTooLong } from "./address-editor";

type Props = { place: JobAddress; onClose: () => void };

export function AddressSheet({ place, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  // Held from opening, so that a position fix changes nothing under the customer's hands.
  const [initial] = useState(place.address);
  const [pin, setPin] = useState<Point | undefined>(initial);
  const [typed, setTyped] = useState<string>();
  const startedStreet = useDrafts(({ street }) => street);
  const initialTown = useTownAt(initial).data?.label;
  const town = useTownAt(pin);
  const street =
    typed ??
    (initial && initialTown
      ? streetOfLabel(initial.label, initialTown)
      : startedStreet);
  const ready = pin &&
    town.data &&
    (!initial || initialTown) &&
    !isStreetTooLong(street) && {
      lat: pin.lat,
      lng: pin.lng,
      label: addressLabel(street, town.data.label),
      countryCode: town.data.countryCode,
    };

  function choose(address: Address | undefined): void {
    chooseAddress(address);
    onClose();
  }

  return (
    <Sheet
      title={t("home.address.title")}
      onClose={async () =>
        (await mayDiscard(typed !== undefined || pin !== initial)) && onClose()
      }
      footer={
        <Button
          label={t(pin ? "home.address.use" : "home.address.pickTown")}
          disabled={!ready}
          onPress={() => ready && choose(ready)}
        />
      }
    >
      {place.detected && place.address !== place.detected && (
        <Row>
          <Chip
            icon="crosshairs-gps"
            label={t("home.address.useDetected")}
            onPress={() => choose(undefined)}
          />
        </Row>
      )}
      <AddressEditor
        street={street}
        onStreet={setTyped}
        town={town.data?.label}
        onTown={setPin}
      />
      <FailureBanner error={town.error} />
      {pin && (
        <>
          <PlaceMap pin={pin} onMovePin={setPin} />
          <AppText variant="caption" muted>
            {t("home.address.movePin")}
          </AppText>
        </>
      )}
      {place.earlier.length > 0 && (
        <GroupLabel label={t("home.address.earlier")} />
      )}
      {place.earlier.map((address) => (
        <SettingsRow
          key={`${address.lat},${address.lng},${address.label}`}
          icon="history"
          tone="neutral"
          title={formats.userText(address.label)}
          onPress={() => choose(address)}
        />
      ))}
    </Sheet>
  );
}
