import { useNavigation } from "@react-navigation/native";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";

export function useOpenSection(): (screen: keyof OperatorDrawerParams) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate("OperatorDrawer", { screen });
}
