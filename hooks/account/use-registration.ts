import { api } from "@/lib/api";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import {
  emptyPhone,
  phoneToSend,
  type TypedPhone,
} from "@/lib/forms/typed-phone";
import { enterAccount } from "@/lib/session/actions";
import type { Role } from "@/shared/vocabulary";
import { useForm, type FormState } from "@/hooks/use-form";
import { useLanguage, useT } from "@/hooks/use-language";

type Registration = TypedPhone & {
  role: Role;
  name: string;
  password: string;
  referralCode: string;
  setupCode: string;
};

/** With a set-up code, the form starts as the first operator's. */
export function useRegistration(setupCode = ""): FormState<Registration> {
  const t = useT();
  const language = useLanguage();
  const initial: Registration = {
    role: setupCode ? "operator" : "customer",
    name: "",
    ...emptyPhone(),
    password: "",
    referralCode: "",
    setupCode,
  };

  return useForm({
    route: "POST /auth/register",
    initial,
    toBody: (values, rules) => ({
      ...values,
      phone: phoneToSend(values, rules),
      // The code that is out of sight is not sent.
      [values.role === "operator" ? "referralCode" : "setupCode"]: null,
      language,
    }),
    messages: {
      name: t("auth.nameRule"),
      phone: t("auth.phoneRule"),
      password: t("auth.passwordRule"),
      referralCode: t("errors.referral_unknown"),
      setupCode: t("auth.setupCodeWrong"),
    },
    failureFields: { phone_taken: "phone", referral_unknown: "referralCode" },
    onSubmit: async (body) => {
      const signedIn = await api("POST /auth/register", { body }).catch(
        (error: unknown) => {
          throw failureCode(error) === "forbidden"
            ? new ApiFailure("invalid_request", "setupCode")
            : error;
        },
      );
      await enterAccount(signedIn);
    },
  });
}
