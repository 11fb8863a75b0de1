import type { Area } from "../types";

export const chat: Area<"chat"> = {
  title: "Chat",
  message: "Mensaje",
  send: "Enviar",
  sending: "Enviando…",
  waiting: "Esperando conexión",
  failed: "No enviado",
  unread: {
    one: "%{count} mensaje sin leer",
    other: "%{count} mensajes sin leer",
  },
  none: "Aún no hay mensajes",
  noneHint: "Escribe sobre el trabajo: dónde aparcar, qué puerta…",
  closed: "Este chat está cerrado. Aún puedes leerlo.",
  notYet: "El chat se abre cuando un profesional acepta.",
  rate: {
    title: "Valora el trabajo",
    question: "¿Qué tal lo hizo %{name}?",
    stars: "%{stars} de 5 estrellas",
    choose: "Elige de 1 a 5 estrellas",
    comment: "Comentario (opcional)",
    submit: "Enviar",
    skip: "Omitir",
    thanks: "Gracias por tu valoración",
    notYet: "Solo se valora un trabajo completado",
  },
};
