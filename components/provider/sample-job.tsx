import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { useSampleJob } from "@/lib/data/offers";

/** In the demo alone. */
export function SampleJob(): ReactElement | null {
  const t = useT();
  const sample = useSampleJob();
  if (!useInstallation().data?.demo) return null;
  return (
    <Card>
      <RowContent
        icon="flask-outline"
        tone="violet"
        title={t("provider.sample.title")}
        caption={t("provider.sample.hint")}
      />
      <FailureBanner error={sample.error} />
      <Row wrap>
        {(["now", "scheduled"] as const).map((when) => (
          <Button
            key={when}
            label={t(`provider.sample.${when}`)}
            variant="tinted"
            tone="violet"
            compact
            loading={sample.isPending && sample.variables === when}
            onPress={() => sample.mutate(when)}
            half
          />
        ))}
      </Row>
    </Card>
  );
}
