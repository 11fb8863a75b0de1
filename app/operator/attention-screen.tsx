import type { ReactElement } from "react";
import { AllowAlertsButton } from "@/components/attention/allow-alerts-button";
import { AttentionRow } from "@/components/attention/attention-row";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useSeenNotices } from "@/hooks/use-seen-notices";
import { useServerNow } from "@/hooks/use-server-now";
import { useAttention } from "@/lib/data/diary";
import { MINUTE } from "@/shared/durations";

export function AttentionScreen(): ReactElement {
  const t = useT();
  const now = useServerNow(MINUTE);
  useSeenNotices(() => true);
  return (
    <BookingBeside>
      <Screen
        title={t("operator.sections.Attention")}
        action={<AllowAlertsButton />}
        wide
        scroll={false}
      >
        <PagedList
          wide
          pages={useAttention()}
          keyOf={({ booking }) => booking.id}
          renderItem={(item) => <AttentionRow item={item} now={now} />}
          empty={
            <EmptyCard
              icon="check-circle-outline"
              title={t("diary.attention.none")}
              message={t("diary.attention.noneHint")}
            />
          }
        />
      </Screen>
    </BookingBeside>
  );
}
