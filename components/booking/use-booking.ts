import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useLeaveGuard } from "@/components/ui/leave-guard";
import { claimsNewTime } from "@/core/clashes";
import type { FieldErrors } from "@/core/errors";
import type { Appointment } from "@/core/records";
import { totalsOf } from "@/core/totals";
import { useAction } from "@/hooks/use-action";
import { useFormats } from "@/hooks/use-business";
import { failedWith } from "@/lib/api/error";
import { newId } from "@/lib/ids";
import type { BookingStep } from "@/lib/routes";
import { showProblem, showToast } from "@/lib/toast";
import { missingSteps, readDiscount, STEPS, type Draft } from "./draft";
import { sendDraft, stepOfField } from "./draft-request";
import { useTimeCheck, type PlacedJob } from "./time-check";
import { useDraft } from "./use-draft";

const ASK_FOR: Partial<Record<BookingStep, string>> = {
  client: "Choose a client to finish the booking.",
  services: "Pick at least one service to finish the booking.",
  time: "Choose a time to finish the booking.",
};

export interface BookingOptions {
  /** The appointment as the cache last had it. */
  stored?: Appointment;
  /** It was deleted on another device, so saving books it anew. */
  isGone?: boolean;
  seed?: Partial<Draft>;
  firstStep?: BookingStep;
}

export type Booking = ReturnType<typeof useBooking>;

/** All that the editor knows and does; its parts only draw it. */
export function useBooking({ stored, isGone = false, seed, firstStep }: BookingOptions) {
  const navigation = useNavigation();
  const { money, dayAndTime } = useFormats();
  const drafting = useDraft(stored, seed);
  const { draft, edit } = drafting;
  const base = isGone ? undefined : drafting.base;

  const [chosenStep, setStep] = useState(firstStep ?? (stored ? "summary" : (missingSteps(draft)[0] ?? "summary")));
  const [idIfNew] = useState(newId);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [overbookedJob, setOverbookedJob] = useState<PlacedJob>();
  const { run, isBusy } = useAction();
  const leave = useLeaveGuard(drafting.isDirty);

  const id = base?.id ?? idIfNew;
  const totals = totalsOf(draft.items, readDiscount(draft.discount, money).value ?? 0);
  const job = placedJob(id, draft, totals.durationMin, base);
  const check = useTimeCheck(job);
  const isClashAccepted = overbookedJob?.start === job?.start && overbookedJob?.durationMin === job?.durationMin;

  const canEdit = !base || base.status === "scheduled";
  const canMove = canEdit || (base.status === "cancelled" && draft.status === "scheduled");
  const steps = canEdit ? STEPS : STEPS.slice(canMove ? -2 : -1);
  const step = steps.includes(chosenStep) ? chosenStep : "summary";

  /** Resolves to what was stored, or to nothing where the editor now shows what stands in the way. */
  async function send(changes: Partial<Draft>, bookAnyway: boolean): Promise<Appointment | undefined> {
    setErrors({});
    const next = { ...draft, ...changes };
    const missing = missingSteps(next).find((needed) => needed !== "client" || !base || base.clientId);
    if (missing) return refuse(missing, ASK_FOR[missing]);
    try {
      return await sendDraft({ draft: next, base, newId: idIfNew, bookAnyway, money });
    } catch (error) {
      if (failedWith(error, "stale")) {
        drafting.rebase(error.details.current as Appointment, changes);
        return refuse("summary", "Not saved yet: another device changed this appointment.");
      }
      if (failedWith(error, "conflict")) {
        // The cache is fresh by now, so the draft shows this clash like any other.
        edit(changes);
        return refuse(base?.status === "completed" ? "summary" : "time", "Not saved yet: that time is taken.");
      }
      if (!failedWith(error, "invalid")) throw error;
      const fields = error.details.fields ?? {};
      const [path = "", message = error.message] = Object.entries(fields)[0] ?? [];
      setErrors(fields);
      return refuse(stepOfField(path), message);
    }
  }

  function refuse(at: BookingStep, message = ""): undefined {
    setStep(at);
    showProblem(message, "top");
  }

  const saveAndLeave = (bookAnyway: boolean) =>
    run(async () => {
      const saved = await send({}, bookAnyway);
      if (!saved) return;
      showToast(base ? "Saved" : `Booked for ${dayAndTime(Date.parse(saved.start))}`);
      leave(navigation.goBack);
    });

  return {
    ...drafting,
    ...check,
    ...{ base, stored, isGone, id, steps, step, setStep, errors, totals, job, canEdit, canMove, isBusy, leave },
    isClashAccepted: check.clash !== null && isClashAccepted,

    /** Goes on to what the booking still lacks, as it will be after `changes`. */
    advance(changes: Partial<Draft>) {
      edit(changes);
      setStep(missingSteps({ ...draft, ...changes })[0] ?? "summary");
    },

    save: () => saveAndLeave(check.clash !== null && isClashAccepted),

    bookAnyway() {
      setOverbookedJob(job ?? undefined);
      const [missing] = missingSteps(draft);
      if (missing) setStep(missing);
      else void saveAndLeave(true);
    },

    /** Saves the draft with a new status and stays, so that the way back is in view. `onDone` runs if it was stored. */
    changeStatus: (changes: Partial<Draft>, onDone: (saved: Appointment) => void) =>
      run(async () => {
        const saved = await send(changes, false);
        if (!saved) return;
        drafting.reset(saved);
        onDone(saved);
      }),
  };
}

/** The draft's place in the workshop, if saving it would ask for a bay. Other edits never raise a clash. */
function placedJob(id: string, draft: Draft, durationMin: number, base: Appointment | undefined): PlacedJob | null {
  const { start, status } = draft;
  if (start === null) return null;
  if (!claimsNewTime(base, { start: new Date(start).toISOString(), durationMin, status })) return null;
  // Before any service is picked, a time is taken if its first minute is.
  return { id, start, durationMin: Math.max(durationMin, 1) };
}
