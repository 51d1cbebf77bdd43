import { useCallback, useState } from "react";

import { changedFields } from "@/core/lists";
import type { Appointment } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { BLANK_DRAFT, draftOf, rebased, type Draft, type EditDraft } from "./draft";

interface DraftState {
  /** The stored version that the draft was made from. */
  base: Appointment | undefined;
  untouched: Draft;
  draft: Draft;
  /** How the appointment read before another device's change was taken in. */
  overtaken?: Draft;
}

/** The draft of `stored`, or of a new appointment that starts as `seed`. */
export function useDraft(stored: Appointment | undefined, seed: Partial<Draft> | undefined) {
  const { money } = useFormats();
  const stateOf = (base: Appointment | undefined): DraftState => {
    const draft = base ? draftOf(base, money) : { ...BLANK_DRAFT, ...seed };
    return { base, untouched: draft, draft };
  };
  const [state, setState] = useState(() => stateOf(stored));
  const isDirty = Object.keys(changedFields(state.untouched, state.draft)).length > 0;

  // An untouched draft follows other devices. A changed one keeps its version, so that the server can call it stale.
  if (!isDirty && stored && state.base && stored.version > state.base.version) setState(stateOf(stored));

  const edit: EditDraft = useCallback((change) => {
    setState((before) => ({
      ...before,
      draft: { ...before.draft, ...(typeof change === "function" ? change(before.draft) : change) },
    }));
  }, []);

  return {
    ...state,
    isDirty,
    edit,
    reset: (base: Appointment | undefined) => setState(stateOf(base)),
    /** Takes in the version that made a save stale. The save carried `sent`, such as a status, on top of the draft. */
    rebase(current: Appointment, sent: Partial<Draft>) {
      // As it was when the save began: an untouched draft has followed the refresh since.
      const from = state.untouched;
      setState(({ base, untouched, draft }) => {
        const mine = { ...from, ...changedFields(untouched, draft), ...sent };
        const theirs = draftOf(current, money);
        return { base: current, untouched: theirs, draft: rebased(mine, from, theirs), overtaken: base ? from : draft };
      });
    },
  };
}
