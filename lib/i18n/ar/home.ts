import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "مرحبًا، %{name}",
  next: "الحجز التالي",
  services: "احجز خدمة",
  noServices: "لا توجد خدمات متاحة بعد",
  noServicesWhy: "ستظهر هنا فور إضافتها.",
};
