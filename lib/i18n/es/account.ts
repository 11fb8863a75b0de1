import type { Area } from "../types";

export const account: Area<"account"> = {
  general: "General",
  account: "Cuenta",
  language: "Idioma",
  languageWaits: "La app cambiará a %{language} cuando vuelva la conexión.",
  paymentMethods: "Métodos de pago",
  paymentMethodsCaption: "Tus tarjetas guardadas",
  emergencyCaption: "Números a los que llamar donde estés",
  editProfile: "Editar perfil",
  phoneHint: "Inicias sesión con este número.",
  photo: {
    unreadable: "No podemos leer ese archivo como foto. Elige un JPEG o PNG.",
    tooManyPixels: "Esa foto tiene demasiados píxeles. Elige una más pequeña.",
  },
  passwordForPhone:
    "Hace falta para cambiar el número con el que inicias sesión.",
  changePassword: "Cambiar contraseña",
  currentPassword: "Contraseña actual",
  newPassword: "Contraseña nueva",
  passwordExplained:
    "Al cambiar la contraseña se cierra la sesión en tus otros dispositivos.",
  passwordChanged: "Contraseña cambiada",
  signOut: "Cerrar sesión",
  signOutTitle: "¿Cerrar sesión?",
  signOutExplained: {
    customer:
      "Tus reservas se mantienen, pero este dispositivo ya no te las recordará.",
    provider:
      "Dejarás de estar disponible. Los trabajos aceptados siguen siendo tuyos.",
    operator: "Las reservas siguen su curso mientras no estás.",
  },
  deletion: {
    row: "Eliminar mi cuenta",
    title: "¿Eliminar tu cuenta?",
    explained:
      "Tu nombre, teléfono, foto, direcciones, notas, mensajes y tarjetas se borran al instante y pierdes tu saldo. Los importes de reservas pasadas se conservan sin tu nombre. No se puede deshacer.",
    confirm: "Eliminar para siempre",
    keep: "Conservar mi cuenta",
  },
  about: "Versión %{version} · Localidades de GeoNames (CC BY 4.0)",
};
