import type { ReactElement } from "react";
import { PhoneInput } from "@/components/auth/phone-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import type { DoorForm } from "@/hooks/places/use-door-form";
import { useT } from "@/hooks/use-language";

export function DoorFields({ form }: { form: DoorForm }): ReactElement {
  const t = useT();
  return (
    <>
      <TextField
        label={t("address.directions.label")}
        placeholder={t("address.directions.example")}
        hint={t("address.directions.hint")}
        {...form.field("directions")}
      />
      {form.hasPerson ? (
        <>
          <Row spread>
            <AppText variant="row" heading>
              {t("address.person.title")}
            </AppText>
            <Button
              compact
              variant="plain"
              label={t("address.person.remove")}
              onPress={form.removePerson}
            />
          </Row>
          <TextField
            label={t("address.person.name")}
            autoCapitalize="words"
            autoComplete="off"
            {...form.field("name")}
          />
          <PhoneInput
            label={t("address.person.phone")}
            hint={t("address.person.hint")}
            autoComplete="off"
            {...form.phoneField}
          />
        </>
      ) : (
        <Row>
          <Chip
            icon="account-plus-outline"
            label={t("address.person.add")}
            onPress={form.addPerson}
          />
        </Row>
      )}
    </>
  );
}
