import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { SPACE } from "@/constants/theme";
import { useBooking } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import {
  AddressFact,
  CustomerFact,
  PaymentFact,
  ServiceFact,
} from "./job-facts";
import { JobLead } from "./job-lead";
import { StepButton } from "./step-button";

/** The step comes before the details, so that it is in reach without scrolling. */
export function ActiveJobCard({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const { data: job } = useBooking(id);
  if (!job) return null;
  return (
    <Card testID="active-job">
      <Column gap={SPACE.md}>
        <JobLead job={job} />
        <StepButton job={job} />
        <ServiceFact job={job} />
        <AddressFact job={job} />
        <PaymentFact job={job} />
        {job.note ? (
          <Quote label={t("provider.job.note")} text={job.note} folded />
        ) : null}
        <CustomerFact job={job} />
      </Column>
      <Button
        label={t("provider.job.details")}
        variant="plain"
        compact
        onPress={() => navigation.navigate("Job", { bookingId: id })}
      />
    </Card>
  );
}
