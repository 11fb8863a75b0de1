import { useState, type ReactElement } from "react";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { Loaded } from "@/components/ui/states";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useT } from "@/hooks/use-language";
import { useTakingsPeriod } from "@/hooks/use-takings-period";
import { useOwnTakings } from "@/lib/data/takings";
import { totalOf } from "@/shared/takings";
import { PeriodPicker } from "./period-picker";
import { TakingsTotal } from "./takings-total";

function OwnTakingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const chosen = useTakingsPeriod();
  const takings = useOwnTakings(chosen.period);
  return (
    <Sheet title={t("takings.own")} onClose={onClose}>
      <PeriodPicker {...chosen} />
      <Loaded query={takings}>
        {(data) => <TakingsTotal takings={data} />}
      </Loaded>
    </Sheet>
  );
}

/** A provider's week in one row, which opens the other periods. */
export function OwnTakings(): ReactElement {
  const t = useT();
  const money = useFirmMoney();
  const week = useOwnTakings(useTakingsPeriod().period).data;
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="cash-multiple"
        title={
          week
            ? t("takings.ownWeek", { amount: money(totalOf(week)) })
            : t("takings.own")
        }
        caption={
          week &&
          `${t("takings.jobs", { count: week.jobs })} · ${t("takings.inCash", { amount: money(week.cashMinor) })}`
        }
        onPress={() => setOpen(true)}
      />
      {open && <OwnTakingsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
