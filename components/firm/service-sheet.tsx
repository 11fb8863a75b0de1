import type { ReactElement } from "react";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { FieldPair } from "@/components/ui/field-pair";
import { FormSheet } from "@/components/ui/form-sheet";
import { GroupLabel } from "@/components/ui/group-label";
import type { IconName } from "@/components/ui/icon";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useLanguage, useT } from "@/hooks/use-language";
import { useSharedEdit } from "@/hooks/operator/use-shared-edit";
import { addService, editService } from "@/lib/data/service-types";
import { amountError, minorOf, wholeNumberOf } from "@/lib/forms/typed-number";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { useWrite } from "@/lib/writes";
import type { ServiceType } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";
import { toDecimalText } from "@/shared/money";
import { LANGUAGES, type Language } from "@/shared/vocabulary";
import { AmountField } from "./amount-field";

const TRADE_ICONS = {
  electrical: "lightning-bolt",
  plumbing: "pipe-wrench",
  car: "car-wrench",
  locks: "key-variant",
  cooling: "air-conditioner",
  appliances: "washing-machine",
  painting: "format-paint",
  cleaning: "broom",
  garden: "flower-outline",
  general: "tools",
} as const satisfies Record<string, IconName>;

type Props = { service?: ServiceType; currency: string; onClose: () => void };

export function ServiceSheet({
  service,
  currency,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const add = useWrite(addService);
  const edit = useWrite(editService);
  const saveEdit = useSharedEdit(service);
  const languages = [
    language,
    ...LANGUAGES.filter((other) => other !== language),
  ];
  const names = Object.fromEntries(
    languages.map((each) => [each, service?.nameByLang[each] ?? ""]),
  ) as Record<Language, string>;

  const form = useForm({
    route: "POST /operator/service-types",
    initial: {
      ...names,
      price: service
        ? toDecimalText(service.basePriceMinor, service.currency)
        : "",
      durationMinutes: String(service?.durationMinutes ?? 60),
      icon: service?.icon ?? TRADE_ICONS.general,
      active: service?.active ?? true,
    },
    toBody: (values) => ({
      nameByLang: Object.fromEntries(
        languages
          .filter((each) => values[each].trim())
          .map((each) => [each, values[each]]),
      ),
      icon: values.icon,
      active: values.active,
      basePriceMinor: minorOf(values.price, currency),
      durationMinutes: wholeNumberOf(values.durationMinutes),
    }),
    check: (values) => {
      const limit = LIMITS.nameLength;
      const tooLong = languages.filter(
        (each) => codePointCount(values[each].trim()) > limit,
      );
      return {
        ...Object.fromEntries(
          tooLong.map((each) => [each, t("errors.tooLong", { limit })]),
        ),
        ...(languages.every((each) => !values[each].trim()) && {
          [language]: t("operator.services.needsName"),
        }),
        price: amountError(values.price, currency, t),
      };
    },
    messages: {
      durationMinutes: t("operator.services.badDuration"),
    },
    onSubmit: async (fields) => {
      await (service
        ? saveEdit(fields, (body) =>
            edit.mutateAsync({ params: { id: service.id }, body }),
          )
        : add.mutateAsync({ ...fields, currency }));
      onClose();
    },
  });
  const nameField = (each: Language) => (
    <TextField
      key={each}
      label={t("operator.services.name", { language: LANGUAGE_NAMES[each] })}
      {...form.field(each)}
    />
  );

  return (
    <FormSheet
      title={t(service ? "operator.services.edit" : "operator.services.add")}
      form={form}
      onClose={onClose}
    >
      {nameField(language)}
      <FieldPair>
        <AmountField
          label={t("operator.services.price")}
          currency={currency}
          {...form.field("price")}
        />
        <TextField
          label={t("operator.services.duration")}
          ltr
          inputMode="numeric"
          {...form.field("durationMinutes")}
        />
      </FieldPair>
      <SwitchRow
        title={t("operator.services.active")}
        caption={t("operator.services.activeHint")}
        value={form.values.active}
        onChange={(active) => form.set("active", active)}
      />
      <GroupLabel label={t("operator.services.icon")} hairline />
      <ChoiceGroup inline label={t("operator.services.icon")}>
        {Object.entries(TRADE_ICONS).map(([trade, icon]) => (
          <Chip
            key={icon}
            icon={icon}
            label={t(
              `operator.services.icons.${trade as keyof typeof TRADE_ICONS}`,
            )}
            selected={form.values.icon === icon}
            onPress={() => form.set("icon", icon)}
          />
        ))}
      </ChoiceGroup>
      <GroupLabel label={t("operator.services.otherNames")} hairline />
      {languages.slice(1).map(nameField)}
    </FormSheet>
  );
}
