import type { Area } from "../types";

export const takings: Area<"takings"> = {
  own: "إيراداتي",
  ownWeek: "%{amount} هذا الأسبوع",
  inCash: "%{amount} نقدًا",
  period: "الفترة",
  periods: {
    today: "اليوم",
    thisWeek: "هذا الأسبوع",
    lastWeek: "الأسبوع الماضي",
    month: "شهر",
  },
  earlierMonth: "الشهر السابق",
  laterMonth: "الشهر التالي",
  total: "الإجمالي",
  jobs: {
    zero: "%{count} مهمة",
    one: "مهمة واحدة",
    two: "مهمتان",
    few: "%{count} مهام",
    many: "%{count} مهمة",
    other: "%{count} مهمة",
  },
  shares: {
    cash: "نقدًا",
    card: "بطاقة وغيرها",
    unpaid: "غير مدفوع",
  },
  bestDay: "أفضل يوم: %{amount}",
  byProvider: "حسب مقدّم الخدمة",
  export: "تصدير",
  none: "لا مهام مكتملة",
  noneHint: "تُحتسب المهمة في يوم اكتمالها. جرّب فترة أخرى.",
};
