import type { Area } from "../types";

export const account: Area<"account"> = {
  general: "عام",
  account: "الحساب",
  language: "اللغة",
  languageWaits: "سيتحوّل التطبيق إلى %{language} عند عودة الاتصال.",
  paymentMethods: "طرق الدفع",
  paymentMethodsCaption: "بطاقاتك المحفوظة",
  emergencyCaption: "أرقام الطوارئ في مكانك",
  editProfile: "تعديل الملف الشخصي",
  phoneHint: "تسجّل الدخول بهذا الرقم.",
  photo: {
    unreadable: "تعذّرت قراءة هذا الملف كصورة. اختر صورة JPEG أو PNG.",
    tooManyPixels: "دقة هذه الصورة أعلى من المسموح. اختر صورة أصغر.",
  },
  passwordForPhone: "مطلوبة لتغيير الرقم الذي تسجّل الدخول به.",
  changePassword: "تغيير كلمة المرور",
  currentPassword: "كلمة المرور الحالية",
  newPassword: "كلمة المرور الجديدة",
  passwordExplained: "تغيير كلمة المرور يسجّل خروجك من كل الأجهزة الأخرى.",
  passwordChanged: "تم تغيير كلمة المرور",
  signOut: "تسجيل الخروج",
  signOutTitle: "هل تريد تسجيل الخروج؟",
  signOutExplained: {
    customer: "تبقى حجوزاتك قائمة، لكن هذا الجهاز لن يذكّرك بها.",
    provider: "ستصبح غير متاح، وتبقى الأعمال التي قبلتها مسندة إليك.",
    operator: "تستمر الحجوزات أثناء غيابك.",
  },
  deletion: {
    row: "حذف حسابي",
    title: "هل تريد حذف حسابك؟",
    explained:
      "يُمحى فورًا اسمك ورقمك وصورتك وعناوينك وملاحظاتك ورسائلك وبطاقاتك، وتفقد رصيدك. تبقى مبالغ الحجوزات السابقة دون اسمك. لا يمكن التراجع عن ذلك.",
    confirm: "حذف نهائي",
    keep: "الاحتفاظ بحسابي",
  },
  about: "الإصدار %{version} · أسماء المدن من GeoNames (CC BY 4.0)",
};
