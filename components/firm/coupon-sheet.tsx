import type { ReactElement } from "react";
import { InstantField } from "@/components/operator/instant-field";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { FieldPair } from "@/components/ui/field-pair";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { useSharedEdit } from "@/hooks/operator/use-shared-edit";
import { serverNow } from "@/lib/clock/server-clock";
import { addCoupon, editCoupon } from "@/lib/data/coupons";
import { amountError, minorOf, wholeNumberOf } from "@/lib/forms/typed-number";
import { useWrite } from "@/lib/writes";
import type { Coupon } from "@/shared/contract";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { toDecimalText } from "@/shared/money";
import { AmountField } from "./amount-field";

type Props = { coupon?: Coupon; currency: string; onClose: () => void };

function typedTerms(coupon: Coupon | undefined, currency: string) {
  const now = Math.floor(serverNow() / MINUTE) * MINUTE;
  const amount = (minor?: number | null) =>
    minor ? toDecimalText(minor, currency) : "";
  return {
    code: coupon?.code ?? "",
    byPercent: !coupon?.amountOffMinor,
    percentOff: String(coupon?.percentOff ?? ""),
    amountOffMinor: amount(coupon?.amountOffMinor),
    minOrderMinor: amount(coupon?.minOrderMinor),
    maxUses: String(coupon?.maxUses ?? 100),
    perUserLimit: String(coupon?.perUserLimit ?? 1),
    validFrom: coupon?.validFrom ?? toIso(now),
    validTo: coupon?.validTo ?? toIso(now + 30 * DAY),
  };
}

export function CouponSheet({
  coupon,
  currency,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const add = useWrite(addCoupon);
  const edit = useWrite(editCoupon);
  const saveEdit = useSharedEdit(coupon);
  const form = useForm({
    route: "POST /operator/coupons",
    initial: typedTerms(coupon, currency),
    toBody: ({ byPercent, ...typed }) => ({
      ...typed,
      percentOff: byPercent
        ? wholeNumberOf(typed.percentOff.replace(/[%٪]/, ""))
        : null,
      amountOffMinor: byPercent
        ? null
        : minorOf(typed.amountOffMinor, currency),
      minOrderMinor: minorOf(typed.minOrderMinor.trim() || "0", currency),
      maxUses: wholeNumberOf(typed.maxUses),
      perUserLimit: wholeNumberOf(typed.perUserLimit),
    }),
    check: (typed) => ({
      amountOffMinor: typed.byPercent
        ? undefined
        : amountError(typed.amountOffMinor, currency, t),
      minOrderMinor: amountError(
        typed.minOrderMinor.trim() || "0",
        currency,
        t,
      ),
    }),
    messages: {
      percentOff: t("operator.coupons.badPercent"),
      amountOffMinor: t("operator.coupons.badAmount"),
      maxUses: t("operator.coupons.badCount"),
      perUserLimit: t("operator.coupons.badCount"),
      validTo: t("operator.coupons.badDates"),
    },
    failureFields: { coupon_taken: "code" },
    onSubmit: async ({ code, ...terms }) => {
      await (coupon
        ? saveEdit(terms, (body) =>
            edit.mutateAsync({ params: { code }, body }),
          )
        : add.mutateAsync({ code, ...terms }));
      onClose();
    },
  });
  const { byPercent } = form.values;
  const dateError = form.errors.validFrom ?? form.errors.validTo;

  return (
    <FormSheet
      title={
        coupon
          ? t("operator.coupons.edit", { code: coupon.code })
          : t("operator.coupons.add")
      }
      // The pickers take no focus, so their error goes by the button, which is always in view.
      form={{ ...form, failure: dateError ?? form.failure }}
      onClose={onClose}
    >
      {!coupon && (
        <TextField
          label={t("operator.coupons.code")}
          ltr
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field("code")}
        />
      )}
      <ChoiceGroup inline label={t("operator.coupons.kind")}>
        <Chip
          label={t("operator.coupons.percent")}
          selected={byPercent}
          onPress={() => form.set("byPercent", true)}
        />
        <Chip
          label={t("operator.coupons.amount")}
          selected={!byPercent}
          onPress={() => form.set("byPercent", false)}
        />
      </ChoiceGroup>
      <FieldPair>
        {byPercent ? (
          <AmountField
            label={t("operator.coupons.percent")}
            currency="%"
            inputMode="numeric"
            {...form.field("percentOff")}
          />
        ) : (
          <AmountField
            label={t("operator.coupons.amount")}
            currency={currency}
            {...form.field("amountOffMinor")}
          />
        )}
        <AmountField
          label={t("operator.coupons.minOrder")}
          placeholder="0"
          currency={currency}
          {...form.field("minOrderMinor")}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          label={t("operator.coupons.maxUses")}
          ltr
          inputMode="numeric"
          {...form.field("maxUses")}
        />
        <TextField
          label={t("operator.coupons.perUser")}
          ltr
          inputMode="numeric"
          {...form.field("perUserLimit")}
        />
      </FieldPair>
      <InstantField
        title={t("operator.coupons.validFrom")}
        end="start"
        value={form.values.validFrom}
        onChange={(instant) => form.set("validFrom", instant)}
      />
      <InstantField
        title={t("operator.coupons.validTo")}
        end="end"
        value={form.values.validTo}
        onChange={(instant) => form.set("validTo", instant)}
      />
    </FormSheet>
  );
}
