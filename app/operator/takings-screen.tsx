import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { DayBars } from "@/components/takings/day-bars";
import { PeriodPicker } from "@/components/takings/period-picker";
import { ProviderTakings } from "@/components/takings/provider-takings";
import { TakingsTotal } from "@/components/takings/takings-total";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Grid } from "@/components/ui/grid";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { SIZE, SPACE } from "@/constants/theme";
import { useT } from "@/hooks/use-language";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useTakingsPeriod } from "@/hooks/use-takings-period";
import { useDiary } from "@/lib/data/diary";
import {
  TAKINGS_KEY,
  useFirmTakings,
  useTakingsExport,
  type FirmTakings,
} from "@/lib/data/takings";
import { sumTakings } from "@/shared/takings";

function Figures({
  items,
  days,
  firstDate,
  columns,
}: FirmTakings & { firstDate: number; columns: number }): ReactElement {
  const t = useT();
  if (items.length === 0)
    return (
      <EmptyCard
        icon="cash-multiple"
        title={t("takings.none")}
        message={t("takings.noneHint")}
      />
    );
  return (
    <>
      <TakingsTotal takings={sumTakings(items)}>
        {days.length > 1 && <DayBars days={days} firstDate={firstDate} />}
      </TakingsTotal>
      <GroupLabel label={t("takings.byProvider")} />
      <Grid columns={columns} gap={SPACE.row}>
        {items.map((item) => (
          <ProviderTakings key={item.providerId} takings={item} />
        ))}
      </Grid>
    </>
  );
}

export function TakingsScreen(): ReactElement {
  const t = useT();
  const wide = useWindowDimensions().width >= SIZE.desktop;
  // The firm's days, wherever the operator is.
  const chosen = useTakingsPeriod(useDiary(undefined).data);
  const takings = useFirmTakings(chosen.period);
  const exporting = useTakingsExport();
  useRefetchOnFocus(TAKINGS_KEY);

  return (
    <Screen
      title={t("operator.sections.Takings")}
      wide={wide}
      onRefresh={takings.refetch}
      action={
        <Button
          label={t("takings.export")}
          icon="tray-arrow-down"
          variant="tinted"
          compact
          disabled={!takings.data?.items.length}
          loading={exporting.isPending}
          onPress={() => exporting.mutate(chosen.period)}
        />
      }
    >
      <FailureBanner error={exporting.error} />
      <PeriodPicker {...chosen} />
      <Loaded query={takings}>
        {(data) => (
          <Figures
            {...data}
            firstDate={chosen.period.firstDate}
            columns={wide ? 3 : 1}
          />
        )}
      </Loaded>
    </Screen>
  );
}
