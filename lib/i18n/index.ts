import { useLanguageStore } from "@/lib/stores/language";
import type { Translate } from "./types";

export type { TextKey, Translate } from "./types";

/** In the current language, for code outside React. Components call `useT`, which redraws them. */
export const t: Translate = (key, ...values) =>
  useLanguageStore.getState().t(key, ...values);
