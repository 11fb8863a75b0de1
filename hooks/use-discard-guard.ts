import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { mayDiscard } from "@/lib/device/ask";

/** Asks before Back throws typed text away. Returns the way to leave after saving: back, or by `goOn`. */
export function useDiscardGuard(
  edited: boolean,
  goOn?: () => void,
): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    if (saved.current || (await mayDiscard(true)))
      navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    (goOn ?? navigation.goBack)();
  };
}
