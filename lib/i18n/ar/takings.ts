import type { Area } from "../types";

export const takings: Area<"takings"> = {
  title: "الإيرادات",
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
    zero: "%{count} عمل",
    one: "عمل واحد",
    two: "عملان",
    few: "%{count} أعمال",
    many: "%{count} عملًا",
    other: "%{count} عمل",
  },
  shares: {
    cash: "نقدًا",
    card: "بطاقة وغيرها",
    unpaid: "غير مدفوع",
  },
  bestDay: "أفضل يوم: %{amount}",
  byProvider: "حسب مقدّم الخدمة",
  export: "تصدير",
  none: "لا أعمال مكتملة",
  noneHint: "يُحتسب العمل في يوم اكتماله. جرّب فترة أخرى.",
};
