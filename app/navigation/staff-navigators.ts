// One download for both roles: a module that two lazy bundles share, such as Reanimated,
// would be moved into the bundle that every first screen waits for.
export { OperatorNavigator } from "@/app/operator/operator-navigator";
export { ProviderNavigator } from "@/app/provider/provider-navigator";
