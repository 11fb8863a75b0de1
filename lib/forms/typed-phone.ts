import { deviceRegion } from "@/lib/device/locale";
import type { FormRules } from "./load-rules";

/** A number as someone typed it, and the country that helps to read it. */
export type TypedPhone = { phone: string; country: string };

export const emptyPhone = (): TypedPhone => ({
  phone: "",
  country: deviceRegion() ?? "US",
});

/** E.164, or the text as typed, which the schema then refuses. */
export const phoneToSend = (
  { phone, country }: TypedPhone,
  rules: FormRules,
): string => rules.toE164(phone, country) ?? phone;
