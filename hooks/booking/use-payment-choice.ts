import { useInstallation } from "@/lib/data/installation";
import { useSavedCards } from "@/lib/data/payment-cards";
import type { RouteReply, SavedCard } from "@/shared/contract";

export type PaymentChoice = {
  cardPayments: RouteReply<"GET /installation">["cardPayments"];
  /** Those that can pay. */
  savedCards: SavedCard[];
  /** Undefined for cash. */
  savedCard?: SavedCard;
  /** False while the chosen card has not been listed. */
  known: boolean;
  error: unknown;
};

/** `payWith` is "cash" or a saved card's id. */
export function usePaymentChoice(
  payWith: string | undefined,
  cashOnly: boolean,
): PaymentChoice {
  const gateway = useInstallation().data?.cardPayments;
  const cashAlone = cashOnly || gateway === "off";
  const listed = useSavedCards({ enabled: !cashAlone });
  const savedCards = (!cashAlone && listed.data) || [];
  const wantsCash = cashAlone || (payWith ?? "cash") === "cash";
  return {
    cardPayments: cashAlone ? "off" : (gateway ?? "off"),
    savedCards,
    savedCard: savedCards.find(({ id }) => id === payWith),
    known: wantsCash || listed.data !== undefined,
    error: listed.error,
  };
}
