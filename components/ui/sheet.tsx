import { use, useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, KeyboardAvoidingView, Modal, Platform, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWidth } from "@/hooks/use-width";
import { Button, IconButton } from "./button";
import { confirmDiscard, DialogHost, useIsAsking } from "./dialog";
import { Box, TapArea } from "./elements";
import { SheetsHidden, useLayer } from "./layers";
import { useLeaveGuard } from "./leave-guard";
import { Text } from "./text";
import { ToastHost } from "./toasts";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view beneath the content, above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls by itself, and the sheet keeps its full height. */
  holdsList?: boolean;
  children: ReactNode;
}

function useSlideIn() {
  const [offset] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(offset, { toValue: 0, duration: 160, easing, useNativeDriver: Platform.OS !== "web" }).start();
  }, [offset]);
  return offset;
}

/**
 * Open while it is mounted. A sheet over a sheet must be its child, or iOS will not show it.
 * A hidden sheet unmounts its children, so what is typed must be held outside it.
 */
export function Sheet({ title, onClose, footer, holdsList, children }: SheetProps) {
  const isShown = !use(SheetsHidden);
  const { isCounted, isTopmost } = useLayer(isShown);
  const isBeneath = useIsAsking() || !isTopmost;
  const insets = useSafeAreaInsets();
  const { formWidth } = useWidth();
  const translateY = useSlideIn();
  const grow = holdsList ? 1 : 0;
  // A sheet inside that was shown in the same render would come up first, and so lie beneath this one.
  const content = <SheetsHidden value={!isShown || !isCounted}>{children}</SheetsHidden>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      visible={isShown}
      aria-label={title}
      // In a browser a covered modal loses its role. A phone ignores this, and hides the box inside.
      aria-hidden={isBeneath}
      onRequestClose={onClose}
    >
      <Box aria-hidden={isBeneath} className="flex-1 bg-scrim/45" style={{ paddingTop: insets.top + 12 }}>
        <KeyboardAvoidingView behavior="padding" className="flex-1 items-center justify-end">
          <TapArea className="absolute inset-0" onTap={() => onClose()} />
          <Animated.View
            style={{ width: "100%", maxWidth: formWidth, flexGrow: grow, flexShrink: 1, transform: [{ translateY }] }}
          >
            <Box className="shrink grow rounded-t-3xl bg-raised" style={{ paddingBottom: insets.bottom }}>
              <Box className="flex-row items-center justify-between pb-1 pl-gutter pr-2 pt-3">
                <Text variant="heading" role="heading" numberOfLines={2} className="shrink">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Box>
              {holdsList ? (
                <Box className="flex-1 gap-3 px-gutter pt-1">{content}</Box>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3.5 px-gutter pb-4 pt-1">
                  {content}
                </ScrollView>
              )}
              {footer && <Box className="gap-2 border-t border-line px-gutter py-3">{footer}</Box>}
            </Box>
          </Animated.View>
        </KeyboardAvoidingView>
      </Box>
      <ToastHost position="top" />
      {isTopmost && <DialogHost />}
    </Modal>
  );
}

interface FormSheetProps extends Omit<SheetProps, "footer"> {
  form: { isDirty: boolean; isSaving: boolean };
  onSave: () => void;
  saveLabel?: string;
  /** Stands beside Save. */
  secondAction?: ReactNode;
}

/** A sheet with Save under the thumb, which asks before it, or the screen that it is on, drops what was typed. */
export function FormSheet({ form, onSave, saveLabel = "Save", secondAction, onClose, ...sheet }: FormSheetProps) {
  useLeaveGuard(form.isDirty);
  async function close() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <Box className="flex-row flex-wrap gap-2">
          {secondAction}
          <Button label={saveLabel} busy={form.isSaving} className="min-w-28 grow" onPress={onSave} />
        </Box>
      }
    />
  );
}
