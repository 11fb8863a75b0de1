// Everything that a first screen does not need, as one download: Metro would move whatever
// two downloads share, such as the calendar and the map, into the first.
export { ChatScreen } from "@/app/account/chat-screen";
export { SettingsScreen } from "@/app/account/settings-screen";
export { BookingScreen } from "@/app/customer/booking-screen";
export { BookingStatusScreen } from "@/app/customer/booking-status-screen";
export { PaymentMethodsScreen } from "@/app/customer/payment-methods-screen";
export { RateScreen } from "@/app/customer/rate-screen";
export { RescheduleScreen } from "@/app/customer/reschedule-screen";
export { RewardsScreen } from "@/app/customer/rewards-screen";
export { OperatorNavigator } from "@/app/operator/operator-navigator";
export { ProviderNavigator } from "@/app/provider/provider-navigator";
export { AddressSheet } from "@/components/address/address-sheet";
