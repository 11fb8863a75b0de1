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
    leftOver: "Sin empezar",
  },
  setup: {
    pendingHint:
      "Un operador debe aprobarte antes de que puedas conectarte. Esta pantalla cambiará en cuanto lo haga.",
    services: "Elige tus servicios",
    servicesHint: "No te llegarán trabajos hasta que elijas al menos uno.",
    photo: "Añade una foto",
    photoHint: "Los clientes la ven cuando aceptas su trabajo.",
    withdrawnHint:
      "No puedes conectarte ni contactar con clientes salvo que un operador vuelva a aprobarte. Tus trabajos anteriores y tus totales siguen en la Agenda.",
  },
  online: {
    label: "En línea",
    on: "Estás en línea",
    off: "No estás en línea",
    within: "Recibes trabajos a menos de %{distance}",
    onSite: "Hasta que termines este, solo se ofrecen trabajos para más tarde",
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
      moved: "Un operador lo cambió de hora.",
      reassigned: "Un operador se lo pasó a otra persona.",
      provider_withdrawn: "Se devolvió al retirarse tu aprobación.",
      provider_too_far:
        "Su punto quedó demasiado lejos de tu otro trabajo, así que se devolvió.",
      provider_off: "Caía en un día libre, así que se devolvió.",
    },
    progress: "Paso %{step} de %{steps}",
    byPhone:
      "Reserva telefónica: el cliente no tiene la app, así que llámalo si hay novedades.",
  },
  job: {
    title: "Trabajo",
    details: "Detalles del trabajo",
    note: "Nota del cliente",
    reason: "Motivo indicado",
    rated: "Valorado con %{stars} de 5",
    collectCash: "Cobrar en efectivo",
    paidCash: "Cobrado en efectivo",
    byCard: "Con tarjeta. No cobres nada",
    nothingDue: "Nada que cobrar",
    completedToast: "Trabajo finalizado",
    unpaid: "Sin pagar. La empresa se encarga",
    reachesPerson: "Llamar y SMS contactan con %{name}, que está en el lugar.",
    unpaidToast: "Trabajo finalizado y marcado como no pagado",
  },
  cash: {
    title: "¿Has recibido %{amount}?",
    message:
      "Cobrado o no, el trabajo queda finalizado. Si no se pagó, la empresa se encarga.",
    received: "Efectivo recibido",
    notYet: "Aún no",
    unpaid: "Finalizar sin cobrar",
    cancelled:
      "Este trabajo se canceló antes de que lo finalizaras, así que no se registró ningún pago. Si cobraste en efectivo, avisa a la empresa.",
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
    held: "Reservado para un cliente; aún no es un trabajo",
  },
  profile: {
    noRatings: "Aún sin valoraciones",
    ratings: {
      one: "%{average} · %{count} valoración",
      other: "%{average} · %{count} valoraciones",
    },
    addPhoto: "Añadir foto",
    changePhoto: "Cambiar foto",
    editDetails: "Editar datos",
    services: "Servicios que ofreces",
    noServices: "Aún no hay servicios disponibles",
    noServicesHint: "Aparecerán aquí cuando un operador los añada.",
    radius: "Radio de servicio",
    radiusHint:
      "En línea recta: desde donde estés para las ofertas y desde tu base para las horas reservadas.",
    smaller: "Reducir el radio",
    larger: "Ampliar el radio",
    notSaved: "No se guardó",
    hours: "Horario y días libres",
  },
  offer: {
    label: "Oferta de trabajo: %{service}",
    scheduled: "Programado",
    leaveNow: "Para ahora mismo",
    away: "A %{distance}",
    secondsLeft: "Segundos para responder: %{seconds}",
    accept: "Aceptar",
    decline: "Rechazar",
    added: "Añadido a tu agenda: %{time}",
    strands:
      "Tienes una hora reservada para un cliente: %{time}. Si tomas este trabajo, nadie queda libre para el suyo.",
    view: "Nueva oferta",
  },
  warning: {
    locationTitle: "La ubicación está desactivada para esta app",
    location:
      "Hasta que la permitas, no te llegarán trabajos y los clientes no podrán seguir tu trayecto.",
    background:
      "Las ofertas y el seguimiento solo funcionan con la app abierta.",
    backgroundHint:
      "El teléfono no permitió compartir tu posición en segundo plano. Comprueba que la ubicación está activada y permitida para esta app.",
    notifications:
      "Las notificaciones están desactivadas: los trabajos solo suenan con la app abierta.",
    unreachable:
      "Tu posición no está llegando. Revisa tu conexión; seguimos intentándolo.",
    noPosition:
      "Tu teléfono no encuentra su posición. Comprueba que la ubicación está activada; seguimos intentándolo.",
    allow: "Permitir",
    openSettings: "Abrir ajustes",
    presence: "No pueden llegar trabajos",
    ping: "El cliente no ve dónde estás",
    battery: "El ahorro de batería puede retrasar las ofertas",
    optimised:
      "Busca esta app en la lista de todas las apps y elige Sin restricciones o No optimizar.",
    saver: "Desactiva el Ahorro de batería mientras estés en línea.",
    batterySettings: "Ajustes de batería",
    alarms:
      "Permite que esta app programe alarmas, o el aviso para salir puede sonar hasta una hora tarde.",
    alarmSettings: "Ajustes de alarmas",
    tapForSound:
      "Toca en cualquier sitio para que el navegador deje sonar los trabajos nuevos.",
  },
  approval: {
    pending: "Pendiente de aprobación",
    approved: "Aprobado",
    withdrawn: "Aprobación retirada",
  },
  missed: {
    title: "Trabajos perdidos",
    label: "Trabajo perdido: %{service}",
    hint: "Se acabó el tiempo para responder, pero nadie lo ha tomado aún.",
    claim: "Tomar este trabajo",
    held: "Ahora mismo se le está ofreciendo a un compañero. Inténtalo en un minuto.",
  },
  late: {
    open: "Voy con retraso",
    title: "¿Cuándo llegarás?",
    hint: "El cliente y el operador verán la hora que elijas.",
    hintForCaller:
      "El operador verá la hora que elijas. Este cliente no tiene la app: llámalo también.",
    told: "Indicaste esta hora de llegada: %{time}.",
  },
  alerts: {
    title: "Probar mis avisos",
    hint: "Comprueba que oirás un trabajo nuevo.",
    idle: "¿Oirás un trabajo nuevo?",
    idleHint:
      "Una oferta suena hasta que respondes, durante un minuto como máximo.",
    ringing: "Sonando",
    ringingHint: "Si no oyes nada, sube el volumen.",
    waiting: "Ahora bloquea el teléfono",
    waitingHint: "Debería sonar en 10 segundos.",
    ringNow: "Sonar ahora",
    ringLater: "Sonar en 10 s",
    stop: "Parar",
    testTitle: "Tus avisos funcionan",
    testBody: "Así suena un trabajo nuevo.",
    settings: "En los ajustes del teléfono",
    sound: "Notificaciones",
    soundHint:
      "Deja su sonido activado y permítelas en No molestar. En silencio, el teléfono solo vibra en el bolsillo.",
    always: "Permitir la ubicación siempre",
    alwaysHint:
      "Opcional. Mientras estés en línea, tu posición se enviará aunque Android haya cerrado la app.",
    channel: "Ofertas de trabajo",
    onSite:
      "A la espera de ofertas. Tu posición no se envía durante un trabajo.",
    tripSilence:
      "Tu posición ha dejado de llegar. Abre la app para volver a compartirla.",
  },
};
