import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { EmergencyCountryRow } from "@/components/emergency/country-row";
import { EmergencyContactSheet } from "@/components/firm/contact-sheet";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useDeviceCountry, useEmergencyContacts } from "@/lib/data/emergency";
import { changeEmergencyContact } from "@/lib/data/emergency-edits";
import { askToConfirm } from "@/lib/device/ask";
import type { Contact } from "@/lib/operator/contact-changes";
import { useWrite } from "@/lib/writes";

export function EmergencyContactsScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const everyCountry = useEmergencyContacts();
  const detected = useDeviceCountry()?.code;
  const [chosen, setChosen] = useState<string>();
  const [editing, setEditing] = useState<{ contact?: Contact }>();
  const { mutate, isPending, error } = useWrite(changeEmergencyContact);
  const country = chosen ?? detected ?? "";
  const contacts =
    everyCountry.data?.filter(({ countryCode }) => countryCode === country) ??
    [];

  function edit(contact?: Contact): void {
    // A position that arrives late must not move the edit to another country.
    setChosen(country);
    setEditing({ contact });
  }

  async function remove(contact: Contact): Promise<void> {
    setChosen(country);
    const title = t("operator.contacts.askDelete", { label: contact.label });
    if (
      await askToConfirm({
        title,
        confirmLabel: t("common.delete"),
        destructive: true,
      })
    )
      mutate({ country, change: { kind: "remove", contact } });
  }

  return (
    <Screen
      title={t("operator.sections.EmergencyContacts")}
      footer={
        country &&
        everyCountry.data && (
          <Button
            label={t("operator.contacts.add")}
            icon="plus"
            onPress={() => edit()}
          />
        )
      }
    >
      <EmergencyCountryRow code={country || undefined} onPick={setChosen} />
      <FailureBanner error={error} />
      <Loaded query={everyCountry}>
        {() =>
          contacts.length === 0 ? (
            <EmptyCard
              icon={OPERATOR_ICONS.EmergencyContacts}
              title={t("emergency.none")}
              message={t("operator.contacts.noneHint")}
            />
          ) : (
            contacts.map((contact, index) => {
              const { label } = contact;
              const above = contacts[index - 1];
              return (
                <SettingsRow
                  key={contact.order}
                  testID="listed-contact"
                  title={formats.userText(label)}
                  caption={formats.ltr(contact.number)}
                  trailing={
                    <Row gap={0} style={isPending && styles.saving}>
                      {above && (
                        <IconButton
                          icon="arrow-up"
                          label={t("operator.contacts.moveUp", { label })}
                          onPress={() =>
                            mutate({
                              country,
                              change: { kind: "move", contact, before: above },
                            })
                          }
                        />
                      )}
                      <IconButton
                        icon="pencil-outline"
                        label={t("operator.contacts.editOne", { label })}
                        onPress={() => edit(contact)}
                      />
                      <IconButton
                        icon="trash-can-outline"
                        label={t("operator.contacts.delete", { label })}
                        onPress={() => remove(contact)}
                      />
                    </Row>
                  }
                />
              );
            })
          )
        }
      </Loaded>
      {editing && (
        <EmergencyContactSheet
          contact={editing.contact}
          country={country}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saving: { opacity: 0.4, pointerEvents: "none" },
});
