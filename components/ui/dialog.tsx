import { Modal, ScrollView } from "react-native";
import { create } from "zustand";

import { Button } from "./button";
import { Box } from "./elements";
import { Text } from "./text";

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action: string;
  dismiss?: string;
  destructive?: boolean;
}

const useQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

export const dismissQuestion = (): void => useQuestion.getState().open?.answer(false);

/** Asks, and resolves to whether the user went ahead. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    action: "Discard",
    dismiss: "Keep editing",
    destructive: true,
  });

export const useIsAsking = (): boolean => useQuestion(({ open }) => open !== undefined);

/** Rendered by the topmost layer alone: iOS shows a modal only from the one that is already up. */
export function DialogHost() {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, message, action, dismiss = "Cancel", destructive, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <Box className="flex-1 items-center justify-center bg-scrim/45 p-6">
        <Box className="max-h-[85%] w-full max-w-[400px] gap-4 rounded-3xl bg-raised p-5">
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message && <Text tone="muted">{message}</Text>}
          </ScrollView>
          <Box className="flex-row flex-wrap gap-2">
            <Button label={dismiss} kind="neutral" className="grow" onPress={() => answer(false)} />
            <Button
              label={action}
              kind={destructive ? "danger" : "primary"}
              className="grow"
              onPress={() => answer(true)}
            />
          </Box>
        </Box>
      </Box>
    </Modal>
  );
}
