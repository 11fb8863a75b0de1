import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "@/assets/splash-icon.png";
import { LanguageSheet } from "@/components/account/language-sheet";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE, SPACE, WELCOME } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLanguage, useT } from "@/hooks/use-language";
import { useFirm } from "@/lib/data/installation";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";

type PillProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

function GlassPill({
  icon,
  label,
  accessibilityLabel,
  onPress,
}: PillProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon name={icon} size={18} color={WELCOME.text} />
      <AppText variant="label" color={WELCOME.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The gradient, the app's name, and what must work before sign-in: language and Emergency. */
export function WelcomeFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const language = LANGUAGE_NAMES[useLanguage()];
  const firm = useFirm();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [pickingLanguage, setPickingLanguage] = useState(false);

  return (
    <LinearGradient
      role="main"
      colors={WELCOME.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.fill, { paddingTop: insets.top }]}
    >
      {focused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACE.gutter },
          ]}
        >
          <Row wrap spread>
            <GlassPill
              icon="translate"
              label={language}
              accessibilityLabel={`${t("account.language")}: ${language}`}
              onPress={() => setPickingLanguage(true)}
            />
            <GlassPill
              icon="phone-alert"
              label={t("common.emergency")}
              onPress={() => navigation.navigate("Emergency")}
            />
          </Row>
          <Column gap={20} style={styles.middle}>
            <Column gap={SPACE.xs} style={styles.brand}>
              <View style={styles.logoFrame}>
                <Image alt="" source={logo} style={styles.logo} />
              </View>
              <AppText
                variant="display"
                heading
                userText
                align="center"
                color={WELCOME.text}
              >
                {firm.name || t("common.appName")}
              </AppText>
              <AppText align="center" color={WELCOME.text}>
                {t("auth.tagline")}
              </AppText>
            </Column>
            <Column
              gap={SPACE.md}
              style={[styles.card, { backgroundColor: colors.card }]}
            >
              {children}
            </Column>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
      {pickingLanguage && (
        <LanguageSheet onClose={() => setPickingLanguage(false)} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 480,
    gap: SPACE.sm,
    padding: SPACE.gutter,
  },
  middle: { flexGrow: 1, justifyContent: "center" },
  brand: { alignItems: "center" },
  logoFrame: {
    marginBottom: SPACE.sm,
    padding: 5,
    borderRadius: 22,
    backgroundColor: WELCOME.glassEdge,
  },
  logo: { width: 64, height: 64, borderRadius: 17 },
  card: { padding: 20, borderRadius: RADIUS.sheet },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: SIZE.target / 2,
    borderWidth: 1,
    borderColor: WELCOME.glassEdge,
    backgroundColor: WELCOME.glass,
  },
});
