import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "Bonjour, %{name}",
  next: "Prochaine réservation",
  services: "Réserver un service",
  noServices: "Aucun service disponible pour le moment",
  noServicesWhy: "Ils apparaîtront ici dès leur ajout.",
};
