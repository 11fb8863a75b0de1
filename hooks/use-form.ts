import { useRef, useState } from "react";
import {
  ApiFailure,
  failureText,
  type ApiFailureCode,
} from "@/lib/api/failure";
import { loadFormRules, type FormRules } from "@/lib/forms/load-rules";
import { reportFailure } from "@/lib/writes/unshown-failures";
import type { ParsedInput, RouteInput } from "@/shared/contract";
import { useFailureShown, useFailureText } from "./use-failure";
import { useT } from "./use-language";

type FormRoute = {
  [Name in keyof FormRules["routes"]]: "body" extends keyof RouteInput<Name>
    ? Name
    : never;
}[keyof FormRules["routes"]];

type BodyOf<Input> = Input extends { body: infer Body } ? Body : never;
type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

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

type Focusable = { focus: () => void };

/** Kept as its cause rather than its words, which follow the language. */
type Fault = "checked" | "refused" | ApiFailure;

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
    ref: (input: Focusable | null) => void;
  };
  focus: (name: keyof Values) => void;
  submit: () => Promise<void>;
};

export function useForm<Name extends FormRoute, Values extends object>(
  options: FormOptions<Name, Values>,
): FormState<Values> {
  type Field = keyof Values;
  type Faults = Partial<Record<Field, Fault>>;

  const t = useT();
  const [initial] = useState(options.initial);
  const [values, setValues] = useState(initial);
  const [faults, setFaults] = useState<Faults>({});
  const [failure, setFailure] = useState<unknown>();
  const [fieldFailure, setFieldFailure] = useState<unknown>();
  const failureMessage = useFailureText(failure);
  useFailureShown(fieldFailure);
  const [submitting, setSubmitting] = useState(false);
  const [inputs] = useState(() => new Map<Field, Focusable | null>());
  // State lags a render behind, which is long enough for a double tap.
  const underWay = useRef(false);

  const fields = Object.keys(values) as Field[];
  const fieldAt = (path: unknown) =>
    fields.find((name) => name === String(path).split(".")[0]);
  const focus = (field: Field) => inputs.get(field)?.focus();

  function errorOf(field: Field): string | undefined {
    const fault = faults[field];
    if (!fault) return undefined;
    if (fault === "checked") return options.check?.(values)[field];
    if (fault !== "refused") return failureText(fault, t);
    return (
      options.messages?.[field] ??
      t(values[field] === "" ? "errors.required" : "errors.invalidField")
    );
  }

  function set<Changed extends Field>(field: Changed, value: Values[Changed]) {
    setValues((before) => ({ ...before, [field]: value }));
    setFaults((before) => ({ ...before, [field]: undefined }));
  }

  /** Focusing the first faulty field scrolls it into view. Gives whether there was one. */
  function mark(found: Faults): boolean {
    setFaults(found);
    const first = fields.find((field) => found[field]);
    if (first) focus(first);
    return first !== undefined;
  }

  async function validateAndSend(): Promise<void> {
    const rules = await loadFormRules();
    const { body: schema } = rules.routes[options.route as FormRoute];
    const parsed = schema.safeParse(options.toBody?.(values, rules) ?? values);
    const checked = options.check?.(values);

    const found: Faults = {};
    for (const field of fields) {
      if (checked?.[field]) found[field] = "checked";
      else if (parsed.error?.issues.some(({ path }) => path[0] === field))
        found[field] = "refused";
    }
    if (mark(found)) return;
    if (!parsed.success) throw new ApiFailure("invalid_request");
    await options.onSubmit(parsed.data as BodyOf<ParsedInput<Name>>, values);
  }

  function show(error: unknown): void {
    reportFailure(error);
    if (!(error instanceof ApiFailure)) return setFailure(error);
    const named = options.failureFields?.[error.code];
    const field = named ?? fieldAt(error.field);
    if (!field) return setFailure(error);
    setFieldFailure(error);
    mark({ [field]: named ? error : "refused" } as Faults);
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
    errors: Object.fromEntries(
      fields.map((field) => [field, errorOf(field)]),
    ) as FieldErrors<Values>,
    failure: failureMessage,
    submitting,
    edited: JSON.stringify(values) !== JSON.stringify(initial),
    set,
    field: (name) => ({
      value: String(values[name]),
      error: errorOf(name),
      onChangeText: (text) => set(name, text as Values[Field]),
      ref: (input) => void inputs.set(name, input),
    }),
    focus,
    submit,
  };
}
