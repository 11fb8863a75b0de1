import type { ReactElement } from "react";
import { PlaceMap } from "@/components/map/place-map";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { useMapboxToken } from "@/hooks/places/use-mapbox-token";
import type { PlaceForm } from "@/hooks/places/use-place-form";
import { useT } from "@/hooks/use-language";

/** The map, and how to mark the door. Only a map with streets asks for a tap on it. */
export function PinField({ form }: { form: PlaceForm }): ReactElement | null {
  const t = useT();
  const hasStreets = useMapboxToken() !== undefined;
  if (!form.pin) return null;
  const how = t(hasStreets ? "address.pin.tapMap" : "address.pin.paste");
  return (
    <>
      {form.approximate && (
        <Banner
          tone="caution"
          icon="map-marker-question-outline"
          title={t("address.pin.notTheDoor")}
          message={how}
        />
      )}
      <PlaceMap
        pin={{ ...form.pin, approximate: form.approximate }}
        height={hasStreets ? 220 : 150}
        onMovePin={form.movePin}
      />
      {!form.approximate && (
        <AppText variant="caption" muted>
          {how}
        </AppText>
      )}
    </>
  );
}
