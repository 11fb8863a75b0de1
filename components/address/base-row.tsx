import { useState, type ReactElement } from "react";
import { PlaceMap } from "@/components/map/place-map";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { usePlaceForm } from "@/hooks/places/use-place-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useTownAt } from "@/lib/data/places";
import { mayDiscard } from "@/lib/device/ask";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { PlaceFields } from "./place-fields";

type Props = {
  base: Point | null | undefined;
  /** The sheet stays open until this settles, and shows a rejection. */
  onChange: (base: Point) => unknown;
};

function BaseSheet({
  place,
  onChange,
  onClose,
}: Pick<Props, "onChange"> & {
  place?: Address;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const form = usePlaceForm(place, { streetOptional: true });
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  async function save(): Promise<void> {
    const chosen = await form.finish();
    if (!chosen) return;
    await onChange({ lat: chosen.lat, lng: chosen.lng });
    onClose();
  }

  return (
    <Sheet
      title={t("address.base.title")}
      onClose={async () =>
        !saving && (await mayDiscard(form.edited)) && onClose()
      }
      footer={
        <>
          <FailureBanner error={failure} />
          <Button
            label={t("address.base.use")}
            loading={saving}
            onPress={async () => {
              setSaving(true);
              await save().catch(setFailure);
              setSaving(false);
            }}
          />
        </>
      }
    >
      <AppText muted>{t("address.base.why")}</AppText>
      <PlaceFields form={form} townOnly />
      {form.pin && (
        <>
          <PlaceMap
            pin={form.pin}
            height={220}
            onMovePin={(pin) => form.movePin(pin, true)}
          />
          <AppText variant="caption" muted>
            {t("address.base.tapMap")}
          </AppText>
        </>
      )}
    </Sheet>
  );
}

/** Where a provider's day starts. */
export function BaseRow({ base, onChange }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [editing, setEditing] = useState(false);
  const town = useTownAt(base ?? undefined).data;
  const place = base && town ? { ...base, ...town } : undefined;
  return (
    <>
      <SettingsRow
        testID="base"
        icon="home-map-marker"
        title={t("address.base.title")}
        caption={
          base ? place && formats.userText(place.label) : t("address.base.none")
        }
        onPress={() => setEditing(true)}
      />
      {editing && (
        <BaseSheet
          place={place}
          onChange={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
