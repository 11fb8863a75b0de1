import type { Area } from "../types";

export const emergency: Area<"emergency"> = {
  change: "تغيير",
  chooseCountry: "اختر بلدًا",
  source: {
    here: "موقعك الحالي",
    last: "آخر موقع معروف",
    region: "حسب منطقة هاتفك",
    address: "بلد العنوان الذي اخترته",
    chosen: "من اختيارك",
  },
  hint: "اللمس يفتح لوحة الاتصال، ولا يُجرى الاتصال حتى تضغط زره.",
  none: "لا توجد قائمة لهذا البلد",
  notLoaded: "لم تُنزَّل القائمة بعد",
  try112: "جرّب 112، فهو يصل إلى الطوارئ في كثير من شبكات الجوال.",
  noDialler: "لم تُفتح لوحة الاتصال. اطلب %{number} من هاتف.",
  labels: {
    general: "الطوارئ",
    police: "الشرطة",
    fire: "الإطفاء",
    ambulance: "الإسعاف",
    coast: "خفر السواحل",
    gas: "طوارئ الغاز",
    power: "انقطاع الكهرباء",
  },
};
