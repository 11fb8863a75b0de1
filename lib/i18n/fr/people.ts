import type { Area } from "../types";

export const people: Area<"people"> = {
  search: "Chercher par nom ou numéro",
  show: "Qui afficher",
  filters: {
    all: "Tous",
    provider: "Prestataires",
    operator: "Opérateurs",
    blocked: "Bloqués",
  },
  blocked: "Bloqué",
  none: "Personne ne correspond",
  noneHint:
    "Essayez une partie du nom, les derniers chiffres du numéro ou un autre filtre.",
  self: "C'est vous. Gérez votre compte dans les réglages.",
  actions: {
    temporary_password: "Mot de passe temporaire",
    made_operator: "Nommer opérateur",
    blocked: "Bloquer",
    unblocked: "Débloquer",
    erased: "Effacer",
  },
  explained: {
    temporary_password:
      "Vérifiez qui le demande. Son mot de passe est remplacé et ses sessions fermées.",
    made_operator:
      "Un opérateur voit toutes les réservations et a les mêmes droits que vous. Ce compte ne pourra plus réserver ni prendre de missions, et c'est définitif. Les numéros ne sont pas vérifiés : assurez-vous auprès de la personne que ce compte est le sien.",
    unblocked:
      "La connexion redevient possible. Les réservations annulées le restent, et un prestataire doit être validé à nouveau.",
    erased:
      "À faire sur sa demande. Ses nom, numéro, adresses et messages sont effacés définitivement, et le numéro pourra se réinscrire.",
  },
  blocking: {
    customer:
      "Ses sessions sont fermées et la connexion refusée. Ses réservations sont annulées, sauf si le prestataire est déjà arrivé.",
    provider:
      "Ses sessions sont fermées, la connexion refusée et sa validation retirée. Ses missions repartent en recherche. S'il est déjà sur place, c'est à vous d'annuler.",
    operator:
      "Ses sessions sont fermées et la connexion refusée : plus aucun accès à l'entreprise.",
  },
  confirm: {
    temporary_password: "Remplacer son mot de passe",
    made_operator: "En faire un opérateur",
    blocked: "Bloquer ce compte",
    unblocked: "Débloquer ce compte",
    erased: "Effacer définitivement",
  },
  done: {
    temporary_password: "Mot de passe temporaire donné",
    made_operator: "Nommé opérateur",
    blocked: "Compte bloqué",
    unblocked: "Compte débloqué",
    erased: "Compte effacé",
  },
  issued:
    "Donnez-le à %{name}, qui devra le changer dans les réglages. Il ne sera plus affiché.",
  openBookings:
    "Une réservation est en cours sur ce compte. Il faut d'abord la terminer ou l'annuler.",
  erasedMeanwhile: "Ce compte a été effacé.",
  record: "Qui a fait quoi",
  noRecord:
    "Rien pour l'instant. Blocages, mots de passe temporaires et nouveaux opérateurs sont notés ici.",
  by: "Par %{name}",
  onServer: "Sur le serveur",
};
