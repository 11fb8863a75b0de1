import type { Area } from "../types";

export const bookings: Area<"bookings"> = {
  upcoming: {
    label: "القادمة",
    none: "لا توجد حجوزات",
    hint: "احجز الآن أو حتى 30 يومًا مقدمًا.",
  },
  past: {
    label: "السابقة",
    none: "لا توجد حجوزات سابقة",
    hint: "تُحفظ هنا الأعمال المنتهية وإيصالاتها.",
  },
  cancel: {
    reason: "السبب",
    reasonHint: "يمكن للعميل والمشغّل قراءته.",
    needsReason: "اذكر سببًا لا يتجاوز %{limit} حرف.",
  },
};
