import { failureCode } from "@/lib/api/failure";
import { askToConfirm } from "@/lib/device/ask";
import { formatsFor } from "@/lib/format";
import { countryName } from "@/lib/format/country-name";
import { t } from "@/lib/i18n";
import { useLanguageStore } from "@/lib/stores/language";
import { markFailureShown } from "@/lib/writes/unshown-failures";
import { loadFormRules } from "./load-rules";

/** Shows the number as it was read, with its country, since a wrong country is the commonest slip. */
async function askIfRight(phone: string): Promise<boolean> {
  const rules = await loadFormRules();
  const country = rules.countryOfPhone(phone);
  const number = formatsFor().ltr(rules.groupedPhone(phone));
  const { language } = useLanguageStore.getState();
  return askToConfirm({
    title: t("auth.doubtful.title"),
    message: t("auth.doubtful.explained", {
      number: country
        ? `${number} (${countryName(country, language)})`
        : number,
    }),
    confirmLabel: t("auth.doubtful.confirm"),
    cancelLabel: t("auth.doubtful.change"),
  });
}

/** Sends a request that holds a new number, and once more if the server doubts it and the person vouches for it. */
export async function withPhoneCheck<Reply>(
  phone: string | null | undefined,
  send: (phoneConfirmed?: true) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await send();
  } catch (error) {
    if (!phone || failureCode(error) !== "phone_doubtful") throw error;
    markFailureShown(error);
    if (await askIfRight(phone)) return send(true);
    throw error;
  }
}

/** The same question for a number that reaches the server only later, inside an address. */
export async function mayKeepPhone(phone: string): Promise<boolean> {
  const rules = await loadFormRules();
  return rules.isValidPhoneNumber(phone) || askIfRight(phone);
}
