import type { Area } from "../types";

export const booking: Area<"booking"> = {
  lasts: "Environ %{duration}",
  confirm: "Confirmer",
  noReply:
    "Le serveur n’a pas répondu. Réessayez : rien ne sera réservé en double.",
  wentThrough: "Votre essai précédent a abouti",
  wentThroughHint: "Ne confirmez ici que pour une seconde réservation.",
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
    price: "Réessayer",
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
    earliest: "Au plus tôt : %{time}",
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
  },
  coverage: {
    free: "Des prestataires sont disponibles à proximité.",
    covered: "Des prestataires desservent cette adresse.",
    busy: "Personne n’est libre à proximité. Nous pouvons chercher 10 minutes, ou vous pouvez planifier.",
    none: "Personne ne dessert encore cette adresse. Vous pouvez réserver, sans garantie.",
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
  },
};
