import type { Area } from "../types";

export const rewards: Area<"rewards"> = {
  yourCode: "رمز الإحالة الخاص بك",
  how: "يُدخله صديقك عند التسجيل، وعند اكتمال أول حجز له تحصل على رصيد قدره %{amount}.",
  noReward: "يُدخله صديقك عند التسجيل. لا تقدّم الشركة مكافأة إحالة حاليًا.",
  share: "مشاركة",
  invitation: "سجّل في %{app} برمزي: %{code}",
  referrals: "الإحالات الناجحة",
  balance: "الرصيد المتاح",
  earned: "الرصيد المكتسب",
  credit: "مكافأة إحالة",
  automatic: "يُخصم الرصيد تلقائيًا من حجزك التالي.",
  none: "لا رصيد بعد",
};
