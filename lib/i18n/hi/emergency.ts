import type { Area } from "../types";

export const emergency: Area<"emergency"> = {
  change: "बदलें",
  chooseCountry: "देश चुनें",
  source: {
    here: "आप अभी यहाँ हैं",
    last: "आपकी पिछली जगह",
    region: "फ़ोन की क्षेत्र सेटिंग से",
    address: "आपके चुने पते का देश",
    chosen: "आपका चुना हुआ",
  },
  hint: "टैप करने पर डायलर खुलता है। कॉल आप ही लगाते हैं।",
  none: "इस देश की सूची नहीं है",
  notLoaded: "सूची अभी डाउनलोड नहीं हुई",
  try112: "112 आज़माएँ। कई मोबाइल नेटवर्क पर यह आपात सेवाओं से जोड़ता है।",
  noDialler: "डायलर नहीं खुला। फ़ोन से %{number} मिलाएँ।",
  labels: {
    general: "आपातकाल",
    police: "पुलिस",
    fire: "दमकल",
    ambulance: "एम्बुलेंस",
    coast: "तटरक्षक",
    gas: "गैस आपातकाल",
    power: "बिजली गुल",
  },
};
