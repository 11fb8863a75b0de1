import type { Area } from "../types";

export const notifications: Area<"notifications"> = {
  channel: "Réservations et missions",
  customer: {
    en_route: "%{name} est en route",
    arrived: "%{name} est sur place",
    in_progress: "%{name} a commencé le travail",
  },
  provider: {
    customer: "Le client a annulé cette mission",
    rescheduled:
      "Le client a déplacé cette mission : elle ne vous est plus attribuée",
    payment_failed: "Cette mission est annulée, car la carte a été refusée",
    late: "Vous êtes en retard pour cette mission",
  },
  notice: {
    accepted: "%{name} a accepté votre réservation",
    completed: "Le travail est terminé. Qu’en avez-vous pensé ?",
    expired: "Aucun prestataire n’a été trouvé à temps",
    cancelled: "Votre réservation a été annulée",
    provider_dropped:
      "Votre prestataire ne peut pas venir. Nous en cherchons un autre",
    payment_failed: "Votre carte a été refusée : la réservation est annulée",
    late: "%{name} est en retard",
    provider_changed: "%{name} a repris votre réservation",
    moved: "L’entreprise a déplacé votre réservation",
    corrected:
      "L’entreprise a modifié l’adresse ou la note de votre réservation",
    reserved: "Quelqu’un est maintenant disponible pour votre créneau",
    reservation_lost:
      "Plus personne n’est disponible pour votre créneau. Nous cherchons toujours",
    no_provider_yet: "Personne n’a encore accepté votre réservation",
    running_late: "%{name} prévoit maintenant d’arriver à %{time}",
    job_assigned: "Un opérateur vous a attribué cette mission",
    message: "Nouveau message",
    job_cancelled: "Un opérateur a annulé cette mission",
    job_moved:
      "Un opérateur a déplacé cette mission : elle ne vous est plus attribuée",
    job_taken_back: "Cette mission ne vous est plus attribuée. N’y allez pas",
    job_corrected: "L’adresse ou la note de cette mission a changé",
    approved: "Votre profil est approuvé : vous pouvez accepter des missions",
    approval_withdrawn:
      "L’entreprise a retiré votre approbation : vous ne recevrez plus de missions",
    hours_changed:
      "Un opérateur a modifié vos horaires ou votre point de départ",
    reward_earned: "Un parrainage vous a rapporté un crédit",
    needs_attention: "Une réservation demande votre attention",
  },
  concern: {
    late: "Un prestataire est en retard",
    no_provider: "Une réservation n’a pas de prestataire",
    provider_held_up: "Un prestataire est retenu sur une autre mission",
    provider_absent: "Une mission approche et son prestataire est injoignable",
    dropped: "Une mission n’a plus de prestataire",
    overrunning: "Une mission dure bien plus que prévu",
    unreserved: "Personne n’est disponible pour une réservation",
    expired: "Une réservation a expiré sans prestataire",
    unpaid: "Une mission est restée impayée",
    low_rating: "Un client a donné une mauvaise note",
  },
  step: {
    booking: "Voir la réservation",
    otherTime: "Choisir un autre horaire",
    bookAgain: "Réserver à nouveau",
    rate: "Noter le travail",
    chat: "Lire et répondre",
    job: "Voir la mission",
    details: "S’en occuper",
    rewards: "Voir les récompenses",
    agenda: "Voir vos autres missions",
    profile: "Voir votre profil",
    hours: "Voir vos horaires",
  },
  more: "Autres notifications",
  offer: {
    now: "Nouvelle mission, maintenant",
    scheduled: "Nouvelle mission : %{time}",
  },
  message: "Message de %{name}",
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
