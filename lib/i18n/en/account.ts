export const account = {
  general: "General",
  account: "Account",
  language: "Language",
  languageWaits:
    "The app will switch to %{language} when the connection returns.",
  paymentMethods: "Payment Methods",
  paymentMethodsCaption: "Your saved cards",
  emergencyCaption: "Numbers to call where you are",
  editProfile: "Edit profile",
  phoneHint: "You sign in with this number.",
  photo: {
    unreadable: "That file isn't a photo we can read. Choose a JPEG or PNG.",
    tooManyPixels: "That photo has too many pixels. Choose a smaller one.",
  },
  passwordForPhone: "Needed to change the number that you sign in with.",
  changePassword: "Change password",
  currentPassword: "Current password",
  newPassword: "New password",
  passwordExplained:
    "Changing your password signs you out on every other device.",
  passwordChanged: "Password changed",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutExplained: {
    customer:
      "Your bookings stay, but this device will no longer remind you of them.",
    provider: "You will go offline. Jobs that you accepted stay yours.",
    operator: "Bookings carry on while you are away.",
  },
  deletion: {
    row: "Delete my account",
    title: "Delete your account?",
    explained:
      "Your name, phone number, photo, addresses, notes, messages and cards are erased at once, and any credit is lost. The amounts of past bookings stay, without your name. This can't be undone.",
    confirm: "Delete for good",
    keep: "Keep my account",
  },
  about: "Version %{version} · Town names from GeoNames (CC BY 4.0)",
} as const;
