import { useRef, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/states";
import { Touchable } from "@/components/ui/touchable";
import { LARGE_TEXT, RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import {
  jobTimeOf,
  whenAt,
  type AddressZone,
  type When,
} from "@/lib/booking/when";
import { TimePicker } from "./time-picker";

type Props = {
  when: When;
  opensOn?: number;
  onChange: (when: When) => void;
  onReveal: (child: View | null) => void;
  /** Left out until there is an address. */
  zone?: ComponentProps<typeof Loaded<AddressZone>>["query"];
};

const MODES = [
  { name: "now", icon: "lightning-bolt", scheduled: false },
  { name: "schedule", icon: "calendar-month-outline", scheduled: true },
] as const;

export function WhenSection({
  when,
  opensOn,
  onChange,
  onReveal,
  zone,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const modes = useRef<View>(null);

  function picker(known: AddressZone): ReactElement {
    const chosen = jobTimeOf(when, known) ?? undefined;
    const time = when.time && formats.wall(when.time.wallTime, "time");
    return (
      <>
        {time && chosen === undefined && (
          <Banner tone="bad" message={t("booking.when.skipped", { time })} />
        )}
        {time &&
          chosen !== undefined &&
          when.time?.pickedIn !== known.timeZone && (
            <Banner
              icon="earth"
              message={t("booking.when.zoneChanged", { time })}
            />
          )}
        <TimePicker
          zone={known}
          chosen={chosen}
          opensOn={opensOn}
          onReveal={onReveal}
          onChoose={(instant) => onChange(whenAt(known, instant))}
          onClear={() => when.time && onChange({ scheduled: true })}
        />
      </>
    );
  }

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
                onChange({ ...when, scheduled });
                if (scheduled && zone) onReveal(modes.current);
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
      {when.scheduled &&
        (zone ? (
          <Loaded query={zone}>{picker}</Loaded>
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
