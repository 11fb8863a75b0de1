import type { ServiceType } from "./contract";

/** What a new firm, and the demo, start with. Prices depend on the currency, so they are set apart. */
export const STARTER_SERVICES = [
  {
    nameByLang: {
      en: "Electrician",
      es: "Electricista",
      fr: "Électricien",
      ar: "كهربائي",
      hi: "इलेक्ट्रीशियन",
    },
    icon: "lightning-bolt",
    durationMinutes: 60,
  },
  {
    nameByLang: {
      en: "Plumber",
      es: "Fontanero",
      fr: "Plombier",
      ar: "سبّاك",
      hi: "प्लंबर",
    },
    icon: "pipe-wrench",
    durationMinutes: 60,
  },
  {
    nameByLang: {
      en: "Mechanic",
      es: "Mecánico",
      fr: "Mécanicien",
      ar: "ميكانيكي",
      hi: "मैकेनिक",
    },
    icon: "car-wrench",
    durationMinutes: 90,
  },
  {
    nameByLang: {
      en: "Locksmith",
      es: "Cerrajero",
      fr: "Serrurier",
      ar: "فنّي أقفال",
      hi: "ताला मिस्त्री",
    },
    icon: "key-variant",
    durationMinutes: 45,
  },
] as const satisfies readonly Pick<
  ServiceType,
  "nameByLang" | "icon" | "durationMinutes"
>[];
