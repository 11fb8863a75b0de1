import type { Area } from "../types";

export const emergency: Area<"emergency"> = {
  change: "Changer",
  chooseCountry: "Choisissez un pays",
  source: {
    here: "Là où vous êtes",
    last: "Dernière position connue",
    region: "D'après la région du téléphone",
    address: "Pays de l’adresse choisie",
    chosen: "Choisi par vous",
  },
  hint: "Un appui ouvre le clavier. C'est vous qui lancez l'appel.",
  none: "Pas de liste pour ce pays",
  notLoaded: "La liste n'est pas encore téléchargée",
  try112:
    "Essayez le 112. Sur de nombreux réseaux mobiles, il joint les secours.",
  noDialler: "Le clavier ne s'est pas ouvert. Composez le %{number}.",
  labels: {
    general: "Urgences",
    police: "Police",
    fire: "Pompiers",
    ambulance: "Ambulance",
    coast: "Secours en mer",
    gas: "Urgence gaz",
    power: "Panne de courant",
  },
};
