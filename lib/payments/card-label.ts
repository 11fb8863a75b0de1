import type { Translate } from "@/lib/i18n";
import type { SavedCard } from "@/shared/contract";

export const cardLabel = ({ brand, last4 }: SavedCard, t: Translate): string =>
  t("payments.card", {
    brand: brand.charAt(0).toUpperCase() + brand.slice(1),
    last4,
  });
