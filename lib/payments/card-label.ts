import type { Translate } from "@/lib/i18n";
import type { SavedCard } from "@/shared/contract";

export const savedCardLabel = (
  { brand, last4 }: Pick<SavedCard, "brand" | "last4">,
  t: Translate,
): string =>
  t("payments.card", {
    brand: brand.charAt(0).toUpperCase() + brand.slice(1),
    last4,
  });
