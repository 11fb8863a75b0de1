import { bookings, type BookingRow } from "@/drizzle/schema";
import type { Address } from "@/shared/contract";

/** These are shown, passed on and erased together. */
export const addressColumns = {
  lat: bookings.lat,
  lng: bookings.lng,
  addressLabel: bookings.addressLabel,
  countryCode: bookings.countryCode,
  approximate: bookings.approximate,
  directions: bookings.directions,
  onSiteName: bookings.onSiteName,
  onSitePhone: bookings.onSitePhone,
};
export type StoredAddress = Pick<BookingRow, keyof typeof addressColumns>;

export const storedAddress = (address: Address): StoredAddress => ({
  lat: address.lat,
  lng: address.lng,
  addressLabel: address.label,
  countryCode: address.countryCode,
  approximate: address.approximate ?? false,
  directions: address.directions || null,
  onSiteName: address.personOnSite?.name ?? null,
  onSitePhone: address.personOnSite?.phone ?? null,
});

export const presentAddress = (row: StoredAddress): Address => ({
  lat: row.lat,
  lng: row.lng,
  label: row.addressLabel,
  countryCode: row.countryCode,
  ...(row.approximate && { approximate: true }),
  ...(row.directions && { directions: row.directions }),
  ...(row.onSiteName &&
    row.onSitePhone && {
      personOnSite: { name: row.onSiteName, phone: row.onSitePhone },
    }),
});
