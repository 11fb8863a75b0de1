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
    leftOver: "Jamais commencées",
  },
  setup: {
    pendingHint:
      "Un opérateur doit vous approuver avant que vous puissiez passer en ligne. Cet écran changera aussitôt.",
    services: "Choisissez vos services",
    servicesHint:
      "Aucune mission ne vous parviendra tant que vous n’en aurez pas choisi un.",
    photo: "Ajoutez une photo",
    photoHint: "Les clients la voient quand vous acceptez leur mission.",
    withdrawnHint:
      "Vous ne pouvez ni passer en ligne ni contacter de clients, sauf nouvelle approbation d’un opérateur. Vos missions passées et vos totaux restent dans l’Agenda.",
  },
  online: {
    label: "En ligne",
    on: "Vous êtes en ligne",
    off: "Vous êtes hors ligne",
    within: "Missions dans un rayon de %{distance}",
    onSite:
      "Jusqu’à la fin de celle-ci, seules des missions pour plus tard sont proposées",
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
      moved: "Un opérateur l’a déplacée.",
      reassigned: "Un opérateur l’a confiée à quelqu’un d’autre.",
      provider_withdrawn: "Elle a été rendue au retrait de votre approbation.",
      provider_too_far:
        "Son repère est désormais trop loin de votre autre intervention ; elle a donc été rendue.",
      provider_off: "Elle tombait un jour de congé et a donc été rendue.",
    },
    progress: "Étape %{step} sur %{steps}",
    byPhone:
      "Réservé par téléphone : le client n’a pas l’application, appelez-le en cas de changement.",
  },
  job: {
    title: "Mission",
    details: "Détails de la mission",
    note: "Note du client",
    reason: "Motif indiqué",
    rated: "Note de %{stars} sur 5",
    collectCash: "À encaisser en espèces",
    paidCash: "Reçu en espèces",
    byCard: "Par carte. Rien à encaisser",
    nothingDue: "Rien à encaisser",
    completedToast: "Mission terminée",
    unpaid: "Impayée. L’entreprise s’en occupe",
    reachesPerson: "Appeler et SMS joignent %{name}, qui est sur place.",
    unpaidToast: "Mission terminée et marquée comme impayée",
  },
  cash: {
    title: "Avez-vous reçu %{amount} ?",
    message:
      "Payée ou non, la mission sera terminée. L’entreprise se charge des impayés.",
    received: "Espèces reçues",
    notYet: "Pas encore",
    unpaid: "Terminer sans paiement",
    cancelled:
      "Cette mission a été annulée avant que vous la terminiez : aucun paiement n’est enregistré. Si vous avez reçu des espèces, prévenez l’entreprise.",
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
    held: "Réservé pour un client, pas encore une mission",
  },
  profile: {
    noRatings: "Pas encore de note",
    ratings: {
      one: "%{average} · %{count} note",
      other: "%{average} · %{count} notes",
    },
    addPhoto: "Ajouter une photo",
    changePhoto: "Changer la photo",
    editDetails: "Modifier les infos",
    services: "Services proposés",
    noServices: "Aucun service disponible pour l’instant",
    noServicesHint: "Ils s’afficheront ici dès qu’un opérateur les ajoutera.",
    radius: "Rayon d’intervention",
    radiusHint:
      "À vol d’oiseau : depuis votre position pour les offres, depuis votre point de départ pour les créneaux réservés.",
    smaller: "Réduire le rayon",
    larger: "Agrandir le rayon",
    notSaved: "Non enregistré",
    hours: "Horaires et congés",
  },
  offer: {
    label: "Offre de mission : %{service}",
    scheduled: "Planifiée",
    leaveNow: "Besoin immédiat",
    away: "À %{distance}",
    secondsLeft: "Secondes restantes pour répondre : %{seconds}",
    accept: "Accepter",
    decline: "Refuser",
    added: "Ajoutée à votre agenda : %{time}",
    strands:
      "Un créneau est réservé avec vous pour un client : %{time}. Si vous prenez cette mission, personne ne sera libre pour lui.",
    view: "Nouvelle offre",
  },
  warning: {
    locationTitle: "La localisation est désactivée pour cette application",
    location:
      "Tant que vous ne l’autorisez pas, aucune mission ne vous parvient et les clients ne peuvent pas suivre votre trajet.",
    background:
      "Les offres et le suivi ne fonctionnent que si l’application est ouverte.",
    backgroundHint:
      "Le téléphone a refusé de partager votre position en arrière-plan. Vérifiez que la localisation est activée et autorisée pour cette application.",
    notifications:
      "Les notifications sont désactivées : les missions ne sonnent que si l’application est ouverte.",
    unreachable:
      "Votre position ne nous parvient pas. Vérifiez votre connexion ; nous réessayons.",
    noPosition:
      "Votre téléphone ne trouve pas sa position. Vérifiez que la localisation est activée ; nous réessayons.",
    allow: "Autoriser",
    openSettings: "Ouvrir les réglages",
    presence: "Aucune mission ne peut arriver",
    ping: "Le client ne voit pas où vous êtes",
    battery: "L’économie de batterie peut retarder les offres",
    optimised:
      "Trouvez cette application dans la liste complète, puis choisissez Sans restriction ou Ne pas optimiser.",
    saver: "Désactivez l’économiseur de batterie quand vous êtes en ligne.",
    batterySettings: "Réglages de la batterie",
    alarms:
      "Autorisez cette application à définir des alarmes, sinon le rappel de départ peut avoir jusqu’à une heure de retard.",
    alarmSettings: "Réglages des alarmes",
    tapForSound:
      "Touchez l’écran pour que le navigateur laisse sonner les nouvelles missions.",
  },
  approval: {
    pending: "En attente d’approbation",
    approved: "Approuvé",
    withdrawn: "Approbation retirée",
  },
  missed: {
    title: "Missions manquées",
    label: "Mission manquée : %{service}",
    hint: "Le délai de réponse est écoulé, mais personne ne l’a encore prise.",
    claim: "Prendre cette mission",
    held: "Elle est proposée à un collègue en ce moment. Réessayez dans une minute.",
  },
  late: {
    open: "Je suis en retard",
    title: "Quand arriverez-vous ?",
    hint: "Le client et l’opérateur verront l’heure choisie.",
    hintForCaller:
      "L’opérateur verra l’heure choisie. Ce client n’a pas l’application : appelez-le aussi.",
    told: "Vous avez annoncé votre arrivée à %{time}.",
  },
  alerts: {
    title: "Tester mes alertes",
    hint: "Vérifiez que vous entendrez une nouvelle mission.",
    idle: "Entendrez-vous une nouvelle mission ?",
    idleHint:
      "Une offre sonne jusqu’à votre réponse, pendant une minute au plus.",
    ringing: "Ça sonne",
    ringingHint: "Si vous n’entendez rien, montez le volume.",
    waiting: "Verrouillez maintenant le téléphone",
    waitingHint: "Il devrait sonner dans 10 secondes.",
    ringNow: "Sonner maintenant",
    ringLater: "Sonner dans 10 s",
    stop: "Arrêter",
    testTitle: "Vos alertes fonctionnent",
    testBody: "Une nouvelle mission sonne ainsi.",
    settings: "Dans les réglages du téléphone",
    sound: "Notifications",
    soundHint:
      "Gardez leur son et autorisez-les en mode Ne pas déranger. En silencieux, le téléphone ne fait que vibrer dans la poche.",
    always: "Toujours autoriser la localisation",
    alwaysHint:
      "Facultatif. En ligne, votre position sera envoyée même si Android a fermé l’application.",
    channel: "Offres de mission",
    onSite:
      "En attente d’offres. Votre position n’est pas envoyée pendant une mission.",
    tripSilence:
      "Votre position ne nous parvient plus. Ouvrez l’application pour la partager à nouveau.",
  },
};
