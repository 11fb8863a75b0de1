import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useOpenSection } from "@/hooks/operator/use-open-section";
import { useSetup } from "@/hooks/operator/use-setup";
import { useT } from "@/hooks/use-language";

/** Says what Set-up still needs. A new firm is taken there once, and can leave it. */
export function SetupReminder(): ReactElement | null {
  const t = useT();
  const openSection = useOpenSection();
  const setup = useSetup().data;
  const focused = useIsFocused();
  const led = useRef(false);
  useEffect(() => {
    if (!setup?.isNew || !focused || led.current) return;
    led.current = true;
    openSection("Setup");
  });

  if (!setup?.nextStep) return null;
  return (
    <Banner
      tone="caution"
      message={t(`operator.setup.missing.${setup.nextStep}`)}
    >
      <Button
        label={t("operator.setup.resume")}
        variant="outlined"
        tone="caution"
        compact
        onPress={() => openSection("Setup")}
      />
    </Banner>
  );
}
