import type { Area } from "../types";

export const account: Area<"account"> = {
  general: "सामान्य",
  account: "खाता",
  language: "भाषा",
  languageWaits: "कनेक्शन लौटने पर ऐप %{language} में बदल जाएगा।",
  paymentMethods: "भुगतान के तरीके",
  paymentMethodsCaption: "आपके सहेजे कार्ड",
  emergencyCaption: "आपकी जगह के ज़रूरी नंबर",
  editProfile: "प्रोफ़ाइल बदलें",
  phoneHint: "आप इसी नंबर से साइन इन करते हैं।",
  photo: {
    unreadable: "यह फ़ाइल फ़ोटो की तरह नहीं खुली। JPEG या PNG चुनें।",
    tooManyPixels: "इस फ़ोटो में बहुत ज़्यादा पिक्सेल हैं। छोटी फ़ोटो चुनें।",
  },
  passwordForPhone: "साइन इन वाला नंबर बदलने के लिए ज़रूरी है।",
  changePassword: "पासवर्ड बदलें",
  currentPassword: "मौजूदा पासवर्ड",
  newPassword: "नया पासवर्ड",
  passwordExplained: "पासवर्ड बदलने पर आप बाकी सभी डिवाइस से साइन आउट हो जाएँगे।",
  passwordChanged: "पासवर्ड बदल गया",
  signOut: "साइन आउट करें",
  signOutTitle: "साइन आउट करें?",
  signOutExplained: {
    customer: "आपकी बुकिंग बनी रहेंगी, पर यह डिवाइस उनकी याद नहीं दिलाएगा।",
    provider: "आप ऑफ़लाइन हो जाएँगे। स्वीकार किए काम आपके ही रहेंगे।",
    operator: "आपके न रहने पर भी बुकिंग चलती रहेंगी।",
  },
  deletion: {
    row: "मेरा खाता हटाएँ",
    title: "अपना खाता हटाएँ?",
    explained:
      "आपका नाम, नंबर, फ़ोटो, पते, नोट, संदेश और कार्ड तुरंत मिट जाएँगे और क्रेडिट खत्म हो जाएगा। पिछली बुकिंग की राशियाँ आपके नाम के बिना रहेंगी। इसे पलटा नहीं जा सकता।",
    confirm: "हमेशा के लिए हटाएँ",
    keep: "खाता रहने दें",
  },
  about: "संस्करण %{version} · शहरों के नाम GeoNames से (CC BY 4.0)",
};
