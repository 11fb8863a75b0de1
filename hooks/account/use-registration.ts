import { useForm, type FormState } from "@/hooks/use-form";
import { useLanguage, useT } from "@/hooks/use-language";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import { useRegister } from "@/lib/data/account";
import { showToast } from "@/lib/device/toast";
import { withPhoneCheck } from "@/lib/forms/doubtful-phone";
import {
  emptyPhone,
  phoneToSend,
  type TypedPhone,
} from "@/lib/forms/typed-phone";
import { markFailureShown } from "@/lib/writes/unshown-failures";
import type { Role } from "@/shared/vocabulary";

type Registration = TypedPhone & {
  role: Role;
  name: string;
  password: string;
  referralCode: string;
  setupCode: string;
};

function blameSetupCode(error: unknown): never {
  if (failureCode(error) !== "forbidden") throw error;
  markFailureShown(error);
  throw new ApiFailure("invalid_request", "setupCode");
}

/** With a set-up code, the form starts as the first operator's. */
export function useRegistration(setupCode = ""): {
  form: FormState<Registration>;
  phoneTaken: boolean;
} {
  const t = useT();
  const language = useLanguage();
  const register = useRegister();
  const initial: Registration = {
    role: setupCode ? "operator" : "customer",
    name: "",
    ...emptyPhone(),
    password: "",
    referralCode: "",
    setupCode,
  };

  const form = useForm({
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
    failureFields: {
      phone_taken: "phone",
      phone_doubtful: "phone",
      referral_unknown: "referralCode",
    },
    onSubmit: async (body) => {
      const { user } = await withPhoneCheck(body.phone, (phoneConfirmed) =>
        register.mutateAsync({ ...body, phoneConfirmed }),
      ).catch(blameSetupCode);
      if (user.role !== body.role || user.name !== body.name)
        showToast(t("common.write.earlierTry"));
    },
  });
  const taken = failureCode(register.error) === "phone_taken";
  return { form, phoneTaken: taken && Boolean(form.errors.phone) };
}
