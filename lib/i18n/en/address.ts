export const address = {
  title: "Where is the job?",
  enter: "Enter address",
  streetHint: "Street and number, or a maps link",
  street: {
    missing: "Add the street and number, so that the provider can find it.",
    linkWithoutPin:
      "That link holds no coordinates. Open it, copy the coordinates and paste them here.",
  },
  addStreet: "Add your street",
  town: "Town or city",
  townHint: "Type, then pick from the list",
  noTown: {
    noMatch: "No town matches. Try a larger one nearby.",
    needsLatin: "No town found. Try its name in Latin letters, such as Cairo.",
  },
  pickFromList: "Pick the town from the list.",
  whichTown: "Which town is this address in?",
  keepTown: "It is in %{town}",
  where: {
    label: "Where this street is",
    here: "Here",
    samePlace: "Same place",
    elsewhere: "Somewhere else",
  },
  use: "Use this address",
  useDetected: "Use my location",
  earlier: "Earlier addresses",
  locating: "Finding your location…",
  locationDenied: "Location is off, so tell us where the job is.",
  locationUnknown:
    "We couldn't find your location, so tell us where the job is.",
  openSettings: "Open Settings",
  change: "Change",
  source: {
    chosen: "Your chosen address",
    detected: "Your current location",
    earlier: "From an earlier booking",
  },
  approximate: "Approximate location",
  goByAddress: "The pin is not the door. Go by the address.",
  about: "about %{amount}",
  invite: {
    street: "Approximate location. Add your street.",
    pin: "Approximate location. Tap to place the pin.",
  },
  pin: {
    place: "Place the pin",
    notTheDoor: "The pin is approximate",
    tapMap: "Tap the map to put the pin on the door.",
    paste:
      "To place the pin exactly, paste coordinates or a maps link into the address.",
  },
  directions: {
    title: "Directions",
    label: "Directions (optional)",
    example: "Flat, gate code, where the car stands",
    hint: "A provider sees this only after taking the job.",
  },
  person: {
    title: "Person on site",
    add: "Someone else will be there",
    remove: "Remove",
    name: "Their name",
    phone: "Their phone number",
    hint: "The provider calls this number.",
    named: "On site: %{name}",
    call: "Call %{name}",
  },
  openInMaps: "Open in maps",
  correct: {
    title: "Edit address and note",
    tooLate:
      "It can't be changed any more: the provider has arrived, or the booking has ended.",
    changedMeanwhile:
      "Somebody else has just changed this. Close it to see their change, then edit again.",
    tooFar:
      "The pin can move up to %{km} km. For another place, make a new booking.",
    stayExact:
      "Place the pin exactly, within %{km} km of where it was. For another place, make a new booking.",
    pinStays:
      "The pin stays where it was, and the provider drives to the pin. If this is another door, move it too.",
    providerTold: "The provider will be told of the change.",
  },
  base: {
    title: "Base",
    why: "Where the working day starts. Times are reserved within the service radius of it. Customers never see it.",
    none: "Not set yet",
    tapMap: "Tap the map to move the pin. Roughly is enough.",
    use: "Use this place",
  },
} as const;
