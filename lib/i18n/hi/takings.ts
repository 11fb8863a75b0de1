import type { Area } from "../types";

export const takings: Area<"takings"> = {
  own: "मेरी आमदनी",
  ownWeek: "इस हफ़्ते %{amount}",
  inCash: "%{amount} नकद",
  period: "अवधि",
  periods: {
    today: "आज",
    thisWeek: "यह हफ़्ता",
    lastWeek: "पिछला हफ़्ता",
    month: "महीना",
  },
  earlierMonth: "पिछला महीना",
  laterMonth: "अगला महीना",
  total: "कुल",
  jobs: {
    one: "%{count} काम",
    other: "%{count} काम",
  },
  shares: {
    cash: "नकद",
    card: "कार्ड व अन्य",
    unpaid: "बकाया",
  },
  bestDay: "सबसे अच्छा दिन: %{amount}",
  byProvider: "सेवा प्रदाता के अनुसार",
  export: "एक्सपोर्ट",
  none: "कोई काम पूरा नहीं हुआ",
  noneHint: "काम उसी दिन गिना जाता है जिस दिन पूरा हो। दूसरी अवधि चुनें।",
};
