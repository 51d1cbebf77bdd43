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
    rebase: (current: Appointment) =>
      setState(({ base, untouched, draft }) => {
        const theirs = draftOf(current, money);
        const overtaken = base ? untouched : draft;
        return { base: current, untouched: theirs, draft: rebased(draft, untouched, theirs), overtaken };
      }),
  };
}
