import type { Area } from "../types";

export const errors: Area<"errors"> = {
  unreachable:
    "No se puede conectar con el servidor. Revisa tu conexión y reinténtalo.",
  timeout: "El servidor tardó demasiado en responder. Reinténtalo.",
  unexpected: "Algo salió mal. Reinténtalo.",
  required: "Rellena este campo.",
  invalidField: "Revisa este dato.",
  tooLong: "Usa como máximo %{limit} caracteres.",
  amount: {
    malformed: "Escribe un importe, como 19,99.",
    ambiguous: "Se puede leer de dos formas. Quita el separador de miles.",
    too_precise: "Tiene más decimales que esta moneda.",
    too_big: "El importe es demasiado alto.",
  },
  invalid_request: "Algún dato no es válido. Revísalo y reinténtalo.",
  unauthenticated: "El teléfono y la contraseña no coinciden.",
  card_declined: "La tarjeta fue rechazada. Usa otra o paga en efectivo.",
  forbidden: "Esta cuenta no tiene permiso para hacerlo.",
  not_found: "No lo encontramos. Puede que se haya eliminado.",
  offer_gone: "Esta oferta ha terminado.",
  invalid_transition: "La reserva ha cambiado y ya no es posible.",
  too_early: "El trayecto puede empezar 2 horas antes de la hora programada.",
  price_changed: "El precio ha cambiado. Revisa el nuevo total.",
  phone_taken: "Ese teléfono ya tiene una cuenta.",
  active_bookings: "Primero termina o cancela tus reservas abiertas.",
  coupon_taken: "Ya existe un cupón con ese código.",
  last_operator: "No se puede eliminar al único operador.",
  too_large: "Es demasiado grande para enviarlo.",
  schedule_too_soon: "La hora programada debe ser al menos 1 hora después.",
  schedule_too_far: "Solo se puede programar con hasta 30 días de antelación.",
  coupon_unknown: "Código desconocido. Revisa cómo está escrito.",
  coupon_expired: "Este cupón ha caducado.",
  coupon_used_up: "Este cupón está agotado.",
  coupon_minimum_not_met: "No se alcanza el mínimo de este cupón.",
  referral_unknown:
    "Código de invitación desconocido. Revísalo o déjalo vacío.",
  service_unavailable: "Este servicio no se puede reservar ahora.",
  cards_unavailable:
    "El pago con tarjeta no está disponible. Paga en efectivo.",
  cash_not_confirmed: "Confirma que recibiste el efectivo.",
  too_many_bookings:
    "Puedes tener 20 reservas abiertas. Termina o cancela una.",
  wrong_password: "Esa no es tu contraseña actual.",
  rate_limited: "Demasiados intentos. Reinténtalo en unos minutos.",
  internal: "Algo falló en el servidor. Reinténtalo.",
  unavailable: "El servicio no está disponible por un momento. Reinténtalo.",
};
