import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { addressBook } from "@/lib/device/contacts";
import type { DeviceContact } from "@/lib/device/types";

export type AddressBookState =
  | { stage: "reading"; done: number; total: number }
  | { stage: "read"; contacts: DeviceContact[]; isLimited: boolean }
  | { stage: "denied" | "unavailable" | "failed" };

async function read(mayAsk: boolean, onState: (state: AddressBookState) => void): Promise<void> {
  try {
    const access = await (mayAsk ? addressBook.askForAccess() : addressBook.access());
    if (access === "denied" || access === "unavailable") return onState({ stage: access });
    const contacts = await addressBook.readAll((done, total) => onState({ stage: "reading", done, total }));
    onState({ stage: "read", contacts, isLimited: access === "limited" });
  } catch {
    onState({ stage: "failed" });
  }
}

/** Asks for the phone's contacts and reads them. */
export function useAddressBook() {
  const [state, setState] = useState<AddressBookState>({ stage: "reading", done: 0, total: 0 });
  const [attempt, setAttempt] = useState({ mayAsk: true });

  useEffect(() => {
    let isCurrent = true;
    void read(attempt.mayAsk, (next) => {
      // Contacts stay in view while they are read again, so that what was chosen is not lost.
      if (isCurrent) setState((shown) => (shown.stage === "read" && next.stage === "reading" ? shown : next));
    });
    return () => void (isCurrent = false);
  }, [attempt]);

  const lacksAccess = state.stage === "denied" || (state.stage === "read" && state.isLimited);
  useEffect(() => {
    if (!lacksAccess) return;
    // Back from the system's settings. Asking again would loop: Android's question also leaves the foreground.
    const subscription = AppState.addEventListener(
      "change",
      (now) => now === "active" && setAttempt({ mayAsk: false }),
    );
    return () => subscription.remove();
  }, [lacksAccess]);

  return { state, readAgain: () => setAttempt({ mayAsk: true }) };
}
