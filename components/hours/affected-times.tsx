import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import type { AffectedTime } from "@/lib/data/hours";

// PENDING: POST /hours/preview
export function AffectedTimes({
  times,
}: {
  times: AffectedTime[];
}): ReactElement {
  const t = useT();
  return (
    <Banner
      tone="caution"
      message={t("hours.affected.title", { count: times.length })}
    />
  );
}
