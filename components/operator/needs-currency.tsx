import type { ReactElement } from "react";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useOpenSection } from "@/hooks/operator/use-operator-sections";
import { OPERATOR_ICONS } from "./sections";

/** In place of anything with an amount in it, until the firm has a currency. */
export function NeedsCurrency(): ReactElement {
  const t = useT();
  const openSection = useOpenSection();
  return (
    <EmptyCard
      icon={OPERATOR_ICONS.Setup}
      title={t("operator.setup.needsCurrency")}
      action={{
        label: t("operator.setup.resume"),
        onPress: () => openSection("Setup"),
      }}
    />
  );
}
