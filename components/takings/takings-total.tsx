import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useT } from "@/hooks/use-language";
import type { Takings } from "@/shared/contract";
import { totalOf } from "@/shared/takings";
import { ShareFigures } from "./share-figures";

type Props = { takings: Takings; children?: ReactNode };

export function TakingsTotal({ takings, children }: Props): ReactElement {
  const t = useT();
  const money = useFirmMoney();
  return (
    <Card accessibilityLabel={t("takings.total")}>
      <Column gap={0}>
        <AppText variant="total" tone="brand">
          {money(totalOf(takings))}
        </AppText>
        <AppText variant="caption" muted>
          {t("takings.jobs", { count: takings.jobs })}
        </AppText>
      </Column>
      <ShareFigures takings={takings} />
      {children}
    </Card>
  );
}
