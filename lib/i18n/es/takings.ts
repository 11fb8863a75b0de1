import type { Area } from "../types";

export const takings: Area<"takings"> = {
  own: "Mi recaudación",
  ownWeek: "%{amount} esta semana",
  inCash: "%{amount} en efectivo",
  period: "Periodo",
  periods: {
    today: "Hoy",
    thisWeek: "Esta semana",
    lastWeek: "Semana pasada",
    month: "Mes",
  },
  earlierMonth: "Mes anterior",
  laterMonth: "Mes siguiente",
  total: "Total",
  jobs: {
    one: "%{count} trabajo",
    many: "%{count} de trabajos",
    other: "%{count} trabajos",
  },
  shares: {
    cash: "Efectivo",
    card: "Tarjeta y otros",
    unpaid: "Sin pagar",
  },
  bestDay: "Mejor día: %{amount}",
  byProvider: "Por profesional",
  export: "Exportar",
  none: "Ningún trabajo completado",
  noneHint: "Un trabajo cuenta el día en que se completa. Prueba otro periodo.",
};
