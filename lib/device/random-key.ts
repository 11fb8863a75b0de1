export { randomUUID as randomKey } from "expo-crypto";
