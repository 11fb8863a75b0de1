import type { Area } from "../types";

export const notifications: Area<"notifications"> = {
  channel: "الحجوزات والمهام",
  customer: {
    accepted: "قبل %{name} حجزك",
    en_route: "%{name} في الطريق إليك",
    arrived: "وصل %{name}",
    in_progress: "بدأ %{name} العمل",
    completed: "اكتمل العمل. كيف كانت تجربتك؟",
    expired: "لم نجد مقدّم خدمة في الوقت المحدد",
    cancelled: "أُلغي حجزك",
    provider_dropped: "تعذّر حضور مقدّم الخدمة، ونبحث لك عن غيره",
    payment_failed: "رُفضت بطاقتك فأُلغي الحجز",
    late: "تأخر %{name} عن الموعد",
  },
  provider: {
    customer: "ألغى العميل هذه المهمة",
    operator: "ألغى المشغّل هذه المهمة",
    rescheduled: "غيّر العميل موعد هذه المهمة فلم تعد مسندة إليك",
    payment_failed: "أُلغيت هذه المهمة لأن البطاقة رُفضت",
    late: "تأخرت عن هذه المهمة",
  },
  offer: {
    now: "مهمة جديدة الآن",
    scheduled: "مهمة جديدة: %{time}",
  },
  message: "رسالة من %{name}",
  newMessage: "رسالة جديدة",
  reminder: {
    customer: "موعد حجزك بعد ساعة",
    provider: "انطلق قبل %{time}",
  },
  silence: {
    title: "لا يمكن أن تصلك مهام",
    body: "لم يصلنا موقعك منذ دقائق. افتح التطبيق لتصلك المهام من جديد.",
  },
  sharing: {
    online: "أنت متصل",
    onlineBody: "يُستخدم موقعك لإيجاد مهام قريبة منك.",
    trip: "في الطريق إلى مهمة",
    tripBody: "يرى العميل موقعك حتى تصل.",
  },
};
