import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { FormFooter } from "@/components/ui/form-footer";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import { SPACE } from "@/constants/theme";
import { useForm } from "@/hooks/use-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { refreshServices } from "@/hooks/operator/use-operator-data";
import { useOpenSection } from "@/hooks/operator/use-operator-sections";
import { api } from "@/lib/api";
import { deviceRegion } from "@/lib/device/locale";
import { amountError, currencyOf, minorOf } from "@/lib/forms/typed-number";
import {
  COMMON_CURRENCIES,
  currencyOfRegion,
  starterPrice,
} from "@/lib/operator/starter-prices";
import { MINUTE } from "@/shared/durations";
import { STARTER_SERVICES } from "@/shared/starter-services";
import { AmountField } from "./amount-field";

/** Keyed by each starter service's icon. */
const pricesIn = (currency: string): Record<string, string> =>
  Object.fromEntries(
    STARTER_SERVICES.map(({ icon, durationMinutes }) => [
      icon,
      starterPrice(currency, durationMinutes),
    ]),
  );

const servicesAt = (values: Record<string, string>, currency: string) =>
  STARTER_SERVICES.map((service) => ({
    ...service,
    currency,
    basePriceMinor: minorOf(values[service.icon] ?? "", currency),
  }));

export function StarterForm(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const openSection = useOpenSection();
  const guess = currencyOfRegion(deviceRegion());

  const form = useForm({
    route: "POST /operator/service-types",
    initial: { currency: guess, ...pricesIn(guess) } as Record<string, string>,
    toBody: ({ currency = "" }) => ({
      ...STARTER_SERVICES[0],
      currency,
      basePriceMinor: 0,
    }),
    check: (values) =>
      Object.fromEntries(
        STARTER_SERVICES.map(({ icon }) => [
          icon,
          amountError(values[icon] ?? "", currencyOf(values.currency ?? ""), t),
        ]),
      ),
    messages: { currency: t("operator.services.badCurrency") },
    onSubmit: async ({ currency = "" }, values) => {
      // An earlier attempt may have got part of the way.
      const { items } = await api("GET /operator/service-types");
      for (const body of servicesAt(values, currency)) {
        const id = items.find(({ icon }) => icon === body.icon)?.id;
        await (id
          ? api("PATCH /operator/service-types/:id", { params: { id }, body })
          : api("POST /operator/service-types", { body }));
      }
      await refreshServices();
    },
  });
  const currency = currencyOf(form.values.currency ?? "");

  function choose(typed: string): void {
    const guessed = pricesIn(currency);
    form.set("currency", typed);
    // A price that the operator typed stays.
    for (const [icon, price] of Object.entries(pricesIn(currencyOf(typed))))
      if (form.values[icon] === guessed[icon]) form.set(icon, price);
  }

  return (
    <>
      <Card>
        <AppText variant="strong" heading>
          {t("operator.setup.currency")}
        </AppText>
        <ChoiceGroup inline label={t("operator.setup.currency")}>
          {COMMON_CURRENCIES.map((code) => (
            <Chip
              key={code}
              label={code}
              selected={code === currency}
              onPress={() => choose(code)}
            />
          ))}
        </ChoiceGroup>
        <TextField
          label={t("operator.services.currency")}
          hint={t("operator.setup.currencyHint")}
          ltr
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field("currency")}
          onChangeText={choose}
        />
      </Card>
      <Card>
        <AppText variant="strong" heading>
          {t("operator.setup.services")}
        </AppText>
        <AppText muted>{t("operator.setup.servicesHint")}</AppText>
        {STARTER_SERVICES.map((service) => (
          <Row key={service.icon} gap={SPACE.md}>
            <Row grow gap={SPACE.row}>
              <ServiceTile service={service} size={36} />
              <Column grow gap={0}>
                <AppText variant="row">{formats.serviceName(service)}</AppText>
                <AppText variant="caption" muted>
                  {formats.duration(service.durationMinutes * MINUTE)}
                </AppText>
              </Column>
            </Row>
            <View style={styles.price}>
              <AmountField
                label={formats.serviceName(service)}
                labelHidden
                currency={currency}
                {...form.field(service.icon)}
              />
            </View>
          </Row>
        ))}
        <FormFooter form={form} label={t("operator.setup.addStarters")} />
        <Button
          label={t("operator.setup.ownServices")}
          variant="plain"
          onPress={() => openSection("ServiceTypes")}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ price: { width: "44%" } });
