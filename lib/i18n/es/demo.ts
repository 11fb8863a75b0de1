import type { Area } from "../types";

export const demo: Area<"demo"> = {
  tryAs: "Prueba la demo como",
  sample: {
    customer: "Cliente de ejemplo",
    provider: "Profesional de ejemplo",
    operator: "Operador de ejemplo",
  },
  clock: "Demo · %{time}",
  skip: "Adelantar",
  skipExplained:
    "Adelanta el reloj de la demo para todos, así no tienes que esperar a una reserva programada.",
  until: {
    search: "Hasta que empiece la búsqueda",
    trip: "Hasta que pueda empezar el trayecto",
  },
};
