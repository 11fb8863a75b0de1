import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "नमस्ते, %{name}",
  next: "अगली बुकिंग",
  services: "सेवा बुक करें",
  noServices: "अभी कोई सेवा उपलब्ध नहीं है",
  noServicesWhy: "जुड़ते ही वे यहाँ दिखेंगी।",
  locationDenied: "लोकेशन बंद है, इसलिए बताएँ कि काम कहाँ है।",
  locationUnknown: "आपकी लोकेशन नहीं मिली, इसलिए बताएँ कि काम कहाँ है।",
  openSettings: "सेटिंग खोलें",
  address: {
    title: "काम कहाँ है?",
    enter: "पता लिखें",
    streetHint: "गली, मकान नंबर",
    town: "शहर या कस्बा",
    townHint: "लिखें, फिर सूची से चुनें",
    noTown: "कोई शहर नहीं मिला। पास का बड़ा शहर आज़माएँ।",
    pickTown: "शहर चुनें",
    use: "यह पता इस्तेमाल करें",
    useDetected: "मेरी लोकेशन लें",
    movePin: "पिन अपने दरवाज़े पर रखने के लिए नक्शे पर टैप करें।",
    earlier: "पिछले पते",
    locating: "लोकेशन खोज रहे हैं…",
    change: "बदलें",
    source: {
      chosen: "आपका चुना पता",
      detected: "आपकी मौजूदा लोकेशन",
      earlier: "पिछली बुकिंग से",
    },
    tryLatin: "कोई शहर नहीं मिला। नाम अंग्रेज़ी अक्षरों में लिखकर देखें, जैसे Jaipur।",
  },
};
