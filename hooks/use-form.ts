import { useRef, useState } from "react";
import {
  ApiFailure,
  failureText,
  type ApiFailureCode,
} from "@/lib/api/failure";
import { loadFormRules, type FormRules } from "@/lib/forms/load-rules";
import type { ParsedInput, RouteInput } from "@/shared/contract";
import { useT } from "./use-language";

type FormRoute = {
  [Name in keyof FormRules["routes"]]: "body" extends keyof RouteInput<Name>
    ? Name
    : never;
}[keyof FormRules["routes"]];

type BodyOf<Input> = Input extends { body: infer Body } ? Body : never;
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

type FormOptions<Name extends FormRoute, Values> = {
  /** Its body's schema validates the form. Name the fields after the body's. */
  route: Name;
  initial: Values;
  /** Turns what was typed into the body, if they differ. */
  toBody?: (values: Values, rules: FormRules) => BodyOf<RouteInput<Name>>;
  /** Errors that the schema cannot see, such as an amount that could not be read. */
  check?: (values: Values) => FieldErrors<Values>;
  /** What to say when the schema refuses a field. */
  messages?: FieldErrors<Values>;
  /** Failures that belong beside a field rather than above the button. */
  failureFields?: Partial<Record<ApiFailureCode, keyof Values>>;
  onSubmit: (
    body: BodyOf<ParsedInput<Name>>,
    values: Values,
  ) => Promise<unknown>;
};

export type FormState<Values> = {
  values: Values;
  errors: FieldErrors<Values>;
  /** A failure that belongs to no field. */
  failure: string | undefined;
  submitting: boolean;
  /** Whether anything differs from the initial values. */
  edited: boolean;
  set: <Field extends keyof Values>(field: Field, value: Values[Field]) => void;
  /** Props for a `TextField`. */
  field: (name: keyof Values) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  submit: () => Promise<void>;
};

export function useForm<Name extends FormRoute, Values extends object>(
  options: FormOptions<Name, Values>,
): FormState<Values> {
  const t = useT();
  const [initial] = useState(options.initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors<Values>>({});
  const [failure, setFailure] = useState<unknown>();
  const [submitting, setSubmitting] = useState(false);
  // State lags a render behind, which is long enough for a double tap.
  const underWay = useRef(false);

  function set<Field extends keyof Values>(field: Field, value: Values[Field]) {
    setValues((before) => ({ ...before, [field]: value }));
    setErrors((before) => ({ ...before, [field]: undefined }));
  }

  const fieldAt = (path: unknown) =>
    Object.keys(values).find((name) => name === String(path).split(".")[0]) as
      keyof Values | undefined;

  const refusal = (field: keyof Values): string =>
    options.messages?.[field] ??
    t(values[field] === "" ? "errors.required" : "errors.invalidField");

  async function validateAndSend(): Promise<void> {
    const rules = await loadFormRules();
    const { body: schema } = rules.routes[options.route as FormRoute];
    const parsed = schema.safeParse(options.toBody?.(values, rules) ?? values);

    const found: FieldErrors<Values> = { ...options.check?.(values) };
    for (const issue of parsed.error?.issues ?? []) {
      const field = fieldAt(issue.path[0]);
      if (field) found[field] ??= refusal(field);
    }
    setErrors(found);
    if (Object.values(found).some(Boolean)) return;
    if (!parsed.success) throw new ApiFailure("invalid_request");
    await options.onSubmit(parsed.data as BodyOf<ParsedInput<Name>>, values);
  }

  function show(error: unknown): void {
    if (!(error instanceof ApiFailure)) return setFailure(error);
    const named = options.failureFields?.[error.code];
    const field = named ?? fieldAt(error.field);
    if (!field) return setFailure(error);
    const message = named ? failureText(error, t) : refusal(field);
    setErrors({ [field]: message } as FieldErrors<Values>);
  }

  async function submit(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setSubmitting(true);
    setFailure(undefined);
    await validateAndSend().catch(show);
    underWay.current = false;
    setSubmitting(false);
  }

  return {
    values,
    errors,
    failure: failure === undefined ? undefined : failureText(failure, t),
    submitting,
    edited: JSON.stringify(values) !== JSON.stringify(initial),
    set,
    field: (name) => ({
      value: String(values[name]),
      error: errors[name],
      onChangeText: (text) => set(name, text as Values[keyof Values]),
    }),
    submit,
  };
}
