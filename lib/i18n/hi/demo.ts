import type { Area } from "../types";

export const demo: Area<"demo"> = {
  tryAs: "डेमो इस रूप में आज़माएँ",
  sample: {
    customer: "नमूना ग्राहक",
    provider: "नमूना सेवा प्रदाता",
    operator: "नमूना ऑपरेटर",
  },
  clock: "डेमो · %{time}",
  skip: "आगे बढ़ाएँ",
  skipExplained:
    "डेमो की घड़ी सबके लिए आगे बढ़ती है, ताकि तय बुकिंग का इंतज़ार न करना पड़े।",
  until: {
    search: "खोज शुरू होने तक",
    trip: "यात्रा शुरू हो सकने तक",
  },
};
