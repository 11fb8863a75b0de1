/** What people type for a country that is no part of its official name. For searching only. */
export const OTHER_COUNTRY_NAMES: Record<string, string> = {
  AE: "UAE U.A.E. EAU Dubai Abu Dhabi",
  CD: "DRC RDC Democratic Republic of the Congo",
  CI: "Ivory Coast",
  CV: "Cabo Verde",
  CZ: "Czech Republic",
  GB: "UK U.K. Great Britain England Scotland Wales Northern Ireland Inglaterra Angleterre بريطانيا ब्रिटेन",
  IN: "Bharat",
  KR: "Republic of Korea",
  NL: "Holland Holanda Hollande",
  SA: "KSA",
  SZ: "Swaziland",
  TL: "East Timor",
  TR: "Turkey",
  US: "USA U.S.A. United States of America EEUU EE.UU. EUA أمريكا अमेरिका",
};
