import type { Area } from "../types";

export const hours: Area<"hours"> = {
  firm: {
    title: "खुलने का समय",
    hint: "ग्राहक इन घंटों में समय आरक्षित कर सकते हैं, काम के पते की घड़ी के हिसाब से।",
    always: "हमेशा खुला",
    off: "बंद",
    dates: "बंद रहने की तारीखें",
    addDates: "बंद रहने की तारीखें जोड़ें",
  },
  provider: {
    title: "काम के घंटे",
    hint: "समय सिर्फ़ इन घंटों और कंपनी के घंटों के भीतर आरक्षित होता है। ऑनलाइन रहने पर ऑफ़र कभी भी आ सकते हैं।",
    always: "जब भी कंपनी खुली हो",
    off: "काम नहीं",
    dates: "छुट्टी के दिन",
    addDates: "छुट्टी के दिन जोड़ें",
  },
  usualWeek: "सामान्य हफ़्ता",
  aroundTheClock: "चौबीसों घंटे",
  noHours: "कोई घंटे नहीं",
  emptyWeek: "सभी दिन बंद होने पर कोई समय आरक्षित नहीं हो सकता।",
  range: "%{from} – %{to}",
  comma: ", ",
  from: "%{day}, से",
  to: "%{day}, तक",
  edit: "घंटे बदलें: %{day}",
  remove: "%{what} हटाएँ",
  nextDay: "अगले दिन खत्म होता है",
  addBreak: "ब्रेक जोड़ें",
  copy: "बाकी दिनों पर लागू करें",
  previousMonth: "पिछला महीना",
  nextMonth: "अगला महीना",
  changedElsewhere:
    "इस बीच ये घंटे दूसरे डिवाइस पर बदले गए। सहेजने पर ये बदल जाएँगे: %{hours}",
  affected: {
    title: {
      one: "इससे %{count} बुक किए समय पर असर पड़ेगा",
      other: "इससे %{count} बुक किए समयों पर असर पड़ेगा",
    },
    saveAnyway: "फिर भी सहेजें",
  },
};
