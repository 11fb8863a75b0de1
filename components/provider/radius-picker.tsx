import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { LIMITS } from "@/shared/limits";

const USUAL_KM = [5, 10, 25, LIMITS.maxRadiusKm];

type Props = { km: number; onChange: (km: number) => void };

export function RadiusPicker({ km, onChange }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  return (
    <Card>
      <Row>
        <Column grow gap={0}>
          <AppText
            variant="total"
            tone="brand"
            aria-live="polite"
            testID="radius"
          >
            {formats.distance(km)}
          </AppText>
          <AppText variant="caption" muted>
            {t("provider.profile.radiusHint")}
          </AppText>
        </Column>
        <IconButton
          icon="minus"
          tone="brand"
          label={t("provider.profile.smaller")}
          repeatable
          disabled={km <= LIMITS.minRadiusKm}
          onPress={() => onChange(km - 1)}
        />
        <IconButton
          icon="plus"
          tone="brand"
          label={t("provider.profile.larger")}
          repeatable
          disabled={km >= LIMITS.maxRadiusKm}
          onPress={() => onChange(km + 1)}
        />
      </Row>
      <ChoiceGroup inline label={t("provider.profile.radius")}>
        {USUAL_KM.map((usual) => (
          <Chip
            key={usual}
            label={formats.distance(usual)}
            selected={usual === km}
            onPress={() => onChange(usual)}
          />
        ))}
      </ChoiceGroup>
    </Card>
  );
}
