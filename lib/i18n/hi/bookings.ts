import type { Area } from "../types";

export const bookings: Area<"bookings"> = {
  upcoming: {
    label: "आगामी",
    none: "कोई बुकिंग नहीं",
    hint: "अभी या 30 दिन आगे तक के लिए बुक करें।",
  },
  past: {
    label: "पिछली",
    none: "कोई पिछली बुकिंग नहीं",
    hint: "पूरे हुए काम और रसीदें यहाँ रहती हैं।",
  },
  cancel: {
    reason: "कारण",
    reasonHint: "ग्राहक और ऑपरेटर इसे पढ़ सकते हैं।",
    needsReason: "अधिकतम %{limit} अक्षरों में कारण बताएँ।",
  },
};
