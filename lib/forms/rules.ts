// The only way from the app to zod and libphonenumber. Imported anywhere but through
// load-rules.ts, they would join the JavaScript that the first screen waits for.
export { routes } from "@/shared/contract";
export * from "./phone-rules";
