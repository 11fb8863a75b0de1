/** For a server that has no `MAPBOX_TOKEN`. */
export const BUNDLED_MAPBOX_TOKEN: string | undefined =
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export const canDrawStreets = (): boolean => true;
