import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { EmergencyCountryRow } from "@/components/emergency/country-row";
import { EmergencyContactSheet } from "@/components/operator/contact-sheet";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useDeviceCountry, useEmergencyContacts } from "@/lib/data/emergency";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { api } from "@/lib/api";
import { askToConfirm } from "@/lib/device/ask";
import { refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { EmergencyContact } from "@/shared/contract";

type Entry = Pick<EmergencyContact, "label" | "number">;

export function EmergencyContactsScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const everyCountry = useEmergencyContacts();
  const detected = useDeviceCountry()?.code;
  const [chosen, setChosen] = useState<string>();
  const [editing, setEditing] = useState<{
    index: number;
    contact?: EmergencyContact;
  }>();
  useRefetchOnFocus(queryKeys.emergency);
  const country = chosen ?? detected ?? "";
  const contacts =
    everyCountry.data?.filter(({ countryCode }) => countryCode === country) ??
    [];

  /** Replaces `count` contacts from `index` on. The server takes a country's list whole. */
  async function splice(
    index: number,
    count: number,
    ...entries: Entry[]
  ): Promise<void> {
    const list = [
      ...contacts.slice(0, index),
      ...entries,
      ...contacts.slice(index + count),
    ];
    await api("PUT /operator/emergency/:country", {
      params: { country },
      body: { contacts: list },
    });
    await refresh(queryKeys.emergency);
  }
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: Parameters<typeof splice>) => splice(...change),
  });

  function edit(index: number): void {
    // A position that arrives late must not move the edit to another country.
    setChosen(country);
    setEditing({ index, contact: contacts[index] });
  }

  async function remove({ label }: Entry, index: number): Promise<void> {
    setChosen(country);
    const title = t("operator.contacts.askDelete", { label });
    if (
      await askToConfirm({
        title,
        confirmLabel: t("common.delete"),
        destructive: true,
      })
    )
      mutate([index, 1]);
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
            onPress={() => edit(contacts.length)}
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
                          onPress={() => mutate([index - 1, 2, contact, above])}
                        />
                      )}
                      <IconButton
                        icon="pencil-outline"
                        label={t("operator.contacts.editOne", { label })}
                        onPress={() => edit(index)}
                      />
                      <IconButton
                        icon="trash-can-outline"
                        label={t("operator.contacts.delete", { label })}
                        onPress={() => remove(contact, index)}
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
          onSave={(entry) => splice(editing.index, 1, entry)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saving: { opacity: 0.4, pointerEvents: "none" },
});
