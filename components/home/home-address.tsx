import { useState, type ReactElement } from "react";
import { AddressEditor } from "@/components/address/address-editor";
import { AddressRow } from "@/components/address/address-row";
import { AddressSheet } from "@/components/address/address-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { useConnection } from "@/hooks/use-connection";
import { useFormats } from "@/hooks/use-formats";
import { useJobAddress } from "@/hooks/places/use-job-address";
import { useT } from "@/hooks/use-language";
import { addressLabel } from "@/lib/booking/address-label";
import { chooseAddress, useDrafts } from "@/lib/booking/drafts";
import { openSystemSettings } from "@/lib/device/links";

const EARLIER_SHOWN = 3;

export function HomeAddress(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const place = useJobAddress();
  const street = useDrafts((drafts) => drafts.street);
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
          message={t(denied ? "home.locationDenied" : "home.locationUnknown")}
        >
          {denied ? (
            openSystemSettings && (
              <Button
                compact
                variant="outlined"
                tone="caution"
                label={t("home.openSettings")}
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
      {address || (locating && !street) ? (
        <AddressRow place={place} onPress={() => setEditing(true)} />
      ) : (
        <Card>
          <AddressEditor
            street={street}
            onStreet={(typed) => useDrafts.setState({ street: typed })}
            onTown={(town) =>
              chooseAddress({
                ...town,
                label: addressLabel(street, town.label),
              })
            }
          />
        </Card>
      )}
      {unlocated && others.length > 0 && (
        <Row wrap>
          {others.map((other, index) => (
            <Chip
              key={index}
              icon="history"
              label={formats.userText(other.label)}
              onPress={() => chooseAddress(other)}
            />
          ))}
        </Row>
      )}
      {editing && (
        <AddressSheet place={place} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
