import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui/layout";

/** About how long it takes to see a change and stop a thumb that is on its way. */
const REACTION_TIME = 600;

type Props = {
  /** Changes whenever the child moves on the screen. */
  position: string | number;
  children: ReactNode;
};

/** For what comes or moves by itself: it takes no tap at first, since that was aimed at whatever was there before. */
export function SettleFirst({ position, children }: Props): ReactElement {
  const [settledAt, setSettledAt] = useState<Props["position"]>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(position), REACTION_TIME);
    return () => clearTimeout(timer);
  }, [position]);
  return (
    <Column style={settledAt !== position && styles.settling}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ settling: { pointerEvents: "none" } });
