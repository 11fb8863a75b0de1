import type { Area } from "../types";

export const bookings: Area<"bookings"> = {
  upcoming: {
    label: "Próximas",
    none: "No tienes reservas",
    hint: "Reserva para ahora o con hasta 30 días de antelación.",
  },
  past: {
    label: "Anteriores",
    none: "No hay reservas anteriores",
    hint: "Aquí se guardan los trabajos terminados y sus recibos.",
  },
  cancel: {
    reason: "Motivo",
    reasonHint: "El cliente y el operador pueden leerlo.",
    needsReason: "Indica un motivo de hasta %{limit} caracteres.",
  },
};
