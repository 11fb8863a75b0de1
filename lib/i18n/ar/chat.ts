import type { Area } from "../types";

export const chat: Area<"chat"> = {
  title: "المحادثة",
  message: "رسالة",
  send: "إرسال",
  sending: "جارٍ الإرسال…",
  waiting: "بانتظار الاتصال",
  failed: "لم تُرسل",
  unread: {
    one: "رسالة واحدة غير مقروءة",
    two: "رسالتان غير مقروءتين",
    few: "%{count} رسائل غير مقروءة",
    other: "%{count} رسالة غير مقروءة",
  },
  none: "لا رسائل بعد",
  noneHint: "اكتب عن المهمة، مثل مكان الوقوف أو الباب.",
  closed: "أُغلقت هذه المحادثة، ويمكنك قراءتها.",
  notYet: "تُفتح المحادثة عند قبول مقدّم الخدمة.",
  rate: {
    title: "قيّم الخدمة",
    question: "كيف كان عمل %{name}؟",
    stars: "%{stars} من 5 نجوم",
    choose: "اختر من 1 إلى 5 نجوم",
    comment: "تعليق (اختياري)",
    submit: "إرسال",
    skip: "تخطٍّ",
    thanks: "شكرًا على تقييمك",
    notYet: "يمكن تقييم الخدمات المكتملة فقط",
  },
};
