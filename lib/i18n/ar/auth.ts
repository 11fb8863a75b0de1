import type { Area } from "../types";

export const auth: Area<"auth"> = {
  tagline: "فنيّ يصلك الآن أو في الوقت الذي يناسبك",
  welcome: "ادخل إلى حسابك",
  signIn: "تسجيل الدخول",
  createAccount: "إنشاء حساب",
  register: "إنشاء الحساب",
  signedOut: {
    unknown: "انتهت جلستك. سجّل الدخول مجددًا للمتابعة.",
    password: "تم تغيير كلمة المرور. سجّل الدخول بالكلمة الجديدة.",
    deletion: "تم حذف حسابك. يمكنك إنشاء حساب جديد في أي وقت.",
  },
  forgot: "نسيت كلمة المرور؟ يمكن للشركة منحك كلمة مؤقتة.",
  phone: "رقم الهاتف",
  phoneRule: "أدخل الرقم كاملًا وتحقّق من الدولة.",
  doubtful: {
    title: "هل هذا الرقم صحيح؟",
    explained:
      "الرقم %{number} يبدو غير مألوف. تحقّق من الدولة ومن كل رقم، وإلا فلن تصل المكالمات.",
    confirm: "نعم، إنه صحيح",
    change: "تصحيحه",
  },
  countryCode: "الدولة: %{country} %{code}",
  password: "كلمة المرور",
  passwordRule: "استخدم من 8 إلى 128 حرفًا.",
  passwordMissing: "أدخل كلمة المرور.",
  showTyping: "إظهار الأحرف",
  hideTyping: "إخفاء الأحرف",
  name: "الاسم",
  nameRule: "أدخل اسمًا لا يتجاوز 100 حرف.",
  maybeYours:
    "إن كان الحساب لك، أو نجحت محاولة سابقة، فسجّل الدخول بكلمة المرور التي اخترتها حينها.",
  signInInstead: "الانتقال إلى تسجيل الدخول",
  roleQuestion: "أنا",
  roles: {
    customer: "أريد حجز خدمة",
    provider: "أريد استلام أعمال بعد موافقة الشركة",
    operator: "أقوم بإعداد هذه الشركة",
  },
  details: "بياناتك",
  referralCode: "رمز الإحالة (اختياري)",
  haveSetupCode: "لديّ رمز إعداد",
  setupCode: "رمز الإعداد",
  setupCodeHint: "يعرضه الخادم عند تشغيله، ويُستخدم مرة واحدة.",
  setupCodeWrong: "رمز الإعداد غير صحيح أو سبق استخدامه.",
};
