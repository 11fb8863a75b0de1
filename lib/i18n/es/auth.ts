import type { Area } from "../types";

export const auth: Area<"auth"> = {
  tagline: "Un profesional, ahora o cuando te convenga",
  welcome: "Entra en tu cuenta",
  signIn: "Iniciar sesión",
  createAccount: "Crear una cuenta",
  register: "Crear cuenta",
  signedOut: {
    unknown: "Se cerró tu sesión. Vuelve a iniciarla para continuar.",
    password: "Tu contraseña se cambió. Inicia sesión con la nueva.",
    deletion: "Tu cuenta se ha eliminado. Puedes crear otra cuando quieras.",
  },
  forgot: "¿Olvidaste la contraseña? La empresa puede darte una temporal.",
  phone: "Número de teléfono",
  phoneRule: "Escribe el número completo y revisa el país.",
  doubtful: {
    title: "¿Es correcto este número?",
    explained:
      "%{number} parece inusual. Revisa el país y cada dígito, o las llamadas no llegarán.",
    confirm: "Sí, es correcto",
    change: "Corregirlo",
  },
  countryCode: "País: %{country} %{code}",
  password: "Contraseña",
  passwordRule: "Usa de 8 a 128 caracteres.",
  passwordMissing: "Escribe tu contraseña.",
  showTyping: "Mostrar caracteres",
  hideTyping: "Ocultar caracteres",
  name: "Nombre",
  nameRule: "Escribe un nombre de hasta 100 caracteres.",
  maybeYours:
    "Si es tuya, o un intento anterior sí llegó, inicia sesión con la contraseña que elegiste entonces.",
  signInInstead: "Ir a iniciar sesión",
  roleQuestion: "Soy",
  roles: {
    customer: "Quiero reservar un servicio",
    provider: "Quiero aceptar trabajos cuando la empresa me apruebe",
    operator: "Estoy configurando esta empresa",
  },
  details: "Tus datos",
  referralCode: "Código de invitación (opcional)",
  haveSetupCode: "Tengo un código de instalación",
  setupCode: "Código de instalación",
  setupCodeHint: "El servidor lo muestra al arrancar. Sirve una vez.",
  setupCodeWrong: "El código de instalación es incorrecto o ya se usó.",
};
