import { STATUS_TONES, type Tone } from "@/constants/theme";
import type { Formats } from "@/lib/format";
import { joinFacts } from "@/lib/format/facts";
import type { Zone } from "@/lib/format/time";
import type { Translate } from "@/lib/i18n";
import type { HistoryEntry } from "@/shared/contract";
import type { OfferOutcome, PaymentState } from "@/shared/vocabulary";

export const PAYMENT_TONES: Record<PaymentState, Tone> = {
  pending: "neutral",
  authorized: "info",
  paid: "good",
  released: "neutral",
  unpaid: "bad",
};

const OFFER_TONES: Record<OfferOutcome, Tone> = {
  accepted: "good",
  declined: "bad",
  lapsed: "caution",
  withdrawn: "neutral",
  closed: "neutral",
};

/** One line of a booking's history for an operator. `detail` names whoever acted, unless the title does. */
export function historyLine(
  entry: HistoryEntry,
  zone: Zone,
  formats: Formats,
  t: Translate,
): { title: string; tone: Tone; detail?: string } {
  const {
    status = "requested",
    outcome = "closed",
    paymentStatus = "pending",
  } = entry;
  const {
    provider,
    person,
    replacementCause,
    scheduledFor,
    distanceKm,
    paidBy,
  } = entry;
  const name = provider
    ? formats.personName(provider)
    : t("common.roles.provider");
  const detail = person && formats.personName(person);

  switch (entry.kind) {
    case "offer_made":
    case "search":
      return {
        title: t("operator.history.offered", { name }),
        tone: "info",
        detail:
          distanceKm === undefined ? undefined : formats.distance(distanceKm),
      };
    case "offer_ended":
      return {
        title: t(`operator.history.${outcome}`, { name }),
        tone: OFFER_TONES[outcome],
      };
    case "running_late": {
      const time = formats.time(entry.expectedAt ?? entry.at, zone);
      return {
        title: t("diary.concern.running_late", { name: detail ?? name, time }),
        tone: "caution",
      };
    }
    case "payment":
      return {
        title: joinFacts(
          t(`diary.payment.${paymentStatus}`),
          paidBy && t(`diary.paidBy.${paidBy}`),
        ),
        tone: PAYMENT_TONES[paymentStatus],
        detail,
      };
    case "status":
      break;
    default:
      return {
        title: t(`operator.history.${entry.kind}`, { name }),
        tone: "neutral",
        detail,
      };
  }

  if (replacementCause)
    return {
      title: t(`diary.replaced.${replacementCause}`, { name }),
      tone: "caution",
      detail: detail === name ? undefined : detail,
    };
  const line = { tone: STATUS_TONES[status], detail };
  if (scheduledFor)
    return {
      ...line,
      title: t("operator.history.requestedFor", {
        time: formats.dayAndTime(scheduledFor, zone),
      }),
    };
  if (status === "accepted" && entry.by === "operator")
    return { ...line, title: t("operator.history.assigned", { name }) };
  if (entry.cancelCause === "payment_failed")
    return { ...line, title: t("operator.history.paymentFailed") };
  return { ...line, title: t(`common.status.${status}`) };
}
