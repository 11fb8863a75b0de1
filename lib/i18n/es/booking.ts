import type { Area } from "../types";

export const booking: Area<"booking"> = {
  lasts: "Aprox. %{duration}",
  confirm: "Confirmar",
  noReply: "El servidor no respondió. Reinténtalo: no se reservará dos veces.",
  wentThrough: "Tu intento anterior se completó",
  wentThroughHint: "Confirma aquí solo si quieres otra reserva.",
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
    price: "Reintentar",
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
    earliest: "Lo antes posible: %{time}",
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
  },
  coverage: {
    free: "Hay profesionales libres cerca.",
    covered: "Hay profesionales que cubren esta dirección.",
    busy: "Ahora no hay nadie libre cerca. Podemos buscar 10 minutos, o puedes programar.",
    none: "Aún nadie cubre esta dirección. Puedes reservar, pero quizá no encontremos a nadie.",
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
  },
};
