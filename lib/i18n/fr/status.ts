import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "Votre réservation",
  receipt: "Reçu",
  timeline: "Suivi",
  reason: "Motif",
  reasonGiven: "Motif : %{reason}",
  unrated: "Nouveau",
  carriedOver: "L’adresse, la note et le prix ne changent pas.",
  waiting: {
    title: "Demandé : %{time}",
    next: "Pas encore de prestataire. Début de la recherche : %{time}.",
  },
  searching: {
    title: "Recherche d’un prestataire",
    next: "Nous sollicitons les plus proches, un par un.",
    until: "Nous cherchons jusqu’à votre rendez-vous : %{time}.",
    left: "Temps de recherche restant",
  },
  accepted: {
    title: "%{name} a accepté",
    next: "Le départ est imminent.",
    at: "Arrivée prévue : %{time}.",
  },
  en_route: {
    title: "%{name} est en route",
    next: "Suivez le trajet sur la carte.",
  },
  arrived: {
    title: "%{name} est sur place",
    next: "Accueillez votre prestataire pour commencer.",
  },
  in_progress: {
    title: "%{name} intervient",
    next: "Vous payez à la fin de l’intervention.",
  },
  completed: {
    title: "Intervention terminée",
    next: "Merci. Votre reçu est ci-dessous.",
  },
  expired: {
    title: "Personne n’a accepté à temps",
    next: "Rien n’a été débité. Réessayez ou choisissez un autre horaire.",
  },
  late: {
    title: "%{name} est en retard",
    next: "Appelez, ou nous cherchons quelqu’un d’autre au même prix.",
    expected: "Nouvelle arrivée prévue : %{time}.",
    badge: "Arrivée : %{time}",
  },
  ended: {
    customer: "Vous avez annulé cette réservation",
    provider: "Votre prestataire a annulé",
    operator: "Notre équipe a annulé la réservation",
    rescheduled: "Vous avez déplacé votre réservation",
    provider_dropped: "Votre précédent prestataire ne peut plus venir",
    payment_failed: "Annulée : carte refusée",
    free: "Rien n’a été débité. Vous pouvez réserver à nouveau.",
    replaced: "Une nouvelle réservation la remplace, au même prix.",
    late: "Vous avez demandé un autre prestataire",
    moved: "Notre équipe a déplacé votre réservation",
    reassigned: "Notre équipe a changé votre prestataire",
    provider_withdrawn: "Votre précédent prestataire n’est plus disponible",
    provider_too_far:
      "Votre précédent prestataire ne peut pas atteindre le nouveau repère à temps",
    provider_off: "Votre précédent prestataire est absent ce jour-là",
  },
  trip: {
    eta: "À environ %{duration}",
    stale: "Dernière mise à jour il y a %{seconds} s",
    waiting: "En attente de sa position…",
    notStarted: "Sa position s’affichera ici dès son départ.",
    roughEta: "À %{duration}, très approximativement",
    staleFor: "Dernière mise à jour il y a %{duration}",
    lost: "Sa position n’est plus mise à jour : nous ignorons son heure d’arrivée. Appelez pour la connaître.",
  },
  payment: {
    pending: "À régler à la fin",
    authorized: "Autorisé, débité à la fin",
    collecting: "Débit en cours",
    paid: "Payé",
    released: "Non débité",
    unpaid: "Impayé : la carte n’a pas pu être débitée",
    nothing: "Rien à payer",
    unpaidCash: "Impayé : les espèces n’ont pas été remises",
  },
  action: {
    reschedule: "Déplacer",
    someoneElse: "Trouver quelqu’un d’autre",
    again: "Réserver à nouveau",
    rate: "Noter",
    open: "Voir la réservation",
  },
  cancel: {
    title: "Annuler cette réservation ?",
    confirm: "Annuler la réservation",
    keep: "Garder la réservation",
    tooLate:
      "Non annulée : le prestataire était déjà sur place. Demandez-lui, ou à notre équipe, de l’annuler.",
  },
  reference: "Référence %{reference}",
  otherTimes: "Ou passez à un créneau libre",
  reserved: {
    badge: "Réservé",
    title: "Votre créneau est réservé",
    next: "Nous vous dirons qui viendra. Début de la recherche : %{time}.",
    asking: "Nous sollicitons les prestataires et vous dirons qui viendra.",
    unanswered:
      "Aucun prestataire n’a encore accepté. Nous cherchons jusqu’à votre rendez-vous.",
  },
  waitingList: {
    badge: "Liste d’attente",
    title: "Sur liste d’attente",
    next: "Personne n’est libre, nous ne pouvons donc pas garantir cet horaire. Nous vous préviendrons si cela change.",
  },
  history: {
    asked: {
      one: "%{count} prestataire sollicité",
      other: "%{count} prestataires sollicités",
    },
    runningLate: "En retard, arrivée : %{time}",
    reserved: "Créneau réservé",
    reservation_lost: "Mise en liste d’attente",
    corrected: "Détails corrigés",
  },
};
