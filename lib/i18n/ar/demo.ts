import type { Area } from "../types";

export const demo: Area<"demo"> = {
  tryAs: "جرّب النسخة التجريبية بصفة",
  sample: {
    customer: "عميل تجريبي",
    provider: "مقدّم خدمة تجريبي",
    operator: "مشغّل تجريبي",
  },
  clock: "تجريبي · %{time}",
  skip: "تقديم الوقت",
  skipExplained: "يقدّم ساعة النسخة التجريبية للجميع، فلا تنتظر موعد الحجز.",
  until: {
    search: "إلى بدء البحث",
    trip: "إلى موعد إتاحة الرحلة",
  },
};
