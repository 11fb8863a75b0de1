import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { RowContent } from "@/components/ui/row-content";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { FirmTakings } from "@/lib/data/takings";
import { totalOf } from "@/shared/takings";
import { ShareFigures } from "./share-figures";

type Props = { takings: FirmTakings["items"][number] };

export function ProviderTakings({ takings }: Props): ReactElement {
  const t = useT();
  const money = useFirmMoney();
  const name = useFormats().personName(takings);
  return (
    <Card accessibilityLabel={name}>
      <RowContent
        leading={<Avatar name={takings.name} size={40} />}
        title={name}
        caption={t("takings.jobs", { count: takings.jobs })}
        trailing={<AppText variant="strong">{money(totalOf(takings))}</AppText>}
      />
      <ShareFigures takings={takings} />
    </Card>
  );
}
