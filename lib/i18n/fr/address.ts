import type { Area } from "../types";

export const address: Area<"address"> = {
  title: "Où intervenir ?",
  enter: "Saisir l’adresse",
  streetHint: "Numéro et rue, ou un lien de carte",
  street: {
    missing:
      "Ajoutez le numéro et la rue pour que le prestataire trouve l’adresse.",
    linkWithoutPin:
      "Ce lien ne contient pas de coordonnées. Ouvrez-le, copiez-les et collez-les ici.",
  },
  addStreet: "Ajoutez votre rue",
  town: "Ville",
  townHint: "Saisissez, puis choisissez",
  noTown: {
    noMatch: "Aucun résultat. Essayez une ville voisine plus grande.",
    needsLatin:
      "Aucune ville trouvée. Essayez son nom en lettres latines, par exemple Cairo.",
  },
  pickFromList: "Choisissez la ville dans la liste.",
  whichTown: "Dans quelle ville se trouve cette adresse ?",
  keepTown: "Elle est à %{town}",
  where: {
    label: "Où se trouve cette rue",
    here: "Ici",
    samePlace: "Même endroit",
    elsewhere: "Ailleurs",
  },
  use: "Utiliser cette adresse",
  useDetected: "Utiliser ma position",
  earlier: "Adresses précédentes",
  locating: "Localisation en cours…",
  locationDenied:
    "La localisation est désactivée. Indiquez le lieu de l’intervention.",
  locationUnknown: "Position introuvable. Indiquez le lieu de l’intervention.",
  openSettings: "Ouvrir les réglages",
  change: "Modifier",
  source: {
    chosen: "Adresse choisie",
    detected: "Votre position actuelle",
    earlier: "D’une réservation précédente",
  },
  approximate: "Position approximative",
  goByAddress: "Le repère n’est pas sur la porte. Fiez-vous à l’adresse.",
  about: "environ %{amount}",
  invite: {
    street: "Position approximative. Ajoutez votre rue.",
    pin: "Position approximative. Touchez pour placer le repère.",
  },
  pin: {
    place: "Placer le repère",
    notTheDoor: "Le repère est approximatif",
    tapMap: "Touchez la carte pour placer le repère sur la porte.",
    paste:
      "Pour placer le repère précisément, collez des coordonnées ou un lien de carte dans l’adresse.",
  },
  directions: {
    title: "Indications d’accès",
    label: "Indications d’accès (facultatif)",
    example: "Étage, digicode, place de la voiture",
    hint: "Le prestataire ne les voit qu’après avoir accepté.",
  },
  person: {
    title: "Personne sur place",
    add: "Quelqu’un d’autre sera sur place",
    remove: "Retirer",
    name: "Son nom",
    phone: "Son numéro de téléphone",
    hint: "Le prestataire appellera ce numéro.",
    named: "Sur place : %{name}",
    call: "Appeler %{name}",
  },
  openInMaps: "Ouvrir la carte",
  correct: {
    title: "Modifier l’adresse et la note",
    tooLate:
      "Modification impossible : le prestataire est arrivé ou la réservation est terminée.",
    changedMeanwhile:
      "Quelqu’un vient de le modifier. Fermez pour voir ce changement, puis recommencez.",
    tooFar:
      "Le repère peut bouger de %{km} km au plus. Pour un autre lieu, refaites une réservation.",
    stayExact:
      "Placez le repère précisément, à %{km} km au plus de l’ancien. Pour un autre lieu, refaites une réservation.",
    pinStays:
      "Le repère ne bouge pas, et c’est lui que suit le prestataire. S’il s’agit d’une autre porte, déplacez-le aussi.",
    providerTold: "Le prestataire sera prévenu du changement.",
  },
  base: {
    title: "Point de départ",
    why: "Là où commence la journée. Les créneaux sont réservés dans le rayon d’intervention autour de ce point. Les clients ne le voient jamais.",
    none: "Pas encore défini",
    tapMap:
      "Touchez la carte pour déplacer le repère. Une position approximative suffit.",
    use: "Utiliser ce lieu",
  },
};
