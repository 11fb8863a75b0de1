import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "Hola, %{name}",
  next: "Próxima reserva",
  services: "Reservar un servicio",
  noServices: "Aún no hay servicios disponibles",
  noServicesWhy: "Aparecerán aquí en cuanto se añadan.",
};
