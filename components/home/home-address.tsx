import { useState, type ReactElement } from "react";
import { AddressRow } from "@/components/address/address-row";
import type { AddressSheet } from "@/components/address/address-sheet";
import { PlaceFields } from "@/components/address/place-fields";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { useConnection } from "@/hooks/use-connection";
import { useFormats } from "@/hooks/use-formats";
import { useJobAddress, type JobAddress } from "@/hooks/places/use-job-address";
import { usePlaceForm } from "@/hooks/places/use-place-form";
import { useT } from "@/hooks/use-language";
import type { AddressDraft } from "@/lib/address/address-draft";
import { keepStartedStreet } from "@/lib/address/chosen-address";
import { openSystemSettings } from "@/lib/device/links";

const EARLIER_SHOWN = 3;

/** Picking a town is enough. The button is for a pasted pin, or a street typed after the town. */
function FirstAddress({ place }: { place: JobAddress }): ReactElement {
  const t = useT();
  const form = usePlaceForm(undefined, { startedStreet: place.startedStreet });

  async function finish(draft?: AddressDraft): Promise<void> {
    const address = await form.finish(draft);
    if (address) place.choose(address);
  }

  return (
    <Card>
      <PlaceFields
        form={{
          ...form,
          setStreet(street) {
            form.setStreet(street);
            keepStartedStreet(street);
          },
          pickTown(town) {
            const draft = form.pickTown(town);
            void finish(draft);
            return draft;
          },
        }}
      />
      {form.pin && (
        <Button compact label={t("address.use")} onPress={() => finish()} />
      )}
    </Card>
  );
}

type Props = {
  /** `AddressSheet`, handed in so that a browser can download it, with its map, after Home. */
  Sheet: typeof AddressSheet;
};

export function HomeAddress({ Sheet }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const place = useJobAddress();
  const online = useConnection() === "online";
  const [editing, setEditing] = useState(false);
  const { address, denied, detected, locating, source } = place;
  const unlocated = !locating && !detected && source !== "chosen";
  const others = place.earlier
    .filter((other) => other !== address)
    .slice(0, EARLIER_SHOWN);

  return (
    <>
      {unlocated && (denied || online) && (
        <Banner
          tone="caution"
          icon="map-marker-off-outline"
          message={t(
            denied ? "address.locationDenied" : "address.locationUnknown",
          )}
        >
          {denied ? (
            openSystemSettings && (
              <Button
                compact
                variant="outlined"
                tone="caution"
                label={t("address.openSettings")}
                onPress={openSystemSettings}
              />
            )
          ) : (
            <Button
              compact
              variant="outlined"
              tone="caution"
              label={t("common.retry")}
              onPress={place.locateAgain}
            />
          )}
        </Banner>
      )}
      {address || (locating && !place.startedStreet) ? (
        <AddressRow place={place} onPress={() => setEditing(true)} />
      ) : (
        <FirstAddress place={place} />
      )}
      {unlocated && others.length > 0 && (
        <Row wrap>
          {others.map((other, index) => (
            <Chip
              key={index}
              icon="history"
              label={formats.userText(other.label)}
              onPress={() => place.choose(other)}
            />
          ))}
        </Row>
      )}
      {editing && <Sheet place={place} onClose={() => setEditing(false)} />}
    </>
  );
}
