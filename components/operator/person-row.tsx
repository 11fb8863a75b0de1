import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { RowContent } from "@/components/ui/row-content";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { handOver, openDialler } from "@/lib/device/links";
import { joinFacts } from "@/lib/format/facts";

type Props = {
  person: { name: string; phone?: string; photoUrl?: string };
  /** Who they are to the booking. */
  note?: string;
};

export function CallButton({
  person,
}: Pick<Props, "person">): ReactElement | null {
  const t = useT();
  const name = useFormats().personName(person);
  const { phone } = person;
  if (!phone) return null;
  return (
    <IconButton
      icon="phone-outline"
      tone="brand"
      label={t("operator.bookings.call", { name })}
      onPress={() => handOver(openDialler(phone))}
    />
  );
}

/** A name and number, with a button that calls it. */
export function PersonRow({ person, note }: Props): ReactElement {
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  return (
    <RowContent
      leading={
        <Avatar name={person.name} photoUrl={person.photoUrl} size={40} />
      }
      title={formats.personName(person)}
      caption={joinFacts(note, person.phone && formatPhone(person.phone))}
      trailing={<CallButton person={person} />}
    />
  );
}
