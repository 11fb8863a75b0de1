import type { Area } from "../types";

export const auth: Area<"auth"> = {
  tagline: "कारीगर बुलाएँ, अभी या अपने समय पर",
  welcome: "अपने खाते में आएँ",
  signIn: "साइन इन करें",
  createAccount: "खाता बनाएँ",
  register: "खाता बनाएँ",
  signedOut: {
    unknown: "आप साइन आउट हो गए हैं। जारी रखने के लिए फिर साइन इन करें।",
    password: "आपका पासवर्ड बदल गया है। नए पासवर्ड से साइन इन करें।",
    deletion: "आपका खाता हटा दिया गया। आप कभी भी नया खाता बना सकते हैं।",
  },
  forgot: "पासवर्ड भूल गए? कंपनी आपको अस्थायी पासवर्ड दे सकती है।",
  phone: "फ़ोन नंबर",
  phoneRule: "पूरा नंबर लिखें और देश जाँचें।",
  doubtful: {
    title: "क्या यह नंबर सही है?",
    explained:
      "%{number} कुछ अलग लग रहा है। देश और हर अंक जाँच लें, वरना कॉल नहीं लगेगी।",
    confirm: "हाँ, सही है",
    change: "इसे सुधारें",
  },
  countryCode: "देश: %{country} %{code}",
  password: "पासवर्ड",
  passwordRule: "8 से 128 अक्षर रखें।",
  passwordMissing: "अपना पासवर्ड लिखें।",
  showTyping: "अक्षर दिखाएँ",
  hideTyping: "अक्षर छिपाएँ",
  name: "नाम",
  nameRule: "अधिकतम 100 अक्षरों का नाम लिखें।",
  maybeYours:
    "अगर यह आपका है, या पिछली कोशिश सफल हो गई थी, तो तब चुने पासवर्ड से साइन इन करें।",
  signInInstead: "साइन इन पर जाएँ",
  roleQuestion: "मैं हूँ",
  roles: {
    customer: "मुझे सेवा बुक करनी है",
    provider: "मुझे कंपनी की मंज़ूरी के बाद काम लेना है",
    operator: "मुझे यह कंपनी सेट अप करनी है",
  },
  details: "आपकी जानकारी",
  referralCode: "रेफ़रल कोड (वैकल्पिक)",
  haveSetupCode: "मेरे पास सेट-अप कोड है",
  setupCode: "सेट-अप कोड",
  setupCodeHint: "सर्वर शुरू होते समय इसे दिखाता है। यह एक बार चलता है।",
  setupCodeWrong: "सेट-अप कोड गलत है या इस्तेमाल हो चुका है।",
};
