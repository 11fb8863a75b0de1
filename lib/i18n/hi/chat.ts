import type { Area } from "../types";

export const chat: Area<"chat"> = {
  title: "चैट",
  message: "संदेश",
  send: "भेजें",
  sending: "भेजा जा रहा है…",
  waiting: "कनेक्शन का इंतज़ार",
  failed: "नहीं भेजा गया",
  unread: { one: "%{count} बिना पढ़ा संदेश", other: "%{count} बिना पढ़े संदेश" },
  none: "अभी कोई संदेश नहीं",
  noneHint: "काम के बारे में लिखें, जैसे पार्किंग या दरवाज़ा।",
  closed: "यह चैट बंद है। आप इसे पढ़ सकते हैं।",
  notYet: "प्रदाता के स्वीकार करने पर चैट खुलती है।",
  rate: {
    title: "काम को रेट करें",
    question: "%{name} का काम कैसा रहा?",
    stars: "5 में से %{stars} स्टार",
    choose: "1 से 5 स्टार चुनें",
    comment: "टिप्पणी (वैकल्पिक)",
    submit: "सबमिट करें",
    skip: "छोड़ें",
    thanks: "रेटिंग के लिए धन्यवाद",
    notYet: "केवल पूरे हुए काम को रेट किया जा सकता है",
  },
};
