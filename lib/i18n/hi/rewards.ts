import type { Area } from "../types";

export const rewards: Area<"rewards"> = {
  yourCode: "आपका रेफ़रल कोड",
  how: "दोस्त इसे साइन अप करते समय डाले। उसकी पहली बुकिंग पूरी होने पर आपको क्रेडिट मिलेगा।",
  share: "शेयर करें",
  invitation: "मेरे कोड से %{app} पर साइन अप करें: %{code}",
  referrals: "सफल रेफ़रल",
  balance: "उपलब्ध क्रेडिट",
  earned: "कमाया गया क्रेडिट",
  credit: "रेफ़रल इनाम",
  automatic: "क्रेडिट आपकी अगली बुकिंग में अपने आप लगता है।",
  none: "अभी कोई क्रेडिट नहीं",
};
