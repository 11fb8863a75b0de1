import type { Area } from "../types";

export const address: Area<"address"> = {
  title: "¿Dónde es el trabajo?",
  enter: "Escribe la dirección",
  streetHint: "Calle y número, o un enlace de mapa",
  street: {
    missing: "Añade la calle y el número para que el profesional la encuentre.",
    linkWithoutPin:
      "Ese enlace no lleva coordenadas. Ábrelo, copia las coordenadas y pégalas aquí.",
  },
  addStreet: "Añade tu calle",
  town: "Localidad",
  townHint: "Escribe y elige de la lista",
  noTown: {
    noMatch: "Sin resultados. Prueba con una localidad cercana más grande.",
    needsLatin:
      "No se encontró ninguna localidad. Prueba con su nombre en letras latinas, como Cairo.",
  },
  pickFromList: "Elige la localidad de la lista.",
  whichTown: "¿En qué localidad está esta dirección?",
  keepTown: "Está en %{town}",
  where: {
    label: "Dónde está esta calle",
    here: "Aquí",
    samePlace: "El mismo lugar",
    elsewhere: "En otro lugar",
  },
  use: "Usar esta dirección",
  useDetected: "Usar mi ubicación",
  earlier: "Direcciones anteriores",
  locating: "Buscando tu ubicación…",
  locationDenied: "La ubicación está desactivada. Dinos dónde es el trabajo.",
  locationUnknown: "No encontramos tu ubicación. Dinos dónde es el trabajo.",
  openSettings: "Abrir Ajustes",
  change: "Cambiar",
  source: {
    chosen: "Dirección elegida",
    detected: "Tu ubicación actual",
    earlier: "De una reserva anterior",
  },
  approximate: "Ubicación aproximada",
  goByAddress: "El marcador no está en la puerta. Guíate por la dirección.",
  about: "aprox. %{amount}",
  invite: {
    street: "Ubicación aproximada. Añade tu calle.",
    pin: "Ubicación aproximada. Toca para colocar el marcador.",
  },
  pin: {
    place: "Colocar el marcador",
    notTheDoor: "El marcador es aproximado",
    tapMap: "Toca el mapa para poner el marcador en la puerta.",
    paste:
      "Para colocar el marcador con exactitud, pega unas coordenadas o un enlace de mapa en la dirección.",
  },
  directions: {
    title: "Indicaciones",
    label: "Indicaciones (opcional)",
    example: "Piso, código, dónde está el coche",
    hint: "El profesional solo lo ve tras aceptar el trabajo.",
  },
  person: {
    title: "Persona en el lugar",
    add: "Habrá otra persona",
    remove: "Quitar",
    name: "Su nombre",
    phone: "Su teléfono",
    hint: "El profesional llamará a este número.",
    named: "En el lugar: %{name}",
    call: "Llamar a %{name}",
  },
  openInMaps: "Abrir en mapas",
  correct: {
    title: "Editar dirección y nota",
    tooLate:
      "Ya no se puede cambiar: el profesional ha llegado o la reserva ha terminado.",
    changedMeanwhile:
      "Otra persona acaba de cambiarlo. Cierra para ver su cambio y vuelve a editar.",
    tooFar:
      "El marcador puede moverse hasta %{km} km. Para otro lugar, haz una nueva reserva.",
    stayExact:
      "Coloca el marcador con exactitud, a menos de %{km} km de donde estaba. Para otro lugar, haz una nueva reserva.",
    pinStays:
      "El marcador no se mueve, y el profesional va hasta él. Si es otra puerta, muévelo también.",
    providerTold: "Avisaremos del cambio al profesional.",
  },
  base: {
    title: "Base",
    why: "Donde empieza la jornada. Las horas se reservan dentro del radio de servicio desde aquí. Los clientes no la ven.",
    none: "Sin definir",
    tapMap: "Toca el mapa para mover el marcador. Basta con aproximarse.",
    use: "Usar este lugar",
  },
};
