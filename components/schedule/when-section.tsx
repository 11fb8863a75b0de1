import { useRef, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/states";
import { Touchable } from "@/components/ui/touchable";
import { LARGE_TEXT, RADIUS, SPACE } from "@/constants/theme";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import type { Coverage } from "@/shared/vocabulary";
import { CoverageNote } from "./coverage-note";
import { TimePicker } from "./time-picker";

type Props = {
  choice: TimeChoice;
  /** Who can come now. */
  coverage?: Coverage;
  opensOn?: number;
  onReveal: (child: View | null) => void;
};

const MODES = [
  { name: "now", icon: "lightning-bolt", scheduled: false },
  { name: "schedule", icon: "calendar-month-outline", scheduled: true },
] as const;

export function WhenSection({
  choice,
  coverage,
  opensOn,
  onReveal,
}: Props): ReactElement {
  const t = useT();
  const { colors, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const modes = useRef<View>(null);
  const { when, availability } = choice;

  return (
    <>
      <View
        ref={modes}
        collapsable={false}
        role="radiogroup"
        aria-label={t("booking.when.title")}
        style={styles.modes}
      >
        {MODES.map(({ name, icon, scheduled }) => {
          const selected = scheduled === when.scheduled;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={selected}
              onPress={() => {
                choice.change({ ...when, scheduled });
                if (scheduled && availability) onReveal(modes.current);
              }}
              style={[
                styles.mode,
                { flexBasis: fontScale > LARGE_TEXT ? "100%" : "40%" },
                selected
                  ? {
                      backgroundColor: tones.brand.tint,
                      borderColor: colors.brand,
                    }
                  : { backgroundColor: colors.card, borderColor: colors.line },
              ]}
            >
              <Row gap={6} wrap>
                <Icon
                  name={icon}
                  size={20}
                  tone={selected ? "brand" : undefined}
                />
                <AppText variant="strong">{t(`booking.when.${name}`)}</AppText>
              </Row>
              <AppText variant="caption" muted>
                {t(`booking.when.${name}Hint`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {!when.scheduled && coverage && (
        <CoverageNote coverage={coverage} choice={choice} />
      )}
      {when.scheduled &&
        (availability ? (
          <Loaded query={availability}>
            {(known) => (
              <TimePicker
                choice={choice}
                availability={known}
                opensOn={opensOn}
                onReveal={onReveal}
              />
            )}
          </Loaded>
        ) : (
          <Banner message={t("booking.when.addressFirst")} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  mode: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
});
