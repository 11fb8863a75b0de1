import type { Area } from "../types";

export const map: Area<"map"> = {
  withPin: "خريطة عليها دبوس عند العنوان",
  withProvider: "خريطة للعنوان وموقع مقدّم الخدمة",
  zoomIn: "تكبير",
  zoomOut: "تصغير",
  moveByButtons: "تحريك الدبوس بالأزرار",
  move: {
    north: "تحريك الدبوس %{length} م شمالًا",
    south: "تحريك الدبوس %{length} م جنوبًا",
    east: "تحريك الدبوس %{length} م شرقًا",
    west: "تحريك الدبوس %{length} م غربًا",
  },
  metres: "%{length} م",
  kilometres: "%{length} كم",
};
