import type { Area } from "../types";

export const people: Area<"people"> = {
  search: "Buscar por nombre o número",
  show: "A quién mostrar",
  filters: {
    all: "Todos",
    provider: "Profesionales",
    operator: "Operadores",
    blocked: "Bloqueados",
  },
  blocked: "Bloqueada",
  none: "Nadie coincide",
  noneHint:
    "Prueba con parte del nombre, los últimos dígitos del número u otro filtro.",
  self: "Eres tú. Gestiona tu cuenta en Ajustes.",
  actions: {
    temporary_password: "Contraseña temporal",
    made_operator: "Hacer operador",
    blocked: "Bloquear",
    unblocked: "Desbloquear",
    erased: "Borrar",
  },
  explained: {
    temporary_password:
      "Comprueba quién lo pide. Sustituye su contraseña y cierra todas sus sesiones.",
    made_operator:
      "Un operador ve todas las reservas y puede hacer lo mismo que tú. Esta cuenta ya no podrá reservar ni aceptar trabajos, y no se puede revertir. Los números no se verifican: confirma con la persona que la cuenta es suya.",
    unblocked:
      "Podrá volver a iniciar sesión. Las reservas canceladas siguen canceladas, y un profesional necesita de nuevo tu aprobación.",
    erased:
      "Hazlo cuando lo pida. Su nombre, número, direcciones y mensajes se borran para siempre, y el número podrá registrarse de nuevo.",
  },
  blocking: {
    customer:
      "Se cierra su sesión y no podrá entrar. Sus reservas se cancelan, salvo si el profesional ya ha llegado.",
    provider:
      "Se cierra su sesión, no podrá entrar y pierde la aprobación. Sus trabajos vuelven a la búsqueda. Si ya ha llegado a uno, tendrás que cancelarlo tú.",
    operator:
      "Se cierra su sesión y no podrá entrar, así que deja de ver y gestionar la empresa.",
  },
  confirm: {
    temporary_password: "Sustituir su contraseña",
    made_operator: "Convertir en operador",
    blocked: "Bloquear esta cuenta",
    unblocked: "Desbloquear esta cuenta",
    erased: "Borrar para siempre",
  },
  done: {
    temporary_password: "Contraseña temporal entregada",
    made_operator: "Ahora es operador",
    blocked: "Cuenta bloqueada",
    unblocked: "Cuenta desbloqueada",
    erased: "Cuenta borrada",
  },
  issued:
    "Dásela a %{name}, que debería cambiarla en Ajustes. No se mostrará otra vez.",
  openBookings:
    "Tiene una reserva abierta. Antes hay que terminarla o cancelarla.",
  erasedMeanwhile: "Esta cuenta se ha borrado.",
  record: "Quién hizo qué",
  noRecord:
    "Nada aún. Aquí se anotan los bloqueos, las contraseñas temporales y los nuevos operadores.",
  by: "Por %{name}",
  onServer: "En el servidor",
};
