import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { useAddressForm } from "@/hooks/places/use-address-form";
import type { JobAddress } from "@/hooks/places/use-job-address";
import type { PlaceForm } from "@/hooks/places/use-place-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { isSamePlace } from "@/lib/address/job-address";
import { mayDiscard } from "@/lib/device/ask";
import type { Address } from "@/shared/contract";
import { DoorFields } from "./door-fields";
import { PinField } from "./pin-field";
import { PlaceFields } from "./place-fields";

type Props = { place: JobAddress; onClose: () => void };

type Start = { address: Address; isHere: boolean };

/** The pin that the sheet opens with, if a new street could be mistaken for being there. */
function startOf({ address, detected }: JobAddress): Start | undefined {
  const isHere = isSamePlace(address, detected);
  return address && (isHere || !address.approximate)
    ? { address, isHere }
    : undefined;
}

/** A street typed over a pin may be a relative's, across town. */
function HereOrElsewhere({
  form,
  start,
}: {
  form: PlaceForm;
  start: Start;
}): ReactElement {
  const t = useT();
  const stays = isSamePlace(form.pin, start.address);
  return (
    <ChoiceGroup inline label={t("address.where.label")}>
      <Chip
        icon={start.isHere ? "crosshairs-gps" : "map-marker-outline"}
        label={t(
          start.isHere ? "address.where.here" : "address.where.samePlace",
        )}
        selected={stays}
        onPress={() => form.moveTo(start.address)}
      />
      <Chip
        label={t("address.where.elsewhere")}
        selected={!stays}
        onPress={() => stays && form.askForTown()}
      />
    </ChoiceGroup>
  );
}

export function AddressSheet({ place, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const form = useAddressForm(place.address, place.startedStreet);
  const [start] = useState(() => startOf(place));
  const [finishing, setFinishing] = useState(false);

  function choose(address: Address | undefined): void {
    place.choose(address);
    onClose();
  }

  async function finish(): Promise<void> {
    setFinishing(true);
    const address = await form.finish();
    setFinishing(false);
    if (address) choose(address);
  }

  return (
    <Sheet
      title={t("address.title")}
      onClose={async () => (await mayDiscard(form.edited)) && onClose()}
      footer={
        <Button label={t("address.use")} loading={finishing} onPress={finish} />
      }
    >
      {place.detected && place.source !== "detected" && (
        <Row>
          <Chip
            icon="crosshairs-gps"
            label={t("address.useDetected")}
            onPress={() => choose(undefined)}
          />
        </Row>
      )}
      <PlaceFields form={form.place}>
        {start && form.place.hasNewStreet && (
          <HereOrElsewhere form={form.place} start={start} />
        )}
      </PlaceFields>
      <PinField form={form.place} />
      <DoorFields form={form.door} />
      {place.earlier.length > 0 && <GroupLabel label={t("address.earlier")} />}
      {place.earlier.map((address) => (
        <SettingsRow
          key={`${address.lat},${address.lng},${address.label}`}
          icon="history"
          tone="neutral"
          title={formats.userText(address.label)}
          caption={[address.personOnSite?.name, address.directions]
            .flatMap((text) => (text ? formats.userText(text) : []))
            .join(" · ")}
          onPress={() => choose(address)}
        />
      ))}
    </Sheet>
  );
}
