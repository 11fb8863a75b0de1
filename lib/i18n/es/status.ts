import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "Tu reserva",
  receipt: "Recibo",
  timeline: "Progreso",
  reason: "Motivo",
  reasonGiven: "Motivo: %{reason}",
  unrated: "Nuevo",
  carriedOver: "La dirección, la nota y el precio no cambian.",
  waiting: {
    title: "Solicitado: %{time}",
    next: "Aún sin profesional. Inicio de la búsqueda: %{time}.",
  },
  searching: {
    title: "Buscando un profesional",
    next: "Preguntamos a los más cercanos, uno a uno.",
    until: "Seguiremos buscando hasta tu cita: %{time}.",
    left: "Tiempo de búsqueda restante",
  },
  accepted: {
    title: "%{name} ha aceptado",
    next: "Saldrá en breve.",
    at: "Llegada prevista: %{time}.",
  },
  en_route: {
    title: "%{name} está en camino",
    next: "Sigue el trayecto en el mapa.",
  },
  arrived: {
    title: "%{name} ha llegado",
    next: "Recíbele en la dirección para empezar.",
  },
  in_progress: {
    title: "%{name} está trabajando",
    next: "Pagas al terminar el trabajo.",
  },
  completed: {
    title: "Trabajo terminado",
    next: "Gracias. Abajo tienes el recibo.",
  },
  expired: {
    title: "Nadie aceptó a tiempo",
    next: "No se te ha cobrado. Reinténtalo o elige otra hora.",
  },
  late: {
    title: "%{name} se retrasa",
    next: "Llámale, o buscamos a otra persona ahora por el mismo precio.",
    expected: "Nueva llegada prevista: %{time}.",
    badge: "Llegada: %{time}",
  },
  ended: {
    customer: "Cancelaste esta reserva",
    provider: "El profesional canceló",
    operator: "Nuestro equipo canceló la reserva",
    rescheduled: "Cambiaste tu reserva",
    provider_dropped: "Tu anterior profesional ya no puede ir",
    payment_failed: "Cancelada: tarjeta rechazada",
    free: "No se te ha cobrado y puedes volver a reservar.",
    replaced: "Una nueva reserva la sustituye, al mismo precio.",
    late: "Pediste otro profesional",
    moved: "Nuestro equipo cambió tu reserva",
    reassigned: "Nuestro equipo cambió a tu profesional",
    provider_withdrawn: "Tu anterior profesional ya no está disponible",
    provider_too_far:
      "Tu anterior profesional no llega a tiempo al nuevo punto",
    provider_off: "Tu anterior profesional no trabaja ese día",
  },
  trip: {
    eta: "A unos %{duration}",
    stale: "Última actualización hace %{seconds} s",
    waiting: "Esperando su posición…",
    notStarted: "Le verás aquí cuando salga.",
    roughEta: "A unos %{duration}, muy aproximado",
    staleFor: "Última actualización hace %{duration}",
    lost: "Su posición ya no se actualiza y no sabemos cuándo llegará. Llámale para preguntar.",
  },
  payment: {
    pending: "Se paga al terminar",
    authorized: "Retenido; se cobra al terminar",
    collecting: "Cobro en curso",
    paid: "Pagado",
    released: "Sin cobro",
    unpaid: "Sin pagar: no se pudo cobrar la tarjeta",
    nothing: "Nada que pagar",
    unpaidCash: "Sin pagar: no se recibió el efectivo",
  },
  action: {
    reschedule: "Cambiar hora",
    someoneElse: "Buscar a otra persona",
    again: "Reservar de nuevo",
    rate: "Valorar",
    open: "Ver la reserva",
  },
  cancel: {
    title: "¿Cancelar esta reserva?",
    confirm: "Cancelar reserva",
    keep: "Mantener reserva",
    tooLate:
      "No se canceló: el profesional ya había llegado. Pídele a él o a nuestro equipo que la cancele.",
  },
  reference: "Referencia %{reference}",
  otherTimes: "O cambia a una hora libre",
  reserved: {
    badge: "Reservada",
    title: "Tu hora está reservada",
    next: "Te diremos quién irá. Empezamos a preguntar: %{time}.",
    asking: "Estamos preguntando a los profesionales y te diremos quién irá.",
    unanswered:
      "Aún no ha aceptado nadie. Seguiremos preguntando hasta tu cita.",
  },
  waitingList: {
    badge: "Lista de espera",
    title: "En lista de espera",
    next: "No hay nadie libre a esa hora, así que no podemos garantizarla. Te avisaremos si cambia.",
  },
  history: {
    asked: {
      one: "%{count} profesional consultado",
      other: "%{count} profesionales consultados",
    },
    runningLate: "Con retraso; llegada: %{time}",
    reserved: "Hora reservada",
    reservation_lost: "Pasó a la lista de espera",
    corrected: "Datos corregidos",
  },
};
