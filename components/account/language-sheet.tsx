import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choice-row";
import { Sheet } from "@/components/ui/sheet";
import { useLanguage, useT } from "@/hooks/use-language";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { pickLanguage } from "@/lib/session/actions";
import { LANGUAGES } from "@/shared/vocabulary";

export function LanguageSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const current = useLanguage();
  const pick = useMutation({ mutationFn: pickLanguage, onSuccess: onClose });
  return (
    <Sheet title={t("account.language")} onClose={onClose}>
      {pick.isError && pick.variables !== current && (
        <Banner
          tone="caution"
          message={t("account.languageWaits", {
            language: LANGUAGE_NAMES[pick.variables],
          })}
        />
      )}
      <ChoiceGroup label={t("account.language")}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            selected={language === current}
            onPress={() => pick.mutate(language)}
          />
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}
