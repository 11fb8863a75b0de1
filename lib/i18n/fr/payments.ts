import type { Area } from "../types";

export const payments: Area<"payments"> = {
  title: "Moyens de paiement",
  card: "%{brand} •••• %{last4}",
  add: "Ajouter une carte",
  save: "Enregistrer la carte",
  testOnly: "Paiements de test",
  testHint:
    "Rien n'est débité. N'entrez pas de vraie carte : utilisez %{number}.",
  number: "Numéro de carte",
  expiry: "Expiration",
  expiryFormat: "MM/AA",
  cvc: "Cryptogramme",
  badNumber: "Vérifiez le numéro de carte.",
  badExpiry: "Entrez le mois et l'année, comme 04/30.",
  expired: "Cette carte a expiré.",
  badCvc: "Entrez 3 ou 4 chiffres.",
  delete: "Supprimer %{card}",
  askDelete: "Supprimer %{card} ?",
  inUse:
    "Cette carte paie une réservation en cours. Supprimez-la une fois celle-ci terminée.",
  none: "Aucune carte enregistrée",
  noneHint:
    "Ajoutez-en une pour payer dans l'app. Les espèces restent possibles.",
  cashOnly: "Espèces uniquement",
  cashHint: "Les cartes ne sont pas acceptées. Payez le prestataire à la fin.",
  alreadySaved: "Cette carte est déjà enregistrée",
};
