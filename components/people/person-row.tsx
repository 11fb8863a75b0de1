import type { ReactElement } from "react";
import { ROLE_ICONS } from "@/components/auth/role-icons";
import { Badge } from "@/components/ui/badge";
import { RowContent } from "@/components/ui/row-content";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import type { ListedAccount } from "@/shared/contract";

type Props = { person: ListedAccount; onPress?: () => void };

/** In a box of its own only when it can be tapped. */
export function PersonRow({ person, onPress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const Frame = onPress ? SettingsRow : RowContent;
  return (
    <Frame
      {...ROLE_ICONS[person.role]}
      {...(person.blocked && {
        tone: "neutral",
        trailing: <Badge tone="bad" label={t("people.blocked")} />,
      })}
      title={formats.personName(person)}
      caption={`${t(`common.roles.${person.role}`)} · ${formatPhone(person.phone)}`}
      onPress={onPress}
    />
  );
}
