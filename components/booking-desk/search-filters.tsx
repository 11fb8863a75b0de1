import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { PickerSheet } from "@/components/ui/picker-sheet";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { serverNow } from "@/lib/clock/server-clock";
import { useDiary } from "@/lib/data/diary";
import { useProviders } from "@/lib/data/providers";
import { phoneZoneAt } from "@/lib/format/time";
import { BOOKING_STATUSES, type BookingStatus } from "@/shared/statuses";
import { PeriodSheet, type Period } from "./period-sheet";

export type Filters = {
  period?: Period;
  providerId?: string;
  status?: BookingStatus;
};
type Props = { filters: Filters; onChange: (filters: Filters) => void };

export function SearchFilters({ filters, onChange }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const zone = useDiary(undefined).data ?? phoneZoneAt(serverNow());
  const providers = useProviders().items ?? [];
  const [editing, setEditing] = useState<keyof Filters>();
  const close = () => setEditing(undefined);

  const lists = {
    providerId: {
      title: t("common.roles.provider"),
      options: [
        { value: "", name: t("diary.find.anyProvider") },
        ...providers.map((provider) => ({
          value: provider.userId,
          name: formats.personName(provider),
        })),
      ],
    },
    status: {
      title: t("diary.find.status"),
      options: [
        { value: "", name: t("diary.find.anyStatus") },
        ...BOOKING_STATUSES.map((value) => ({
          value,
          name: t(`common.status.${value}`),
        })),
      ],
    },
  };

  function labelOf(filter: keyof Filters): string {
    if (filter !== "period") {
      const { title, options } = lists[filter];
      return (
        options.find(({ value }) => value === filters[filter])?.name ?? title
      );
    }
    if (!filters.period) return t("diary.find.dates");
    const from = formats.day(filters.period.from, zone);
    const to = formats.day(Date.parse(filters.period.to) - 1, zone);
    return from === to ? from : t("hours.range", { from, to });
  }

  function change(changes: Filters): void {
    onChange({ ...filters, ...changes });
    close();
  }

  return (
    <Row wrap>
      {(["period", "providerId", "status"] as const).map((filter) => (
        <Chip
          key={filter}
          role="button"
          icon="menu-down"
          label={labelOf(filter)}
          selected={filters[filter] !== undefined}
          onPress={() => setEditing(filter)}
        />
      ))}
      {editing === "period" ? (
        <PeriodSheet
          zone={zone}
          period={filters.period}
          onPick={(period) => change({ period })}
          onClose={close}
        />
      ) : (
        editing && (
          <PickerSheet
            {...lists[editing]}
            selected={filters[editing] ?? ""}
            noMatch={t("diary.find.none")}
            onPick={(value) => change({ [editing]: value || undefined })}
            onClose={close}
          />
        )
      )}
    </Row>
  );
}
