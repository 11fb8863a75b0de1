/** A page may reach Mapbox only when its server has a token of its own. */
export const BUNDLED_MAPBOX_TOKEN: string | undefined = undefined;

let hasWebGl: boolean | undefined;

/** Asked before Mapbox's half a megabyte is downloaded. */
export function canDrawStreets(): boolean {
  return (hasWebGl ??=
    document.createElement("canvas").getContext("webgl2") !== null);
}
