import type { Area } from "../types";

export const notifications: Area<"notifications"> = {
  channel: "Reservas y trabajos",
  customer: {
    accepted: "%{name} aceptó tu reserva",
    en_route: "%{name} va en camino",
    arrived: "%{name} ha llegado",
    in_progress: "%{name} ha empezado el trabajo",
    completed: "El trabajo está terminado. ¿Qué tal fue?",
    expired: "No se encontró un profesional a tiempo",
    cancelled: "Tu reserva se canceló",
    provider_dropped: "Tu profesional no puede ir. Estamos buscando otro",
    payment_failed: "Tu tarjeta fue rechazada y la reserva se canceló",
    late: "%{name} lleva retraso",
  },
  provider: {
    customer: "El cliente canceló este trabajo",
    operator: "Un operador canceló este trabajo",
    rescheduled: "El cliente cambió la hora de este trabajo y ya no es tuyo",
    payment_failed: "Este trabajo se canceló porque la tarjeta fue rechazada",
    late: "Llegas tarde a este trabajo",
  },
  offer: {
    now: "Nuevo trabajo, ahora",
    scheduled: "Nuevo trabajo: %{time}",
  },
  message: "Mensaje de %{name}",
  newMessage: "Nuevo mensaje",
  reminder: {
    customer: "Tu reserva es dentro de una hora",
    provider: "Sal antes de las %{time}",
  },
  silence: {
    title: "No pueden llegarte trabajos",
    body: "Tu posición no llega desde hace unos minutos. Abre la app para volver a recibir trabajos.",
  },
  sharing: {
    online: "Estás en línea",
    onlineBody: "Tu posición se usa para encontrar trabajos cerca de ti.",
    trip: "De camino a un trabajo",
    tripBody: "El cliente ve tu posición hasta que llegues.",
  },
};
