export const emergency = {
  change: "Change",
  chooseCountry: "Choose a country",
  source: {
    here: "Where you are now",
    last: "Where you last were",
    region: "From your phone's region setting",
    chosen: "Chosen by you",
  },
  hint: "A tap opens the dialler. Nothing is called until you press call.",
  none: "No list for this country",
  notLoaded: "The list hasn't been downloaded yet",
  try112: "Try 112. On many mobile networks it reaches the emergency services.",
  noDialler: "No dialler opened. Dial %{number} on a phone.",
  labels: {
    general: "Emergency",
    police: "Police",
    fire: "Fire",
    ambulance: "Ambulance",
    coast: "Coast guard",
    gas: "Gas emergency",
    power: "Power outage",
  },
} as const;
