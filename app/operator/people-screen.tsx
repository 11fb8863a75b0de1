import { useState, type ReactElement } from "react";
import { AccountRecord } from "@/components/people/account-record";
import { PersonRow } from "@/components/people/person-row";
import { PersonSheet } from "@/components/people/person-sheet";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { EmptyCard } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { useT } from "@/hooks/use-language";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { PEOPLE_KEY, usePeople, type PeopleFilter } from "@/lib/data/people";
import type { ListedAccount } from "@/shared/contract";

const FILTERS: PeopleFilter[] = ["all", "provider", "operator", "blocked"];

export function PeopleScreen(): ReactElement {
  const t = useT();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<PeopleFilter>("all");
  const [opened, setOpened] = useState<ListedAccount>();
  const [readingRecord, setReadingRecord] = useState(false);
  const pages = usePeople(search.trim(), filter);
  useRefetchOnFocus(PEOPLE_KEY);

  return (
    <Screen
      title={t("operator.sections.People")}
      scroll={false}
      action={
        <IconButton
          icon="history"
          label={t("people.record")}
          onPress={() => setReadingRecord(true)}
        />
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        renderItem={(person) => (
          <PersonRow person={person} onPress={() => setOpened(person)} />
        )}
        header={
          <>
            <TextField
              label={t("people.search")}
              labelHidden
              placeholder={t("people.search")}
              value={search}
              onChangeText={setSearch}
              autoCorrect={false}
              enterKeyHint="search"
            />
            <ChoiceGroup label={t("people.show")} inline>
              {FILTERS.map((choice) => (
                <Chip
                  key={choice}
                  label={t(`people.filters.${choice}`)}
                  selected={choice === filter}
                  onPress={() => setFilter(choice)}
                />
              ))}
            </ChoiceGroup>
          </>
        }
        empty={
          <EmptyCard
            icon="account-search-outline"
            title={t("people.none")}
            message={t("people.noneHint")}
          />
        }
      />
      {opened && (
        <PersonSheet listed={opened} onClose={() => setOpened(undefined)} />
      )}
      {readingRecord && (
        <Sheet
          title={t("people.record")}
          onClose={() => setReadingRecord(false)}
        >
          <AccountRecord />
        </Sheet>
      )}
    </Screen>
  );
}
