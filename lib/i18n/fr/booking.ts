import type { Area } from "../types";

export const booking: Area<"booking"> = {
  lasts: "Environ %{duration}",
  confirm: "Confirmer",
  noReply:
    "Pas encore de réponse : c’est peut-être réservé. Nous vérifions, et si vous confirmez à nouveau, rien ne sera réservé en double.",
  wentThrough: "Votre essai précédent a abouti",
  searchAtOnce: "Recherche dès votre confirmation",
  searchLater: "Début de la recherche : %{time}",
  freeToCancel: "L’annulation est gratuite jusqu’à l’arrivée du prestataire.",
  needs: {
    offline: "Connectez-vous pour confirmer",
    address: "Ajouter une adresse",
    time: "Choisissez une heure",
    note: "Raccourcissez la note",
    coupon: "Appliquer le coupon",
    badCoupon: "Continuer sans le coupon",
    retry: "Réessayer",
  },
  when: {
    title: "Quand",
    now: "Maintenant",
    nowHint: "Le prestataire libre le plus proche",
    schedule: "Planifier",
    scheduleHint: "De 1 heure à 30 jours",
    addressFirst: "Ajoutez d’abord l’adresse : les heures sont celles du lieu.",
    day: "Jour",
    time: "Heure",
    earliest: "Premier créneau : %{time}",
    other: "Autre heure",
    useTime: "Choisir cette heure",
    useNearest: "Choisir : %{time}",
    useNow: "Passer à Maintenant",
    showNight: "Voir les heures de nuit",
    night: "Nuit",
    morning: "Matin",
    afternoon: "Après-midi",
    evening: "Soir",
    skipped:
      "%{time} n’existe pas ce jour-là, car on avance les horloges. Choisissez une autre heure.",
    repeated:
      "%{time} a lieu deux fois ce jour-là, car on recule les horloges. Laquelle choisir ?",
    zoneChanged:
      "Cette adresse est dans un autre fuseau. Nous gardons %{time}, heure locale.",
    passed:
      "Le jour choisi est passé. Choisissez un horaire au moins 1 heure à l’avance.",
  },
  coverage: {
    free: "Des prestataires sont disponibles à proximité.",
    busy: "Vous pouvez tout de même demander maintenant : nous chercherons 10 minutes.",
    none: "Personne ne dessert encore cette adresse. Vous pouvez demander quand même, sans garantie.",
    nobodyNow: "Personne n’est libre pour le moment",
    nothingFree:
      "Personne n’est libre dans les 30 prochains jours. Vous pouvez tout de même demander un horaire.",
    closed: "Nous sommes fermés pour le moment.",
    closedUntil: "Nous sommes fermés. Réouverture : %{time}.",
  },
  note: {
    label: "Quel est le problème ? (facultatif)",
    hint: "Les prestataires le lisent avant d’accepter.",
  },
  pay: {
    title: "Paiement",
    cash: "À régler en fin d’intervention",
    card: "Autorisé maintenant, débité à la fin",
    test: "Paiement test : aucun débit",
  },
  coupon: {
    label: "Code promo",
    apply: "Appliquer",
    remove: "Retirer",
    applied: "Coupon appliqué.",
    minimum: "Minimum non atteint : ce coupon vaut à partir de %{amount}.",
    startsAt: "Ce coupon n’est pas encore valable. Début : %{time}.",
  },
  price: {
    coupon: "Coupon %{code}",
    credit: "Crédit de parrainage",
    total: "Total",
  },
  move: {
    newTime: "Nouvel horaire",
    confirm: "Confirmer le nouvel horaire",
    keeps: "L’adresse, la note et le prix ne changent pas.",
    losesProvider:
      "Le prix ne change pas. Nous relançons la recherche : le prestataire peut changer.",
    releasesProvider:
      "Le prix ne change pas. Le prestataire est libéré et la recherche reprend.",
    unchanged: "Déjà réservé pour cet horaire",
    movedAlready: "Cette réservation a été déplacée",
    notApplied:
      "Le dernier horaire choisi n’a pas été appliqué. La réservation reste comme ci-dessous.",
  },
  askAnyway: "Demander quand même",
  doubt: {
    unanswered: "%{service} : pas encore de réponse",
    unansweredHint:
      "Votre réservation a peut-être abouti. Nous vérifions : ne la refaites pas ailleurs.",
    notBooked: "%{service} : non réservé",
    notBookedHint:
      "Votre essai précédent n’a pas abouti. Confirmez à nouveau si vous le souhaitez.",
    booked: "%{service} : votre réservation a abouti",
    recovered:
      "Elle a été enregistrée une seule fois : inutile de confirmer à nouveau.",
    editsLost:
      "Vos modifications ultérieures n’ont pas été appliquées. Vérifiez l’heure et les détails de la réservation.",
    openForm: "Ouvrir le formulaire",
  },
  twin: {
    title: "Réserver une seconde fois ?",
    message:
      "La réservation %{reference} porte déjà sur ce service, cette adresse et cette heure.",
    confirm: "Réserver quand même",
    cancel: "Ne pas réserver",
  },
  day: {
    free: "Créneaux libres",
    full: "Complet",
    closed: "Fermé",
    fullHint:
      "Personne n’est libre ce jour-là. Vous pouvez tout de même demander un horaire.",
    closedHint: "Nous sommes fermés ce jour-là.",
    overHint: "Il ne reste aucun créneau aujourd’hui.",
    nextFree: "Prochain créneau : %{time}",
  },
  notFree: {
    label: "Non libre",
    show: "Voir les horaires non libres",
    taken: "Personne n’est libre à cette heure",
    closed: "C’est en dehors de nos horaires",
    uncovered: "Personne ne dessert cette adresse",
    refused: "Ce créneau n’est plus libre",
    orNearest: "Prenez un créneau libre proche, ou demandez quand même.",
    ask: "Vous pouvez demander quand même, sans garantie.",
  },
  outlook: {
    free: "Réservé dès votre confirmation",
    waiting: "Passe en liste d’attente",
    unchecked: "Réservé seulement si quelqu’un est libre",
  },
};
