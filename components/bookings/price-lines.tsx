import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { ServiceLabel } from "@/shared/contract";
import type { PriceBreakdown } from "@/shared/pricing";

type Props = {
  service: ServiceLabel;
  price: PriceBreakdown & { currency: string };
  couponCode?: string;
};

export function PriceLines({
  service,
  price,
  couponCode = "",
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { priceMinor, discountMinor, creditUsedMinor, totalMinor, currency } =
    price;
  const savings = [
    {
      label: t("booking.price.coupon", { code: couponCode }),
      minor: discountMinor - creditUsedMinor,
    },
    { label: t("booking.price.credit"), minor: creditUsedMinor },
  ].filter(({ minor }) => minor > 0);

  return (
    <>
      <Row>
        <AppText style={styles.label}>{formats.serviceName(service)}</AppText>
        <AppText>{formats.money(priceMinor, currency)}</AppText>
      </Row>
      {savings.map(({ label, minor }) => (
        <Row key={label}>
          <AppText tone="good" style={styles.label}>
            {label}
          </AppText>
          <AppText tone="good">{`−${formats.money(minor, currency)}`}</AppText>
        </Row>
      ))}
      <Divider />
      <Row wrap spread>
        <AppText variant="strong">{t("booking.price.total")}</AppText>
        <AppText variant="total" tone="brand" testID="total">
          {formats.money(totalMinor, currency)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
