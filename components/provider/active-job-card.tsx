import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AddressDetails } from "@/components/address/address-details";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { SPACE } from "@/constants/theme";
import { useBooking } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import { CustomerFact, PaymentFact, ServiceFact } from "./job-facts";
import { JobLead } from "./job-lead";

export function ActiveJobCard({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const { data: job } = useBooking(id);
  if (!job) return null;
  return (
    <Card testID="active-job">
      <Column gap={SPACE.md}>
        <JobLead job={job} />
        <AddressDetails booking={job} />
        <ServiceFact job={job} />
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
