import { formatsFor, type Formats } from "@/lib/format";
import { useLanguage } from "./use-language";

export const useFormats = (): Formats => formatsFor(useLanguage());
