import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import type { Coverage } from "@/shared/vocabulary";

type Props = { coverage: Coverage; scheduled: boolean };

export function CoverageNote({ coverage, scheduled }: Props): ReactElement {
  const t = useT();
  // Who is free at this moment says nothing about a later day.
  const kind = scheduled && coverage !== "none" ? "covered" : coverage;
  const good = kind === "free" || kind === "covered";
  return (
    <Banner
      tone={good ? "good" : "caution"}
      message={t(`booking.coverage.${kind}`)}
    />
  );
}
