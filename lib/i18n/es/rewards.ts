import type { Area } from "../types";

export const rewards: Area<"rewards"> = {
  yourCode: "Tu código de invitación",
  how: "Un amigo lo escribe al registrarse. Cuando se completa su primera reserva, ganas %{amount} de saldo.",
  noReward:
    "Un amigo lo escribe al registrarse. Por ahora la empresa no da premio por invitar.",
  share: "Compartir",
  invitation: "Regístrate en %{app} con mi código: %{code}",
  referrals: "Invitaciones completadas",
  balance: "Saldo disponible",
  earned: "Saldo ganado",
  credit: "Premio por invitación",
  automatic: "El saldo se descuenta solo de tu próxima reserva.",
  none: "Aún no tienes saldo",
};
