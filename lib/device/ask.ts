import { Alert, Platform } from "react-native";
import { create } from "zustand";
import { t } from "@/lib/i18n";

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export const useQuestionStore = create<{
  open?: Question & { answer: (confirmed: boolean) => void };
}>(() => ({}));

/** The phone's own alert. In a browser, where that does nothing, `ConfirmHost` draws the question. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === "web") {
      useQuestionStore.getState().open?.answer(false);
      const answer = (confirmed: boolean) => {
        useQuestionStore.setState({ open: undefined });
        resolve(confirmed);
      };
      return useQuestionStore.setState({ open: { ...question, answer } });
    }
    Alert.alert(
      question.title,
      question.message,
      [
        {
          text: question.cancelLabel ?? t("common.notNow"),
          style: "cancel",
          onPress: () => resolve(false),
        },
        {
          text: question.confirmLabel,
          style: question.destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Asks only if there is something to lose. */
export const mayDiscard = async (edited: boolean): Promise<boolean> =>
  !edited ||
  askToConfirm({
    title: t("common.discard.title"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    destructive: true,
  });
