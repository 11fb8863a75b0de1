import type { Area } from "../types";

export const rewards: Area<"rewards"> = {
  yourCode: "Votre code de parrainage",
  how: "Un proche le saisit à l'inscription. Sa première réservation terminée, vous gagnez %{amount} de crédit.",
  noReward:
    "Un proche le saisit à l'inscription. L'entreprise n'offre pas de prime de parrainage pour le moment.",
  share: "Partager",
  invitation: "Inscris-toi sur %{app} avec mon code : %{code}",
  referrals: "Parrainages réussis",
  balance: "Crédit disponible",
  earned: "Crédits gagnés",
  credit: "Prime de parrainage",
  automatic: "Le crédit est déduit de votre prochaine réservation.",
  none: "Pas encore de crédit",
};
