import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { FormFooter } from "@/components/ui/form-footer";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useForm } from "@/hooks/use-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useOpenSection } from "@/hooks/operator/use-open-section";
import { startCatalog } from "@/lib/data/service-types";
import { deviceRegion } from "@/lib/device/locale";
import { amountError, minorOf } from "@/lib/forms/typed-number";
import {
  COMMON_CURRENCIES,
  currencyOfRegion,
  starterPrice,
} from "@/lib/operator/starter-prices";
import { useWrite } from "@/lib/writes";
import { MINUTE } from "@/shared/durations";
import { STARTER_SERVICES } from "@/shared/starter-services";
import { AmountField } from "./amount-field";
import { CurrencySheet } from "./currency-sheet";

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
    basePriceMinor: minorOf(values[service.icon] ?? "", currency),
  }));

type Props = {
  firmCurrency: string | null;
  onUnderWay: (underWay: boolean) => void;
};

export function StarterForm({ firmCurrency, onUnderWay }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const openSection = useOpenSection();
  const [picking, setPicking] = useState(false);
  const start = useWrite(startCatalog);
  const [currency, setCurrency] = useState(
    firmCurrency ?? currencyOfRegion(deviceRegion()),
  );

  const form = useForm({
    route: "PATCH /operator/settings",
    initial: pricesIn(currency),
    toBody: () => ({ currency }),
    check: (prices) =>
      Object.fromEntries(
        Object.entries(prices).map(([icon, price]) => [
          icon,
          amountError(price, currency, t),
        ]),
      ),
    onSubmit: async (_, prices) => {
      onUnderWay(true);
      await start.mutateAsync({
        currency,
        services: servicesAt(prices, currency),
      });
      onUnderWay(false);
    },
  });

  function choose(chosen: string): void {
    const guessed = pricesIn(currency);
    setCurrency(chosen);
    // A price that the operator typed stays.
    for (const [icon, price] of Object.entries(pricesIn(chosen)))
      if (form.values[icon] === guessed[icon]) form.set(icon, price);
  }

  return (
    <>
      <Card>
        <AppText variant="strong" heading>
          {t("operator.setup.currency")}
        </AppText>
        <ChoiceGroup inline label={t("operator.setup.currency")}>
          {[...new Set([...COMMON_CURRENCIES, currency])]
            .filter(Boolean)
            .map((code) => (
              <Chip
                key={code}
                label={code}
                selected={code === currency}
                onPress={() => choose(code)}
              />
            ))}
          <Chip
            label={t("operator.currency.other")}
            icon="magnify"
            onPress={() => setPicking(true)}
          />
        </ChoiceGroup>
        <AppText variant="caption" muted>
          {t("operator.setup.currencyHint")}
        </AppText>
      </Card>
      {picking && (
        <CurrencySheet
          selected={currency}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
      {currency ? (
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
                  <AppText variant="row">
                    {formats.serviceName(service)}
                  </AppText>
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
            onPress={() =>
              start.mutate(
                { currency, services: [] },
                { onSuccess: () => openSection("ServiceTypes") },
              )
            }
          />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ price: { width: "44%" } });
