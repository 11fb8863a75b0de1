import { useState, type ReactElement } from "react";
import { CouponSheet } from "@/components/firm/coupon-sheet";
import { CurrencyRow } from "@/components/firm/currency-row";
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
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useCoupons } from "@/lib/data/coupons";
import { useInstallation } from "@/lib/data/installation";
import { phoneZoneAt } from "@/lib/format/time";
import type { Coupon } from "@/shared/contract";
import { SECOND } from "@/shared/durations";

const STATE_TONES = {
  upcoming: "info",
  expired: "neutral",
  usedUp: "neutral",
  live: "good",
} as const;

function stateOf(
  { validFrom, validTo, usedCount, heldCount, maxUses }: Coupon,
  now: number,
): keyof typeof STATE_TONES {
  if (now < Date.parse(validFrom)) return "upcoming";
  if (now > Date.parse(validTo)) return "expired";
  return usedCount + heldCount >= maxUses ? "usedUp" : "live";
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
  const state = stateOf(coupon, useServerNow(SECOND * 10));
  const { percentOff, amountOffMinor, usedCount, heldCount, maxUses } = coupon;
  const date = (instant: string) =>
    formats.at(instant, phoneZoneAt(instant), "date");

  return (
    <Card onPress={onPress}>
      <RowContent
        icon={OPERATOR_ICONS.Coupons}
        tone={STATE_TONES[state]}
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
          label={t(`operator.coupons.state.${state}`)}
          tone={STATE_TONES[state]}
        />
        <AppText variant="caption" muted>
          {t("operator.coupons.used", {
            used: usedCount + heldCount,
            max: maxUses,
          })}
          {heldCount > 0 &&
            ` · ${t("operator.coupons.held", { held: heldCount })}`}
        </AppText>
      </Row>
    </Card>
  );
}

export function CouponsScreen(): ReactElement {
  const t = useT();
  const installation = useInstallation();
  const currency = installation.data?.currency;
  const pages = useCoupons();
  const [editing, setEditing] = useState<{ code?: string }>();

  if (!currency)
    return (
      <Screen title={t("operator.sections.Coupons")}>
        <Loaded query={installation}>
          {() => <CurrencyRow currency={null} />}
        </Loaded>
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
            onPress={() => setEditing(coupon)}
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
          coupon={pages.items?.find(({ code }) => code === editing.code)}
          currency={currency}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
