import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "حجزك",
  receipt: "الإيصال",
  timeline: "التقدّم",
  reason: "السبب",
  reasonGiven: "السبب: %{reason}",
  unrated: "جديد",
  carriedOver: "يحل هذا الحجز محله بالعنوان والملاحظة والسعر نفسها.",
  waiting: {
    title: "مطلوب لموعد %{time}",
    next: "لا يوجد مقدّم خدمة بعد. نبدأ البحث %{time}.",
  },
  searching: {
    title: "نبحث لك عن مقدّم خدمة",
    next: "نسأل الأقرب إليك واحدًا تلو الآخر.",
    until: "نواصل البحث حتى موعدك: %{time}.",
    left: "الوقت المتبقي للبحث",
  },
  accepted: {
    title: "قبل %{name} طلبك",
    next: "سينطلق قريبًا.",
    at: "موعد الوصول: %{time}.",
  },
  en_route: {
    title: "%{name} في الطريق",
    next: "تابع الرحلة على الخريطة.",
  },
  arrived: {
    title: "وصل %{name}",
    next: "استقبله في العنوان ليبدأ العمل.",
  },
  in_progress: {
    title: "%{name} يعمل الآن",
    next: "تدفع عند انتهاء العمل.",
  },
  completed: {
    title: "اكتمل العمل",
    next: "شكرًا لك. إيصالك أدناه.",
  },
  expired: {
    title: "لم يقبل أحد في الوقت المحدد",
    next: "لم يُخصم منك شيء. حاول مجددًا أو اختر وقتًا آخر.",
  },
  late: {
    title: "%{name} متأخر",
    next: "اتصل به، أو نبحث عن غيره الآن بالسعر نفسه.",
  },
  ended: {
    customer: "ألغيت هذا الحجز",
    provider: "ألغى مقدّم الخدمة الحجز",
    operator: "ألغى فريقنا هذا الحجز",
    rescheduled: "غيّرت موعد حجزك",
    provider_dropped: "لم يعد بإمكان مقدّم الخدمة الحضور",
    payment_failed: "أُلغي الحجز: رُفضت بطاقتك",
    free: "لم يُخصم منك شيء ويمكنك الحجز مجددًا.",
    replaced: "حلّ محله حجز جديد بالسعر نفسه.",
    late: "طلبت مقدّم خدمة آخر",
  },
  trip: {
    eta: "يصل خلال نحو %{duration}",
    stale: "آخر تحديث قبل %{seconds} ث",
    waiting: "بانتظار موقعه…",
    notStarted: "سيظهر هنا عند انطلاقه.",
  },
  payment: {
    pending: "يُدفع عند انتهاء العمل",
    authorized: "محجوز ويُخصم عند الانتهاء",
    collecting: "جارٍ الخصم",
    paid: "مدفوع",
    released: "لم يُخصم",
    unpaid: "غير مدفوع: تعذّر الخصم من البطاقة",
    nothing: "لا شيء للدفع",
  },
  action: {
    reschedule: "تغيير الموعد",
    someoneElse: "ابحث عن شخص آخر",
    again: "احجز مجددًا",
    rate: "قيّم العمل",
    open: "عرض الحجز",
    openNew: "عرض الحجز الجديد",
  },
  cancel: {
    title: "هل تريد إلغاء هذا الحجز؟",
    confirm: "إلغاء الحجز",
    keep: "إبقاء الحجز",
  },
};
