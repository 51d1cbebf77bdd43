import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";

import { Editor } from "@/components/booking/editor";
import { seedFrom, seedToRepeat } from "@/components/booking/seed";
import { servicesSummary } from "@/core/names";
import { day } from "@/core/schemas/fields";
import { useCache } from "@/lib/cache/store";
import type { StackParams } from "@/lib/routes";
import { showProblem } from "@/lib/toast";

export function NewAppointmentScreen({
  route: { params = {} },
}: NativeStackScreenProps<StackParams, "NewAppointment">) {
  const [{ seed, dropped }] = useState(() => {
    const cache = useCache.getState();
    const repeated = cache.appointments.get(params.repeat ?? "");
    return repeated ? seedToRepeat(cache, repeated) : { seed: seedFrom(cache, params), dropped: [] };
  });
  useEffect(() => {
    if (dropped.length > 0) showProblem(`No longer offered, so left out: ${servicesSummary(dropped)}`);
  }, [dropped]);

  // A client who has no vehicle, or several, still needs the first step.
  const firstStep = seed.vehicleId || params.repeat ? undefined : "client";
  return <Editor seed={seed} firstStep={firstStep} firstDay={day.safeParse(params.day).data} />;
}
