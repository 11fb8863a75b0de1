import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "आपकी बुकिंग",
  receipt: "रसीद",
  timeline: "प्रगति",
  reason: "कारण",
  reasonGiven: "कारण: %{reason}",
  unrated: "नए",
  carriedOver: "अब यह बुकिंग लागू है; पता, नोट और कीमत वही हैं।",
  waiting: {
    title: "%{time} के लिए अनुरोध",
    next: "अभी कोई प्रदाता नहीं। खोज %{time} शुरू होगी।",
  },
  searching: {
    title: "प्रदाता खोज रहे हैं",
    next: "हम नज़दीकी प्रदाताओं से एक-एक कर पूछ रहे हैं।",
    until: "हम आपके समय तक खोजते रहेंगे: %{time}।",
    left: "खोज का बचा समय",
  },
  accepted: {
    title: "%{name} ने स्वीकार किया",
    next: "वे जल्द निकलेंगे।",
    at: "आने का समय: %{time}।",
  },
  en_route: {
    title: "%{name} रास्ते में हैं",
    next: "नक्शे पर सफ़र देखें।",
  },
  arrived: {
    title: "%{name} पहुँच गए हैं",
    next: "पते पर उनसे मिलें, ताकि काम शुरू हो।",
  },
  in_progress: {
    title: "%{name} काम कर रहे हैं",
    next: "काम पूरा होने पर भुगतान होगा।",
  },
  completed: {
    title: "काम पूरा हुआ",
    next: "धन्यवाद। रसीद नीचे है।",
  },
  expired: {
    title: "समय पर किसी ने स्वीकार नहीं किया",
    next: "कोई शुल्क नहीं लगा। फिर कोशिश करें या दूसरा समय चुनें।",
  },
  late: {
    title: "%{name} को देर हो रही है",
    next: "उन्हें कॉल करें, या हम उसी कीमत पर अभी किसी और को खोजें।",
  },
  ended: {
    customer: "आपने यह बुकिंग रद्द की",
    provider: "प्रदाता ने रद्द किया",
    operator: "हमारी टीम ने बुकिंग रद्द की",
    rescheduled: "आपने बुकिंग का समय बदला",
    provider_dropped: "प्रदाता अब नहीं आ सकते",
    payment_failed: "रद्द: आपका कार्ड अस्वीकार हुआ",
    free: "कोई शुल्क नहीं लगा। आप फिर बुक कर सकते हैं।",
    replaced: "इसकी जगह उसी कीमत पर नई बुकिंग बनी है।",
  },
  trip: {
    eta: "लगभग %{duration} दूर",
    stale: "पिछला अपडेट %{seconds} सेकंड पहले",
    waiting: "उनकी लोकेशन का इंतज़ार है…",
    notStarted: "निकलते ही वे यहाँ दिखेंगे।",
  },
  payment: {
    pending: "काम पूरा होने पर देय",
    authorized: "होल्ड पर, काम के बाद कटेगा",
    collecting: "भुगतान हो रहा है",
    paid: "भुगतान हो गया",
    released: "शुल्क नहीं लगा",
    unpaid: "बकाया: कार्ड से भुगतान नहीं हो सका",
    nothing: "कुछ नहीं देना है",
  },
  action: {
    reschedule: "समय बदलें",
    someoneElse: "किसी और को खोजें",
    again: "फिर बुक करें",
    rate: "रेटिंग दें",
    open: "बुकिंग देखें",
    openNew: "नई बुकिंग देखें",
  },
  cancel: {
    title: "यह बुकिंग रद्द करें?",
    confirm: "बुकिंग रद्द करें",
    keep: "बुकिंग रखें",
  },
};
