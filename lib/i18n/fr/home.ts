import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "Bonjour, %{name}",
  next: "Prochaine réservation",
  services: "Réserver un service",
  noServices: "Aucun service disponible pour le moment",
  noServicesWhy: "Ils apparaîtront ici dès leur ajout.",
  locationDenied:
    "La localisation est désactivée. Indiquez le lieu de l’intervention.",
  locationUnknown: "Position introuvable. Indiquez le lieu de l’intervention.",
  openSettings: "Ouvrir les réglages",
  address: {
    title: "Où intervenir ?",
    enter: "Saisir l’adresse",
    streetHint: "Numéro, rue, porte",
    town: "Ville",
    townHint: "Saisissez, puis choisissez",
    noTown: "Aucun résultat. Essayez une ville voisine plus grande.",
    pickTown: "Choisissez une ville",
    use: "Utiliser cette adresse",
    useDetected: "Utiliser ma position",
    movePin: "Touchez la carte pour placer le repère sur votre porte.",
    earlier: "Adresses précédentes",
    locating: "Localisation en cours…",
    change: "Modifier",
    source: {
      chosen: "Adresse choisie",
      detected: "Votre position actuelle",
      earlier: "De votre dernière réservation",
    },
    tryLatin:
      "Aucune ville trouvée. Essayez son nom en lettres latines, par exemple Cairo.",
  },
};
