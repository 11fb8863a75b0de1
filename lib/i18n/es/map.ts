import type { Area } from "../types";

export const map: Area<"map"> = {
  withPin: "Mapa con un marcador en la dirección",
  withProvider: "Mapa de la dirección y la posición del profesional",
  zoomIn: "Acercar",
  zoomOut: "Alejar",
  moveByButtons: "Mover el marcador con botones",
  move: {
    north: "Mover el marcador %{length} m al norte",
    south: "Mover el marcador %{length} m al sur",
    east: "Mover el marcador %{length} m al este",
    west: "Mover el marcador %{length} m al oeste",
  },
  metres: "%{length} m",
  kilometres: "%{length} km",
};
