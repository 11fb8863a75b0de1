import type { ReactElement } from "react";
import { useConnection } from "@/hooks/use-connection";
import { useT } from "@/hooks/use-language";
import { Banner } from "./banner";

export function ConnectionBanner(): ReactElement | null {
  const t = useT();
  const connection = useConnection();
  if (connection === "online") return null;
  return (
    <Banner
      tone="caution"
      icon={connection === "offline" ? "wifi-off" : "cloud-off-outline"}
      message={t(`common.connection.${connection}`)}
    />
  );
}
