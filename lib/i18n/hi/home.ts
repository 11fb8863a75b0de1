import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "नमस्ते, %{name}",
  next: "अगली बुकिंग",
  services: "सेवा बुक करें",
  noServices: "अभी कोई सेवा उपलब्ध नहीं है",
  noServicesWhy: "जुड़ते ही वे यहाँ दिखेंगी।",
};
