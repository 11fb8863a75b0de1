import type { Area } from "../types";

export const hours: Area<"hours"> = {
  firm: {
    title: "ساعات العمل",
    hint: "يمكن للعملاء الحجز ضمن هذه الساعات، بتوقيت عنوان المهمة.",
    always: "مفتوح دائمًا",
    off: "مغلق",
    dates: "أيام الإغلاق",
    addDates: "إضافة أيام إغلاق",
  },
  provider: {
    title: "ساعات الدوام",
    hint: "تُحجز المواعيد ضمن هذه الساعات وساعات الشركة معًا فقط. وعند الاتصال تصل العروض في أي وقت.",
    always: "كل ساعات عمل الشركة",
    off: "لا دوام",
    dates: "أيام الإجازة",
    addDates: "إضافة أيام إجازة",
  },
  usualWeek: "أسبوع معتاد",
  aroundTheClock: "على مدار الساعة",
  noHours: "لا ساعات",
  emptyWeek: "مع إيقاف كل الأيام لا يمكن حجز أي موعد.",
  range: "%{from} – %{to}",
  comma: "، ",
  from: "%{day}، من",
  to: "%{day}، إلى",
  edit: "تغيير الساعات: %{day}",
  remove: "إزالة %{what}",
  nextDay: "ينتهي في اليوم التالي",
  addBreak: "إضافة استراحة",
  copy: "نسخ إلى الأيام الأخرى",
  previousMonth: "الشهر السابق",
  nextMonth: "الشهر التالي",
  changedElsewhere:
    "تغيّرت هذه الساعات على جهاز آخر في الأثناء. الحفظ يستبدلها: %{hours}",
  affected: {
    title: {
      one: "يؤثر هذا في موعد محجوز واحد",
      other: "المواعيد المحجوزة المتأثرة: %{count}",
    },
    saveAnyway: "الحفظ على أي حال",
  },
};
