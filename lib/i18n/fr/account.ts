import type { Area } from "../types";

export const account: Area<"account"> = {
  general: "Général",
  account: "Compte",
  language: "Langue",
  languageWaits:
    "L'application passera en %{language} au retour de la connexion.",
  paymentMethods: "Moyens de paiement",
  paymentMethodsCaption: "Vos cartes enregistrées",
  emergencyCaption: "Les numéros à appeler là où vous êtes",
  editProfile: "Modifier le profil",
  phoneHint: "Ce numéro sert à vous connecter.",
  photo: {
    unreadable:
      "Ce fichier n'est pas une photo lisible. Choisissez un JPEG ou un PNG.",
    tooManyPixels:
      "Cette photo a trop de pixels. Choisissez-en une plus petite.",
  },
  passwordForPhone:
    "Nécessaire pour changer le numéro qui sert à vous connecter.",
  changePassword: "Changer le mot de passe",
  currentPassword: "Mot de passe actuel",
  newPassword: "Nouveau mot de passe",
  passwordExplained:
    "Changer de mot de passe vous déconnecte de tous vos autres appareils.",
  passwordChanged: "Mot de passe modifié",
  signOut: "Se déconnecter",
  signOutTitle: "Se déconnecter ?",
  signOutExplained: {
    customer:
      "Vos réservations restent, mais cet appareil ne vous les rappellera plus.",
    provider:
      "Vous passerez hors ligne. Les missions acceptées restent les vôtres.",
    operator: "Les réservations continuent en votre absence.",
  },
  deletion: {
    row: "Supprimer mon compte",
    title: "Supprimer votre compte ?",
    explained:
      "Vos nom, numéro, photo, adresses, notes, messages et cartes sont effacés aussitôt, et votre crédit est perdu. Les montants des réservations passées restent, sans votre nom. C'est définitif.",
    confirm: "Supprimer définitivement",
    keep: "Garder mon compte",
  },
  about: "Version %{version} · Noms de villes : GeoNames (CC BY 4.0)",
};
