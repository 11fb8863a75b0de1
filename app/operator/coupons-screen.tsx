import { useState, type ReactElement } from "react";
import { CouponSheet } from "@/components/operator/coupon-sheet";
import { NeedsCurrency } from "@/components/operator/needs-currency";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { RowContent } from "@/components/ui/row-content";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useFormats } from "@/hooks/use-formats";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { operatorKeys } from "@/hooks/operator/use-operator-data";
import { pagesQuery, usePages } from "@/lib/query/pages";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useServerNow } from "@/hooks/use-server-now";
import { api } from "@/lib/api";
import { phoneZoneAt } from "@/lib/format/time";
import type { Coupon } from "@/shared/contract";
import { SECOND } from "@/shared/durations";

const STANDING_TONES = {
  upcoming: "info",
  expired: "neutral",
  usedUp: "neutral",
  live: "good",
} as const;

function standingOf(
  { validFrom, validTo, usedCount, maxUses }: Coupon,
  now: number,
): keyof typeof STANDING_TONES {
  if (now < Date.parse(validFrom)) return "upcoming";
  if (now > Date.parse(validTo)) return "expired";
  return usedCount >= maxUses ? "usedUp" : "live";
}

function CouponCard({
  coupon,
  currency,
  onPress,
}: {
  coupon: Coupon;
  currency: string;
  onPress: () => void;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const standing = standingOf(coupon, useServerNow(SECOND * 10));
  const { percentOff, amountOffMinor, usedCount: used, maxUses: max } = coupon;
  const date = (instant: string) =>
    formats.at(instant, phoneZoneAt(instant), "date");

  return (
    <Card onPress={onPress}>
      <RowContent
        icon={OPERATOR_ICONS.Coupons}
        tone={STANDING_TONES[standing]}
        title={formats.userText(coupon.code)}
        caption={`${date(coupon.validFrom)} – ${date(coupon.validTo)}`}
        trailing={
          <AppText variant="strong">
            {percentOff
              ? formats.ltr(`${percentOff}%`)
              : formats.money(amountOffMinor ?? 0, currency)}
          </AppText>
        }
      />
      <Row wrap spread>
        <Badge
          label={t(`operator.coupons.standing.${standing}`)}
          tone={STANDING_TONES[standing]}
        />
        <AppText variant="caption" muted>
          {t("operator.coupons.used", { used, max })}
        </AppText>
      </Row>
    </Card>
  );
}

export function CouponsScreen(): ReactElement {
  const t = useT();
  const installation = useInstallation();
  const currency = installation.data?.currency;
  const pages = usePages(
    pagesQuery(operatorKeys.coupons, (cursor) =>
      api("GET /operator/coupons", { query: { cursor } }),
    ),
  );
  const [editing, setEditing] = useState<{ coupon?: Coupon }>();
  useRefetchOnFocus(operatorKeys.coupons);

  if (!currency)
    return (
      <Screen title={t("operator.sections.Coupons")}>
        <Loaded query={installation}>{() => <NeedsCurrency />}</Loaded>
      </Screen>
    );

  return (
    <Screen
      title={t("operator.sections.Coupons")}
      scroll={false}
      footer={
        <Button
          label={t("operator.coupons.add")}
          icon="plus"
          onPress={() => setEditing({})}
        />
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ code }) => code}
        renderItem={(coupon) => (
          <CouponCard
            coupon={coupon}
            currency={currency}
            onPress={() => setEditing({ coupon })}
          />
        )}
        empty={
          <EmptyCard
            icon={OPERATOR_ICONS.Coupons}
            title={t("operator.coupons.none")}
            message={t("operator.coupons.noneHint")}
          />
        }
      />
      {editing && (
        <CouponSheet
          {...editing}
          currency={currency}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
