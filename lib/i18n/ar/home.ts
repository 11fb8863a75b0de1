import type { Area } from "../types";

export const home: Area<"home"> = {
  greeting: "مرحبًا، %{name}",
  next: "الحجز التالي",
  services: "احجز خدمة",
  noServices: "لا توجد خدمات متاحة بعد",
  noServicesWhy: "ستظهر هنا فور إضافتها.",
  locationDenied: "الموقع متوقف، فأخبرنا بمكان العمل.",
  locationUnknown: "تعذّر تحديد موقعك، فأخبرنا بمكان العمل.",
  openSettings: "فتح الإعدادات",
  address: {
    title: "أين مكان العمل؟",
    enter: "أدخل العنوان",
    streetHint: "الشارع والرقم والشقة",
    town: "المدينة",
    townHint: "اكتب ثم اختر من القائمة",
    noTown: "لا توجد نتائج. جرّب مدينة أكبر قريبة.",
    pickTown: "اختر مدينة",
    use: "استخدام هذا العنوان",
    useDetected: "استخدام موقعي",
    movePin: "انقر على الخريطة لوضع الدبوس عند بابك.",
    earlier: "عناوين سابقة",
    locating: "جارٍ تحديد موقعك…",
    change: "تغيير",
    source: {
      chosen: "العنوان الذي اخترته",
      detected: "موقعك الحالي",
      earlier: "من حجزك الأخير",
    },
    tryLatin: "لم نجد هذه المدينة. جرّب اسمها بحروف لاتينية، مثل Cairo.",
  },
};
