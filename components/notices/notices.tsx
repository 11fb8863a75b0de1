import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { useT } from "@/hooks/use-language";
import { useSeenNotices } from "@/hooks/use-seen-notices";
import { useNotices } from "@/lib/data/notices";
import type { Notice } from "@/shared/contract";
import {
  NOTICE_PRESENTATION,
  SETTLED_ELSEWHERE,
  TOLD_BY_BOOKING,
} from "./notice-kinds";
import { NoticeRow } from "./notice-row";

/** More would push the screen's own content out of sight. */
const SHOWN_AT_FIRST = 2;

const isTrouble = ({ kind }: Notice): boolean =>
  ["bad", "caution"].includes(NOTICE_PRESENTATION[kind][1]);

/** The news that waits to be seen, trouble first. With `bookingId`, what that booking's screen does not say by itself. */
export function Notices({
  bookingId,
}: {
  bookingId?: string;
}): ReactElement | null {
  const t = useT();
  const [showAll, setShowAll] = useState(false);
  const onBooking = bookingId !== undefined;
  const isTold = (notice: Notice) =>
    onBooking &&
    notice.bookingId === bookingId &&
    TOLD_BY_BOOKING.includes(notice.kind);
  useSeenNotices(isTold);

  const notices = useNotices().filter(
    (notice) =>
      !onBooking ||
      (notice.bookingId === bookingId &&
        !isTold(notice) &&
        !SETTLED_ELSEWHERE.includes(notice.kind)),
  );
  if (notices.length === 0) return null;
  notices.sort((a, b) => Number(isTrouble(b)) - Number(isTrouble(a)));
  const shown = showAll ? notices : notices.slice(0, SHOWN_AT_FIRST);
  const hidden = notices.length - shown.length;

  return (
    <Column>
      {shown.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} onBooking={onBooking} />
      ))}
      {hidden > 0 && (
        <Button
          label={t("notifications.more")}
          count={hidden}
          variant="plain"
          compact
          onPress={() => setShowAll(true)}
        />
      )}
    </Column>
  );
}
