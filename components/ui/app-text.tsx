import { useContext, type ReactElement, type ReactNode } from "react";
import { Platform, type TextProps, type TextStyle } from "react-native";
import { Text } from "react-native-paper";
import { TYPE, type Tone, type TypeVariant } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection } from "@/hooks/use-language";
import type { Direction } from "@/lib/i18n/languages";
import { announcedAs, Announcement, LiveRegion } from "./live-region";

type Props = TextProps & {
  children: ReactNode;
  variant?: TypeVariant;
  tone?: Tone;
  muted?: boolean;
  /** For text on a solid fill. */
  color?: string;
  align?: "start" | "center" | "end";
  /** Lets a note, message or address run in its own direction. */
  userText?: boolean;
  heading?: boolean;
};

/** Phones swap left and right in a right-to-left layout; browsers do not. */
function textAlignFor(
  align: NonNullable<Props["align"]>,
  direction: Direction,
): TextStyle["textAlign"] {
  if (align === "center") return "center";
  const swapped = Platform.OS === "web" && direction === "rtl";
  return (align === "start") === swapped ? "right" : "left";
}

export function AppText({
  variant = "body",
  tone,
  muted,
  color,
  align = "start",
  userText,
  heading,
  style,
  ...props
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const direction = useDirection();
  const plain = muted ? colors.muted : colors.text;
  const region = useContext(LiveRegion);
  const urgency = announcedAs(props) ?? region;
  const text = (
    <Text
      role={heading ? "heading" : undefined}
      aria-level={
        heading
          ? variant === "display" || variant === "title"
            ? 1
            : 2
          : undefined
      }
      {...props}
      style={[
        TYPE[variant],
        {
          color: color ?? (tone ? tones[tone].ink : plain),
          textAlign: textAlignFor(align, direction),
          writingDirection: userText ? "auto" : direction,
        },
        style,
      ]}
    />
  );
  if (!urgency) return text;
  return (
    <>
      {text}
      <Announcement urgency={urgency} words={props.children} />
    </>
  );
}
