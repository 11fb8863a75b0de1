import type { Area } from "../types";

export const bookings: Area<"bookings"> = {
  upcoming: {
    label: "À venir",
    none: "Aucune réservation",
    hint: "Réservez pour maintenant ou jusqu’à 30 jours à l’avance.",
  },
  past: {
    label: "Passées",
    none: "Aucune réservation passée",
    hint: "Les interventions terminées et leurs reçus sont ici.",
  },
  cancel: {
    reason: "Motif",
    reasonHint: "Le client et l’opérateur peuvent le lire.",
    needsReason: "Indiquez un motif de %{limit} caractères au plus.",
  },
};
