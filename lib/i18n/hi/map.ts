import type { Area } from "../types";

export const map: Area<"map"> = {
  withPin: "पते पर पिन वाला नक्शा",
  withProvider: "पते और सेवा प्रदाता की जगह का नक्शा",
  zoomIn: "ज़ूम इन करें",
  zoomOut: "ज़ूम आउट करें",
  moveByButtons: "बटनों से पिन खिसकाएँ",
  move: {
    north: "पिन को %{length} मी उत्तर खिसकाएँ",
    south: "पिन को %{length} मी दक्षिण खिसकाएँ",
    east: "पिन को %{length} मी पूर्व खिसकाएँ",
    west: "पिन को %{length} मी पश्चिम खिसकाएँ",
  },
  metres: "%{length} मी",
  kilometres: "%{length} किमी",
};
