import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "Votre réservation",
  receipt: "Reçu",
  timeline: "Suivi",
  reason: "Motif",
  reasonGiven: "Motif : %{reason}",
  unrated: "Nouveau",
  carriedOver:
    "Cette réservation prend le relais : mêmes adresse, note et prix.",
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
  },
  ended: {
    customer: "Vous avez annulé cette réservation",
    provider: "Votre prestataire a annulé",
    operator: "Notre équipe a annulé la réservation",
    rescheduled: "Vous avez déplacé votre réservation",
    provider_dropped: "Votre prestataire ne peut plus venir",
    payment_failed: "Annulée : carte refusée",
    free: "Rien n’a été débité. Vous pouvez réserver à nouveau.",
    replaced: "Une nouvelle réservation la remplace, au même prix.",
    late: "Vous avez demandé un autre prestataire",
  },
  trip: {
    eta: "À environ %{duration}",
    stale: "Dernière mise à jour il y a %{seconds} s",
    waiting: "En attente de sa position…",
    notStarted: "Sa position s’affichera ici dès son départ.",
  },
  payment: {
    pending: "À régler à la fin",
    authorized: "Autorisé, débité à la fin",
    collecting: "Débit en cours",
    paid: "Payé",
    released: "Non débité",
    unpaid: "Impayé : la carte n’a pas pu être débitée",
    nothing: "Rien à payer",
  },
  action: {
    reschedule: "Déplacer",
    someoneElse: "Trouver quelqu’un d’autre",
    again: "Réserver à nouveau",
    rate: "Noter",
    open: "Voir la réservation",
    openNew: "Voir la nouvelle réservation",
  },
  cancel: {
    title: "Annuler cette réservation ?",
    confirm: "Annuler la réservation",
    keep: "Garder la réservation",
  },
};
