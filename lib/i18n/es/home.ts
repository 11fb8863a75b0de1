import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "Hola, %{name}",
  next: "Próxima reserva",
  services: "Reservar un servicio",
  noServices: "Aún no hay servicios disponibles",
  noServicesWhy: "Aparecerán aquí en cuanto se añadan.",
  locationDenied: "La ubicación está desactivada. Dinos dónde es el trabajo.",
  locationUnknown: "No encontramos tu ubicación. Dinos dónde es el trabajo.",
  openSettings: "Abrir Ajustes",
  address: {
    title: "¿Dónde es el trabajo?",
    enter: "Escribe la dirección",
    streetHint: "Calle, número, puerta",
    town: "Localidad",
    townHint: "Escribe y elige de la lista",
    noTown: "Sin resultados. Prueba con una localidad cercana más grande.",
    pickTown: "Elige una localidad",
    use: "Usar esta dirección",
    useDetected: "Usar mi ubicación",
    movePin: "Toca el mapa para poner el marcador en tu puerta.",
    earlier: "Direcciones anteriores",
    locating: "Buscando tu ubicación…",
    change: "Cambiar",
    source: {
      chosen: "Dirección elegida",
      detected: "Tu ubicación actual",
      earlier: "De tu última reserva",
    },
    tryLatin:
      "No se encontró ninguna localidad. Prueba con su nombre en letras latinas, como Cairo.",
  },
};
