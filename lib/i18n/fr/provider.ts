import type { Area } from "../types";

export const provider: Area<"provider"> = {
  home: {
    title: "Missions",
    active: "Mission en cours",
    next: "Prochaine mission",
    waiting: "En attente d’une mission",
    waitingHint:
      "Les nouvelles missions s’affichent ici. Vous avez 60 secondes pour répondre à chacune.",
    resting: "Pas de mission tant que vous êtes hors ligne",
    restingHint: "Passez en ligne quand vous voulez travailler.",
  },
  setup: {
    pending: "En attente d’approbation",
    pendingHint:
      "Un opérateur doit vous approuver avant que vous puissiez passer en ligne. Cet écran changera aussitôt.",
    services: "Choisissez vos services",
    servicesHint:
      "Aucune mission ne vous parviendra tant que vous n’en aurez pas choisi un.",
    photo: "Ajoutez une photo",
    photoHint: "Les clients la voient quand vous acceptez leur mission.",
  },
  online: {
    label: "En ligne",
    on: "Vous êtes en ligne",
    off: "Vous êtes hors ligne",
    within: "Missions dans un rayon de %{distance}",
    onSite: "Les nouvelles missions attendent la fin de celle-ci",
    offHint: "Activez pour recevoir des missions à proximité",
    offWithJobs: "Vos missions acceptées restent les vôtres",
    switching: "Un instant…",
    noPosition:
      "Position introuvable. Vérifiez que la localisation est activée, puis réessayez.",
    confirmTitle: "Passer hors ligne ?",
    confirm: "Passer hors ligne",
    jobsStay: {
      one: "Votre mission acceptée reste la vôtre et le client vous attend. Seules les nouvelles offres s’arrêtent.",
      other:
        "Vos %{count} missions acceptées restent les vôtres et les clients vous attendent. Seules les nouvelles offres s’arrêtent.",
    },
  },
  notice: {
    locationTitle: "La localisation est désactivée pour cette application",
    location:
      "Tant que vous ne l’autorisez pas, aucune mission ne vous parvient et les clients ne peuvent pas suivre votre trajet.",
    background:
      "Les offres et le suivi ne fonctionnent que si l’application est ouverte.",
    backgroundHint:
      "Autorisez toujours la localisation : votre position sera aussi envoyée application fermée, quand vous êtes en ligne ou en trajet.",
    notifications:
      "Les notifications sont désactivées : les nouvelles missions arrivent sans son.",
    troubleTitle: "Aucune mission ne peut arriver",
    unreachable:
      "Votre position ne nous parvient pas. Vérifiez votre connexion ; nous réessayons.",
    noPosition:
      "Votre téléphone ne trouve pas sa position. Vérifiez que la localisation est activée ; nous réessayons.",
    allow: "Autoriser",
    openSettings: "Ouvrir les réglages",
  },
  card: {
    label: "Offre de mission : %{service}",
    scheduled: "Planifiée",
    leaveNow: "Besoin immédiat",
    away: "À %{distance}",
    secondsLeft: "Secondes restantes pour répondre : %{seconds}",
    accept: "Accepter",
    decline: "Refuser",
    added: "Ajoutée à votre agenda : %{time}",
  },
  gone: {
    lapsed: "Le délai de réponse est écoulé",
    withdrawn: "Vous êtes hors ligne ou n’êtes plus disponible",
    closed: "La réservation a été annulée ou déplacée",
    missing: "Elle n’est plus disponible",
    title: "Offre terminée : %{service}",
    dismiss: "Ignorer",
  },
  sample: {
    title: "Essayez avec une mission d’exemple",
    hint: "Un client simulé réserve près de vous.",
    now: "Exemple immédiat",
    scheduled: "Exemple pour plus tard",
  },
  step: {
    en_route: "Démarrer le trajet",
    arrived: "Je suis sur place",
    in_progress: "Commencer le travail",
    completed: "Terminer",
    opens: "Trajet possible : %{time}",
    finishOther: "Terminez d’abord la mission en cours",
  },
  lead: {
    now: "Le client vous attend",
    nowHint:
      "Touchez Démarrer le trajet en partant, pour qu’il puisse vous suivre.",
    leaveBy: "Partez avant %{time}",
    startsIn: "La mission commence dans %{duration}.",
    timeToLeave: "Il est temps de partir",
    late: "Vous êtes en retard",
    lateHint:
      "Le client le voit et peut choisir quelqu’un d’autre. Dites-lui quand vous arriverez.",
    en_route: "Vous êtes en route",
    en_routeHint: "Le client suit votre position jusqu’à votre arrivée.",
    arrived: "Vous êtes sur place",
    arrivedHint: "Votre position n’est plus partagée.",
    in_progress: "Travail en cours",
    in_progressHint: "Touchez Terminer quand vous avez fini.",
    completed: "Mission terminée",
    cancelled: "Mission annulée",
    cause: {
      customer: "Le client l’a annulée.",
      provider: "Vous l’avez annulée.",
      operator: "Un opérateur l’a annulée.",
      rescheduled: "Le client l’a déplacée : elle a été reproposée.",
      provider_dropped:
        "Elle a été rendue, pour qu’un autre prestataire la prenne.",
      payment_failed: "La carte du client a été refusée.",
      late: "Vous étiez en retard, le client a donc demandé quelqu’un d’autre.",
    },
    progress: "Étape %{step} sur %{steps}",
  },
  job: {
    title: "Mission",
    details: "Détails de la mission",
    directions: "Ouvrir la carte",
    note: "Note du client",
    reason: "Motif indiqué",
    rated: "Note de %{stars} sur 5",
    collectCash: "À encaisser en espèces",
    paidCash: "Reçu en espèces",
    byCard: "Par carte. Rien à encaisser",
    nothingDue: "Rien à encaisser",
    completedToast: "Mission terminée",
  },
  cash: {
    title: "Avez-vous reçu %{amount} ?",
    message: "La mission sera terminée et marquée comme payée.",
    received: "Espèces reçues",
    notYet: "Pas encore",
  },
  cancel: {
    open: "Annuler la mission",
    title: "Annuler cette mission ?",
    beforeArrival:
      "Le client est prévenu et nous cherchons un autre prestataire. La mission ne vous sera plus proposée.",
    afterArrival: "La réservation prend fin et le client ne paie rien.",
    common: {
      time: "Je ne peux pas arriver à temps",
      vehicle: "Problème de véhicule",
      absent: "Personne à l’adresse",
      parts: "Je n’ai pas les pièces nécessaires",
    },
  },
  agenda: {
    filter: "Quelles missions",
    upcoming: "À venir",
    past: "Passées",
    empty: {
      upcoming: "Aucune mission à venir",
      past: "Pas encore de mission passée",
    },
    emptyHint: {
      upcoming:
        "Les missions acceptées s’affichent ici par jour. Les missions planifiées sont proposées dès 24 heures avant.",
      past: "Les missions terminées et annulées sont conservées ici.",
    },
    findJobs: "Trouver des missions",
  },
  profile: {
    approved: "Approuvé",
    noRatings: "Pas encore de note",
    ratings: {
      one: "%{average} · %{count} note",
      other: "%{average} · %{count} notes",
    },
    addPhoto: "Ajouter une photo",
    changePhoto: "Changer la photo",
    editDetails: "Modifier les infos",
    photoTooLarge: "Cette photo dépasse 10 Mo. Choisissez-en une plus petite.",
    photoUnreadable:
      "Ce fichier n’a pas pu être lu comme photo. Choisissez un JPEG ou un PNG.",
    services: "Services proposés",
    noServices: "Aucun service disponible pour l’instant",
    noServicesHint: "Ils s’afficheront ici dès qu’un opérateur les ajoutera.",
    radius: "Rayon d’intervention",
    radiusHint: "À vol d’oiseau, depuis votre position.",
    smaller: "Réduire le rayon",
    larger: "Agrandir le rayon",
    notSaved: "Non enregistré",
  },
};
