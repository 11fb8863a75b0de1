/** Mapbox is for phones; browsers get the plain map. */
export const StreetMap = undefined;
