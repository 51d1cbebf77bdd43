import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { warnBeforeUnload } from "@/lib/device/unload";
import { confirmDiscard } from "./dialog";

/** Asks before a screen with unsaved changes is left. Returns the way to leave once they are saved. */
export function useLeaveGuard(isDirty: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);

  return (leave) => {
    isSaved.current = true;
    // After a slow save the owner may be on another screen, which must stay.
    if (navigation.isFocused()) leave();
  };
}
