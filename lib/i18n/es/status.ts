import type { Area } from "../types";

export const status: Area<"status"> = {
  details: "Tu reserva",
  receipt: "Recibo",
  timeline: "Progreso",
  reason: "Motivo",
  reasonGiven: "Motivo: %{reason}",
  unrated: "Nuevo",
  carriedOver:
    "Esta reserva la sustituye, con la misma dirección, nota y precio.",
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
  },
  ended: {
    customer: "Cancelaste esta reserva",
    provider: "El profesional canceló",
    operator: "Nuestro equipo canceló la reserva",
    rescheduled: "Cambiaste tu reserva",
    provider_dropped: "El profesional ya no puede ir",
    payment_failed: "Cancelada: tarjeta rechazada",
    free: "No se te ha cobrado y puedes volver a reservar.",
    replaced: "Una nueva reserva la sustituye, al mismo precio.",
    late: "Pediste otro profesional",
  },
  trip: {
    eta: "A unos %{duration}",
    stale: "Última actualización hace %{seconds} s",
    waiting: "Esperando su posición…",
    notStarted: "Le verás aquí cuando salga.",
  },
  payment: {
    pending: "Se paga al terminar",
    authorized: "Retenido; se cobra al terminar",
    collecting: "Cobro en curso",
    paid: "Pagado",
    released: "Sin cobro",
    unpaid: "Sin pagar: no se pudo cobrar la tarjeta",
    nothing: "Nada que pagar",
  },
  action: {
    reschedule: "Cambiar hora",
    someoneElse: "Buscar a otra persona",
    again: "Reservar de nuevo",
    rate: "Valorar",
    open: "Ver la reserva",
    openNew: "Ver la nueva reserva",
  },
  cancel: {
    title: "¿Cancelar esta reserva?",
    confirm: "Cancelar reserva",
    keep: "Mantener reserva",
  },
};
