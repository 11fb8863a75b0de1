import type { Area } from "../types";

export const notifications: Area<"notifications"> = {
  channel: "Réservations et missions",
  customer: {
    accepted: "%{name} a accepté votre réservation",
    en_route: "%{name} est en route",
    arrived: "%{name} est sur place",
    in_progress: "%{name} a commencé le travail",
    completed: "Le travail est terminé. Qu’en avez-vous pensé ?",
    expired: "Aucun prestataire n’a été trouvé à temps",
    cancelled: "Votre réservation a été annulée",
    provider_dropped:
      "Votre prestataire ne peut pas venir. Nous en cherchons un autre",
    payment_failed: "Votre carte a été refusée : la réservation est annulée",
    late: "%{name} est en retard",
  },
  provider: {
    customer: "Le client a annulé cette mission",
    operator: "Un opérateur a annulé cette mission",
    rescheduled:
      "Le client a déplacé cette mission : elle ne vous est plus attribuée",
    payment_failed: "Cette mission est annulée, car la carte a été refusée",
    late: "Vous êtes en retard pour cette mission",
  },
  offer: {
    now: "Nouvelle mission, maintenant",
    scheduled: "Nouvelle mission : %{time}",
  },
  message: "Message de %{name}",
  newMessage: "Nouveau message",
  reminder: {
    customer: "Votre réservation est dans une heure",
    provider: "Partez avant %{time}",
  },
  silence: {
    title: "Aucune mission ne peut vous parvenir",
    body: "Votre position ne nous parvient plus depuis quelques minutes. Ouvrez l’application pour recevoir de nouveau des missions.",
  },
  sharing: {
    online: "Vous êtes en ligne",
    onlineBody: "Votre position sert à trouver des missions près de vous.",
    trip: "En route vers une mission",
    tripBody: "Le client voit votre position jusqu’à votre arrivée.",
  },
};
