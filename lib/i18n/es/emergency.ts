import type { Area } from "../types";

export const emergency: Area<"emergency"> = {
  change: "Cambiar",
  chooseCountry: "Elige un país",
  source: {
    here: "Donde estás ahora",
    last: "Última ubicación conocida",
    region: "Según la región del teléfono",
    address: "Donde está la dirección elegida",
    chosen: "Elegido por ti",
  },
  hint: "Al tocar se abre el marcador. No se llama hasta que pulses llamar.",
  none: "No hay lista para este país",
  notLoaded: "La lista aún no se ha descargado",
  try112: "Prueba el 112. En muchas redes móviles conecta con emergencias.",
  noDialler: "No se abrió el marcador. Marca %{number} en un teléfono.",
  labels: {
    general: "Emergencias",
    police: "Policía",
    fire: "Bomberos",
    ambulance: "Ambulancia",
    coast: "Salvamento marítimo",
    gas: "Emergencias de gas",
    power: "Corte de luz",
  },
};
