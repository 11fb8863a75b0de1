import type { Area } from "../types";

export const demo: Area<"demo"> = {
  tryAs: "Essayer la démo en tant que",
  sample: {
    customer: "Client d'exemple",
    provider: "Prestataire d'exemple",
    operator: "Opérateur d'exemple",
  },
  clock: "Démo · %{time}",
  skip: "Avancer",
  skipExplained:
    "Avance l'horloge de la démo pour tous, sans attendre une réservation planifiée.",
  until: {
    search: "Jusqu'au début de la recherche",
    trip: "Jusqu'à l'ouverture du trajet",
  },
};
