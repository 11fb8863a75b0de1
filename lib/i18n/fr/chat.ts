import type { Area } from "../types";

export const chat: Area<"chat"> = {
  title: "Discussion",
  message: "Message",
  send: "Envoyer",
  sending: "Envoi…",
  waiting: "En attente de connexion",
  failed: "Non envoyé",
  unread: {
    one: "%{count} message non lu",
    other: "%{count} messages non lus",
  },
  none: "Aucun message",
  noneHint: "Écrivez au sujet de l'intervention : stationnement, porte…",
  closed: "Cette discussion est fermée. Vous pouvez encore la lire.",
  notYet: "La discussion s'ouvre quand un prestataire accepte.",
  rate: {
    title: "Noter l'intervention",
    question: "Comment s'est passé le travail de %{name} ?",
    stars: "%{stars} sur 5 étoiles",
    choose: "Choisissez 1 à 5 étoiles",
    comment: "Commentaire (facultatif)",
    submit: "Envoyer",
    skip: "Passer",
    thanks: "Merci pour votre note",
    notYet: "Seule une intervention terminée peut être notée",
  },
};
