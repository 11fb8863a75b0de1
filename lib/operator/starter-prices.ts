/** Round guesses at an hour's call-out, in whole units. They only fill the form, where the operator sees and edits them. */
const HOURLY = [
  { currency: "USD", price: 80, regions: "US" },
  {
    currency: "EUR",
    price: 60,
    regions: "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK",
  },
  { currency: "GBP", price: 60, regions: "GB" },
  { currency: "INR", price: 400, regions: "IN" },
  { currency: "SAR", price: 120, regions: "SA" },
  { currency: "AED", price: 140, regions: "AE" },
  { currency: "MXN", price: 500, regions: "MX" },
  { currency: "CAD", price: 100, regions: "CA" },
  { currency: "AUD", price: 120, regions: "AU" },
  { currency: "CHF", price: 120, regions: "CH" },
  { currency: "EGP", price: 300, regions: "EG" },
  { currency: "MAD", price: 200, regions: "MA" },
  { currency: "KWD", price: 12, regions: "KW" },
  { currency: "JPY", price: 8000, regions: "JP" },
];

export const COMMON_CURRENCIES = HOURLY.slice(0, 5).map(
  ({ currency }) => currency,
);

export const currencyOfRegion = (region: string | undefined): string =>
  HOURLY.find(({ regions }) => region && regions.includes(region))?.currency ??
  "";

/** Empty for a currency with no guess, since a wrong scale is worse than none. */
export function starterPrice(currency: string, minutes: number): string {
  const hourly = HOURLY.find((row) => row.currency === currency)?.price;
  return hourly ? String(Math.round((hourly * minutes) / 60)) : "";
}
