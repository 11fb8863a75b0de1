import type { Area } from "../types";

export const hours: Area<"hours"> = {
  firm: {
    title: "Horario de apertura",
    hint: "Los clientes pueden reservar dentro de este horario, según la hora en la dirección del trabajo.",
    always: "Siempre abierto",
    off: "Cerrado",
    dates: "Días de cierre",
    addDates: "Añadir días de cierre",
  },
  provider: {
    title: "Horario de trabajo",
    hint: "Solo se reservan horas dentro de este horario y del de la empresa. Estando en línea llegan ofertas a cualquier hora.",
    always: "Siempre que la empresa abra",
    off: "No trabaja",
    dates: "Días libres",
    addDates: "Añadir días libres",
  },
  usualWeek: "Semana habitual",
  aroundTheClock: "Las 24 horas",
  noHours: "Sin horario",
  emptyWeek:
    "Con todos los días desactivados no se puede reservar ninguna hora.",
  range: "%{from} – %{to}",
  comma: ", ",
  from: "%{day}, desde",
  to: "%{day}, hasta",
  edit: "Cambiar el horario: %{day}",
  remove: "Quitar %{what}",
  nextDay: "Termina al día siguiente",
  addBreak: "Añadir una pausa",
  copy: "Copiar a los demás días",
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  changedElsewhere:
    "Mientras tanto, este horario se cambió en otro dispositivo. Al guardar se reemplaza: %{hours}",
  affected: {
    title: {
      one: "Esto afecta a %{count} hora reservada",
      other: "Esto afecta a %{count} horas reservadas",
    },
    saveAnyway: "Guardar de todos modos",
    kept: "Un trabajo aceptado fuera del nuevo horario. Se mantiene.",
    job: {
      colleague:
        "Un trabajo aceptado vuelve a la búsqueda. Otra persona tiene hueco.",
      nobody:
        "Un trabajo aceptado vuelve a la búsqueda y nadie más tiene hueco.",
    },
    reservation: {
      colleague: "La reserva pasa a otra persona.",
      nobody:
        "Nadie más tiene hueco. El cliente pasa a la lista de espera y se le avisa.",
    },
  },
};
