import type { Area } from "../types";

export const provider: Area<"provider"> = {
  home: {
    title: "Trabajos",
    active: "Trabajo activo",
    next: "Próximo trabajo",
    waiting: "Esperando un trabajo",
    waitingHint:
      "Los trabajos nuevos aparecen aquí. Tienes 60 segundos para responder a cada uno.",
    resting: "Sin trabajos mientras no estés en línea",
    restingHint: "Conéctate cuando quieras trabajar.",
  },
  setup: {
    pending: "Pendiente de aprobación",
    pendingHint:
      "Un operador debe aprobarte antes de que puedas conectarte. Esta pantalla cambiará en cuanto lo haga.",
    services: "Elige tus servicios",
    servicesHint: "No te llegarán trabajos hasta que elijas al menos uno.",
    photo: "Añade una foto",
    photoHint: "Los clientes la ven cuando aceptas su trabajo.",
  },
  online: {
    label: "En línea",
    on: "Estás en línea",
    off: "No estás en línea",
    within: "Recibes trabajos a menos de %{distance}",
    onSite: "Los trabajos nuevos esperan a que termines este",
    offHint: "Actívalo para recibir trabajos cerca",
    offWithJobs: "Tus trabajos aceptados siguen siendo tuyos",
    switching: "Un momento…",
    noPosition:
      "No se encontró tu posición. Comprueba que la ubicación está activada e inténtalo de nuevo.",
    confirmTitle: "¿Desconectarte?",
    confirm: "Desconectarme",
    jobsStay: {
      one: "Tu trabajo aceptado sigue siendo tuyo y el cliente te espera. Solo se detienen las ofertas nuevas.",
      other:
        "Tus %{count} trabajos aceptados siguen siendo tuyos y los clientes te esperan. Solo se detienen las ofertas nuevas.",
    },
  },
  notice: {
    locationTitle: "La ubicación está desactivada para esta app",
    location:
      "Hasta que la permitas, no te llegarán trabajos y los clientes no podrán seguir tu trayecto.",
    background:
      "Las ofertas y el seguimiento solo funcionan con la app abierta.",
    backgroundHint:
      "Permite la ubicación siempre y tu posición también se enviará con la app cerrada, mientras estés en línea o en un trayecto.",
    notifications:
      "Las notificaciones están desactivadas: los trabajos nuevos llegan sin sonido.",
    troubleTitle: "No pueden llegar trabajos",
    unreachable:
      "Tu posición no está llegando. Revisa tu conexión; seguimos intentándolo.",
    noPosition:
      "Tu teléfono no encuentra su posición. Comprueba que la ubicación está activada; seguimos intentándolo.",
    allow: "Permitir",
    openSettings: "Abrir ajustes",
  },
  card: {
    label: "Oferta de trabajo: %{service}",
    scheduled: "Programado",
    leaveNow: "Para ahora mismo",
    away: "A %{distance}",
    secondsLeft: "Segundos para responder: %{seconds}",
    accept: "Aceptar",
    decline: "Rechazar",
    added: "Añadido a tu agenda: %{time}",
  },
  gone: {
    lapsed: "Se acabó el tiempo para responder",
    withdrawn: "Te desconectaste o ya no estás libre",
    closed: "La reserva se canceló o cambió de hora",
    missing: "Ya no está disponible",
    title: "Oferta finalizada: %{service}",
    dismiss: "Descartar",
  },
  sample: {
    title: "Pruébalo con un trabajo de ejemplo",
    hint: "Un cliente simulado reserva cerca de ti.",
    now: "Ejemplo para ahora",
    scheduled: "Ejemplo para más tarde",
  },
  step: {
    en_route: "Iniciar trayecto",
    arrived: "He llegado",
    in_progress: "Empezar trabajo",
    completed: "Finalizar",
    opens: "Podrás iniciar el trayecto: %{time}",
    finishOther: "Termina primero tu trabajo activo",
  },
  lead: {
    now: "El cliente te espera",
    nowHint: "Pulsa Iniciar trayecto al salir para que pueda seguirte.",
    leaveBy: "Sal antes de las %{time}",
    startsIn: "El trabajo empieza en %{duration}.",
    timeToLeave: "Es hora de salir",
    late: "Llegas tarde",
    lateHint:
      "El cliente lo ve y puede elegir a otra persona. Dile cuándo llegarás.",
    en_route: "Vas en camino",
    en_routeHint: "El cliente sigue tu posición hasta que llegues.",
    arrived: "Has llegado",
    arrivedHint: "Tu posición ya no se comparte.",
    in_progress: "Trabajo en curso",
    in_progressHint: "Pulsa Finalizar cuando acabes.",
    completed: "Trabajo finalizado",
    cancelled: "Trabajo cancelado",
    cause: {
      customer: "El cliente lo canceló.",
      provider: "Lo cancelaste tú.",
      operator: "Un operador lo canceló.",
      rescheduled: "El cliente lo cambió de hora y se volvió a ofrecer.",
      provider_dropped: "Se devolvió para que lo tome otro profesional.",
      payment_failed: "La tarjeta del cliente fue rechazada.",
      late: "Ibas con retraso y el cliente pidió a otra persona.",
    },
    progress: "Paso %{step} de %{steps}",
  },
  job: {
    title: "Trabajo",
    details: "Detalles del trabajo",
    directions: "Abrir en mapas",
    note: "Nota del cliente",
    reason: "Motivo indicado",
    rated: "Valorado con %{stars} de 5",
    collectCash: "Cobrar en efectivo",
    paidCash: "Cobrado en efectivo",
    byCard: "Con tarjeta. No cobres nada",
    nothingDue: "Nada que cobrar",
    completedToast: "Trabajo finalizado",
  },
  cash: {
    title: "¿Has recibido %{amount}?",
    message: "Esto finaliza el trabajo y lo marca como pagado.",
    received: "Efectivo recibido",
    notYet: "Aún no",
  },
  cancel: {
    open: "Cancelar trabajo",
    title: "¿Cancelar este trabajo?",
    beforeArrival:
      "Avisaremos al cliente y buscaremos otro profesional. No se te volverá a ofrecer.",
    afterArrival: "La reserva termina y el cliente no paga nada.",
    common: {
      time: "No puedo llegar a tiempo",
      vehicle: "Problema con el vehículo",
      absent: "No hay nadie en la dirección",
      parts: "No tengo las piezas necesarias",
    },
  },
  agenda: {
    filter: "Qué trabajos",
    upcoming: "Próximos",
    past: "Anteriores",
    empty: {
      upcoming: "No hay trabajos próximos",
      past: "Aún no hay trabajos anteriores",
    },
    emptyHint: {
      upcoming:
        "Los trabajos que aceptes aparecen aquí por día. Los programados se ofrecen desde 24 horas antes.",
      past: "Aquí se guardan los trabajos finalizados y cancelados.",
    },
    findJobs: "Buscar trabajos",
  },
  profile: {
    approved: "Aprobado",
    noRatings: "Aún sin valoraciones",
    ratings: {
      one: "%{average} · %{count} valoración",
      other: "%{average} · %{count} valoraciones",
    },
    addPhoto: "Añadir foto",
    changePhoto: "Cambiar foto",
    editDetails: "Editar datos",
    photoTooLarge: "Esa foto supera los 10 MB. Elige una más pequeña.",
    photoUnreadable:
      "No se pudo leer ese archivo como foto. Elige un JPEG o PNG.",
    services: "Servicios que ofreces",
    noServices: "Aún no hay servicios disponibles",
    noServicesHint: "Aparecerán aquí cuando un operador los añada.",
    radius: "Radio de servicio",
    radiusHint: "En línea recta desde donde estés.",
    smaller: "Reducir el radio",
    larger: "Ampliar el radio",
    notSaved: "No se guardó",
  },
};
