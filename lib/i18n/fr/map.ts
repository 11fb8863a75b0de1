import type { Area } from "../types";

export const map: Area<"map"> = {
  withPin: "Carte avec un repère sur l’adresse",
  withProvider: "Carte de l’adresse et de la position du prestataire",
  zoomIn: "Zoom avant",
  zoomOut: "Zoom arrière",
  moveByButtons: "Déplacer le repère avec des boutons",
  move: {
    north: "Déplacer le repère de %{length} m vers le nord",
    south: "Déplacer le repère de %{length} m vers le sud",
    east: "Déplacer le repère de %{length} m vers l’est",
    west: "Déplacer le repère de %{length} m vers l’ouest",
  },
  metres: "%{length} m",
  kilometres: "%{length} km",
};
