import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";

/** Why the booking has a new time, or is without the provider that it had. */
export function ReplacementNote({
  cause,
  reason,
}: NonNullable<Booking["predecessor"]>): ReactElement {
  const t = useT();
  return (
    <Banner
      icon="swap-horizontal"
      title={t(`status.ended.${cause}`)}
      message={[
        reason && t("status.reasonGiven", { reason }),
        t("status.carriedOver"),
      ]
        .filter(Boolean)
        .join("\n")}
    />
  );
}
