import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClosedText } from "@/hooks/booking/use-closed-text";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { freeTimes } from "@/lib/booking/availability";
import { whenAt } from "@/lib/booking/when";
import { MINUTE } from "@/shared/durations";
import type { Coverage } from "@/shared/vocabulary";

type Props = { coverage: Coverage; choice: TimeChoice };

/** Whether anyone can come now. If not, the earliest free time is one tap. */
export function CoverageNote({ coverage, choice }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const known = choice.availability?.data;
  const closed = useClosedText(known);
  if (coverage === "free")
    return (
      <Banner
        tone="good"
        message={[closed, t("booking.coverage.free")].filter(Boolean).join(" ")}
      />
    );

  const [earliest] = known ? freeTimes(known, now) : [];
  const uncovered = coverage === "none" && !known?.covered;
  return (
    <Banner
      tone="caution"
      icon={uncovered ? undefined : "clock-outline"}
      title={uncovered ? undefined : t("booking.coverage.nobodyNow")}
      message={[
        closed,
        t(uncovered ? "booking.coverage.none" : "booking.coverage.busy"),
      ]
        .filter(Boolean)
        .join(" ")}
    >
      {known && earliest !== undefined && (
        <Button
          compact
          label={t("booking.when.earliest", {
            time: formats.dayAndTime(earliest, known, now),
          })}
          onPress={() => choice.change(whenAt(known, earliest))}
        />
      )}
    </Banner>
  );
}
