import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { RowContent } from "@/components/ui/row-content";
import { Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useAccountActions } from "@/lib/data/people";
import type { AccountAction } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { ACTION_ICONS } from "./account-actions";

/** Who did what to one account, or to any. */
export function AccountRecord({
  accountId,
}: {
  accountId?: string;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { items, error, refetch, hasMore, loadingMore, loadMore } =
    useAccountActions(accountId);

  function row({ id, kind, at, account, by }: AccountAction): ReactElement {
    const what = t(`people.done.${kind}`);
    const who = by
      ? t("people.by", { name: formats.personName(by) })
      : t("people.onServer");
    return (
      <RowContent
        key={id}
        leading={<IconTile {...ACTION_ICONS[kind]} size={32} round />}
        title={accountId ? what : `${formats.personName(account)} · ${what}`}
        caption={`${who} · ${formats.dayAndTime(at, undefined, now)}`}
      />
    );
  }

  return (
    <>
      <Loaded query={{ data: items, error, refetch }}>
        {(actions) =>
          actions.length > 0 ? (
            actions.map(row)
          ) : (
            <AppText muted>{t("people.noRecord")}</AppText>
          )
        }
      </Loaded>
      {hasMore && (
        <Button
          label={t("common.loadMore")}
          variant="plain"
          compact
          loading={loadingMore}
          onPress={loadMore}
        />
      )}
    </>
  );
}
