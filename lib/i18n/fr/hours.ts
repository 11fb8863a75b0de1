import type { Area } from "../types";

export const hours: Area<"hours"> = {
  firm: {
    title: "Horaires d’ouverture",
    hint: "Les clients peuvent réserver dans ces horaires, à l’heure de l’adresse de la mission.",
    always: "Toujours ouvert",
    off: "Fermé",
    dates: "Jours de fermeture",
    addDates: "Ajouter des jours de fermeture",
  },
  provider: {
    title: "Horaires de travail",
    hint: "Les créneaux ne sont réservés que dans ces horaires et ceux de l’entreprise. En ligne, les offres arrivent à toute heure.",
    always: "Dès que l’entreprise est ouverte",
    off: "Repos",
    dates: "Jours de congé",
    addDates: "Ajouter des jours de congé",
  },
  usualWeek: "Semaine type",
  aroundTheClock: "24 h sur 24",
  noHours: "Aucun horaire",
  emptyWeek:
    "Si tous les jours sont désactivés, aucun créneau ne peut être réservé.",
  range: "%{from} – %{to}",
  comma: ", ",
  from: "%{day}, de",
  to: "%{day}, à",
  edit: "Modifier les horaires : %{day}",
  remove: "Retirer %{what}",
  nextDay: "Se termine le lendemain",
  addBreak: "Ajouter une pause",
  copy: "Copier sur les autres jours",
  previousMonth: "Mois précédent",
  nextMonth: "Mois suivant",
  changedElsewhere:
    "Ces horaires ont été modifiés entre-temps sur un autre appareil. Enregistrer les remplace : %{hours}",
  affected: {
    title: {
      one: "Cela touche %{count} créneau réservé",
      other: "Cela touche %{count} créneaux réservés",
    },
    saveAnyway: "Enregistrer quand même",
    kept: "Une mission acceptée hors des nouveaux horaires. Elle est maintenue.",
    job: {
      colleague:
        "Une mission acceptée repart en recherche. Quelqu’un d’autre est libre.",
      nobody:
        "Une mission acceptée repart en recherche, et personne d’autre n’est libre.",
    },
    reservation: {
      colleague: "La réservation passe à quelqu’un d’autre.",
      nobody:
        "Personne d’autre n’est libre. Le client passe en liste d’attente et en est informé.",
    },
  },
};
