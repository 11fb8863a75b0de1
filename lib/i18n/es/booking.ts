import type { Area } from "../types";

export const booking: Area<"booking"> = {
  lasts: "Aprox. %{duration}",
  confirm: "Confirmar",
  noReply:
    "Aún sin respuesta: puede que ya esté reservado. Seguimos comprobándolo; si confirmas de nuevo, no se reservará dos veces.",
  wentThrough: "Tu intento anterior se completó",
  searchAtOnce: "Buscamos en cuanto confirmes",
  searchLater: "Inicio de la búsqueda: %{time}",
  freeToCancel: "Cancelar es gratis hasta que llegue el profesional.",
  needs: {
    offline: "Conéctate para confirmar",
    address: "Añadir una dirección",
    time: "Elige una hora",
    note: "Acorta la nota",
    coupon: "Aplicar el cupón",
    badCoupon: "Seguir sin el cupón",
    retry: "Reintentar",
  },
  when: {
    title: "Cuándo",
    now: "Ahora",
    nowHint: "El profesional libre más cercano",
    schedule: "Programar",
    scheduleHint: "De 1 hora a 30 días",
    addressFirst: "Añade antes la dirección: las horas son las de ese lugar.",
    day: "Día",
    time: "Hora",
    earliest: "Primera hora libre: %{time}",
    other: "Otra hora",
    useTime: "Usar esta hora",
    useNearest: "Usar: %{time}",
    useNow: "Cambiar a Ahora",
    showNight: "Ver horas de madrugada",
    night: "Madrugada",
    morning: "Mañana",
    afternoon: "Tarde",
    evening: "Noche",
    skipped:
      "La hora %{time} no existe ese día porque se adelantan los relojes. Elige otra.",
    repeated:
      "La hora %{time} se repite ese día porque se atrasan los relojes. ¿Cuál prefieres?",
    zoneChanged:
      "Esta dirección está en otra zona horaria. Mantenemos %{time}, hora de allí.",
    passed:
      "El día que elegiste ya pasó. Elige una hora con al menos 1 hora de antelación.",
  },
  coverage: {
    free: "Hay profesionales libres cerca.",
    busy: "Aun así puedes pedirlo para ahora, y buscaremos 10 minutos.",
    none: "Aún nadie cubre esta dirección. Puedes solicitarlo igualmente, pero quizá no encontremos a nadie.",
    nobodyNow: "Ahora no hay nadie libre",
    nothingFree:
      "No hay nadie libre en los próximos 30 días. Aun así puedes solicitar una hora.",
    closed: "Por ahora estamos cerrados.",
    closedUntil: "Estamos cerrados. Abrimos: %{time}.",
  },
  note: {
    label: "¿Cuál es el problema? (opcional)",
    hint: "Los profesionales lo leen antes de aceptar.",
  },
  pay: {
    title: "Pago",
    cash: "Paga al terminar el trabajo",
    card: "Se retiene ahora y se cobra al terminar",
    test: "Pago de prueba: no se cobra nada",
  },
  coupon: {
    label: "Código de cupón",
    apply: "Aplicar",
    remove: "Quitar",
    applied: "Cupón aplicado.",
    minimum:
      "Mínimo no alcanzado: este cupón es para pedidos de %{amount} o más.",
    startsAt: "Este cupón aún no es válido. Empieza: %{time}.",
  },
  price: {
    coupon: "Cupón %{code}",
    credit: "Saldo de recompensas",
    total: "Total",
  },
  move: {
    newTime: "Nueva hora",
    confirm: "Confirmar la nueva hora",
    keeps: "La dirección, la nota y el precio no cambian.",
    losesProvider:
      "El precio no cambia. Buscaremos de nuevo y puede venir otro profesional.",
    releasesProvider:
      "El precio no cambia. El profesional queda libre y la búsqueda empieza de nuevo.",
    unchanged: "Ya está reservado para esta hora",
    movedAlready: "Esta reserva se ha cambiado",
    notApplied:
      "La última hora que elegiste no se aplicó. La reserva queda como se ve abajo.",
  },
  askAnyway: "Solicitar igualmente",
  doubt: {
    unanswered: "%{service}: aún sin respuesta",
    unansweredHint:
      "Puede que tu reserva se haya completado. Seguimos comprobándolo; no la repitas por otro medio.",
    notBooked: "%{service}: sin reservar",
    notBookedHint:
      "Tu intento anterior no se completó. Confirma de nuevo si aún lo quieres.",
    booked: "%{service}: tu reserva se completó",
    recovered: "Se reservó una sola vez; no hace falta confirmar de nuevo.",
    editsLost:
      "Los cambios que hiciste después no se aplicaron. Revisa la hora y los datos de la reserva.",
    openForm: "Abrir el formulario",
  },
  twin: {
    title: "¿Reservarlo por segunda vez?",
    message:
      "La reserva %{reference} ya es para este servicio, dirección y hora.",
    confirm: "Reservar otra",
    cancel: "No reservar",
  },
  day: {
    free: "Horas libres",
    full: "Nadie libre",
    closed: "Cerrado",
    fullHint: "Ese día no hay nadie libre. Aun así puedes solicitar una hora.",
    closedHint: "Ese día estamos cerrados.",
    overHint: "Hoy ya no quedan horas.",
    nextFree: "Próxima libre: %{time}",
  },
  notFree: {
    label: "No libre",
    show: "Ver las horas que no están libres",
    taken: "No hay nadie libre a esa hora",
    closed: "Eso queda fuera de nuestro horario",
    uncovered: "Nadie cubre esta dirección",
    refused: "Esa hora ya no está libre",
    orNearest:
      "Elige una de las horas libres más próximas, o solicítala igualmente.",
    ask: "Puedes solicitarla igualmente, pero quizá no encontremos a nadie.",
  },
  outlook: {
    free: "Queda reservada al confirmar",
    waiting: "Pasa a la lista de espera",
    unchecked: "Solo se reserva si hay alguien libre",
  },
};
