import { deviceRegion } from "./locale";

/** From Unicode CLDR 48. Browsers disagree on how to ask for it, and some cannot say. */
const REGIONS_BY_FIRST_DAY = {
  0: "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW",
  5: "MV",
  6: "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY",
};

/** 0 is Sunday, as in `Date.getUTCDay`. */
export function firstDayOfWeek(): number {
  const region = deviceRegion();
  const found = Object.entries(REGIONS_BY_FIRST_DAY).find(
    ([, regions]) => region && regions.includes(region),
  );
  return Number(found?.[0] ?? 1);
}
