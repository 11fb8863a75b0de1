import type { Area } from "../types";

export const takings: Area<"takings"> = {
  own: "Mes recettes",
  ownWeek: "%{amount} cette semaine",
  inCash: "%{amount} en espèces",
  period: "Période",
  periods: {
    today: "Aujourd'hui",
    thisWeek: "Cette semaine",
    lastWeek: "Semaine passée",
    month: "Mois",
  },
  earlierMonth: "Mois précédent",
  laterMonth: "Mois suivant",
  total: "Total",
  jobs: {
    one: "%{count} mission",
    many: "%{count} de missions",
    other: "%{count} missions",
  },
  shares: {
    cash: "Espèces",
    card: "Carte et autres",
    unpaid: "Impayé",
  },
  bestDay: "Meilleur jour : %{amount}",
  byProvider: "Par prestataire",
  export: "Exporter",
  none: "Aucune mission terminée",
  noneHint:
    "Une mission compte le jour où elle est terminée. Essayez une autre période.",
};
