import type { Area } from "../types";

export const notifications: Area<"notifications"> = {
  channel: "बुकिंग और काम",
  customer: {
    accepted: "%{name} ने आपकी बुकिंग स्वीकार की",
    en_route: "%{name} रास्ते में हैं",
    arrived: "%{name} पहुँच गए हैं",
    in_progress: "%{name} ने काम शुरू कर दिया है",
    completed: "काम पूरा हुआ। अनुभव कैसा रहा?",
    expired: "समय पर कोई सेवा प्रदाता नहीं मिला",
    cancelled: "आपकी बुकिंग रद्द हो गई",
    provider_dropped: "आपके सेवा प्रदाता नहीं आ सकते। हम दूसरा खोज रहे हैं",
    payment_failed: "आपका कार्ड अस्वीकार हुआ, इसलिए बुकिंग रद्द हो गई",
    late: "%{name} को देर हो रही है",
  },
  provider: {
    customer: "ग्राहक ने यह काम रद्द कर दिया",
    operator: "ऑपरेटर ने यह काम रद्द कर दिया",
    rescheduled: "ग्राहक ने इस काम का समय बदल दिया, इसलिए यह अब आपके पास नहीं है",
    payment_failed: "कार्ड अस्वीकार होने से यह काम रद्द हो गया",
    late: "आपको इस काम के लिए देर हो गई है",
  },
  offer: {
    now: "नया काम, अभी",
    scheduled: "नया काम: %{time}",
  },
  message: "%{name} का संदेश",
  newMessage: "नया संदेश",
  reminder: {
    customer: "आपकी बुकिंग एक घंटे में है",
    provider: "%{time} तक निकलें",
  },
  silence: {
    title: "आप तक कोई काम नहीं पहुँच सकता",
    body: "कुछ मिनटों से आपकी लोकेशन नहीं पहुँची है। फिर से काम पाने के लिए ऐप खोलें।",
  },
  sharing: {
    online: "आप ऑनलाइन हैं",
    onlineBody: "आपकी लोकेशन से आस-पास के काम खोजे जाते हैं।",
    trip: "काम के लिए रास्ते में",
    tripBody: "आपके पहुँचने तक ग्राहक आपकी लोकेशन देखता है।",
  },
};
