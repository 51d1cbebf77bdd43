import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { AppointmentCard } from "@/components/booking/appointment-card";
import { Sheet } from "@/components/ui/sheet";
import type { Appointment } from "@/core/records";
import { counted } from "@/core/text";

/** The jobs that a count on the day's grid stands for. */
export function CrowdSheet({ jobs, onClose }: { jobs: Appointment[]; onClose: () => void }) {
  const navigation = useNavigation();
  // A card opens the editor, which would lie beneath the sheet.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);

  return (
    <Sheet title={counted(jobs.length, "more job")} onClose={onClose}>
      {jobs.map((job) => (
        <AppointmentCard key={job.id} appointment={job} />
      ))}
    </Sheet>
  );
}
