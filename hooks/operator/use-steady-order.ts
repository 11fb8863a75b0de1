import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** While the screen is in view, rows keep their places and new ones join the end, so that none moves under a thumb. */
export function useSteadyOrder<Item>(
  items: Item[] | undefined,
  keyOf: (item: Item) => string,
): Item[] | undefined {
  const focused = useIsFocused();
  const [shown, setShown] = useState<string[]>([]);
  const byKey = new Map(items?.map((item) => [keyOf(item), item]));
  const order = [...new Set([...(focused ? shown : []), ...byKey.keys()])];
  if (order.join() !== shown.join()) setShown(order);
  return items && order.flatMap((key) => byKey.get(key) ?? []);
}
