import type { Area } from "../types";

export const auth: Area<"auth"> = {
  tagline: "Un pro, maintenant ou quand vous voulez",
  welcome: "Connectez-vous à votre compte",
  signIn: "Se connecter",
  createAccount: "Créer un compte",
  register: "Créer le compte",
  signedOut: {
    unknown: "Votre session a pris fin. Reconnectez-vous pour continuer.",
    password:
      "Votre mot de passe a été modifié. Connectez-vous avec le nouveau.",
    deletion:
      "Votre compte a été supprimé. Vous pouvez en créer un autre à tout moment.",
  },
  forgot:
    "Mot de passe oublié ? L'entreprise peut vous en donner un temporaire.",
  phone: "Numéro de téléphone",
  phoneRule: "Saisissez le numéro complet et vérifiez le pays.",
  doubtful: {
    title: "Ce numéro est-il le bon ?",
    explained:
      "%{number} semble inhabituel. Vérifiez le pays et chaque chiffre, sinon les appels n'aboutiront pas.",
    confirm: "Oui, c'est le bon",
    change: "Le corriger",
  },
  countryCode: "Pays : %{country} %{code}",
  password: "Mot de passe",
  passwordRule: "De 8 à 128 caractères.",
  passwordMissing: "Saisissez votre mot de passe.",
  showTyping: "Afficher les caractères",
  hideTyping: "Masquer les caractères",
  name: "Nom",
  nameRule: "Saisissez un nom de 100 caractères au plus.",
  maybeYours:
    "Si c'est le vôtre, ou si un essai précédent a abouti, connectez-vous avec le mot de passe choisi alors.",
  signInInstead: "Aller à la connexion",
  roleQuestion: "Je suis",
  roles: {
    customer: "Je veux réserver un service",
    provider: "Je veux des missions, après validation par l'entreprise",
    operator: "Je configure cette entreprise",
  },
  details: "Vos coordonnées",
  referralCode: "Code de parrainage (facultatif)",
  haveSetupCode: "J'ai un code d'installation",
  setupCode: "Code d'installation",
  setupCodeHint: "Le serveur l'affiche au démarrage. Il ne sert qu'une fois.",
  setupCodeWrong: "Ce code d'installation est faux ou déjà utilisé.",
};
