import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { useInstallation } from "@/lib/data/installation";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";

/** In the demo alone. */
export function SampleJobCard(): ReactElement | null {
  const t = useT();
  const sample = useMutation({
    mutationFn: (when: "now" | "scheduled") =>
      api("POST /demo/sample-job", { body: { when } }),
  });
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
