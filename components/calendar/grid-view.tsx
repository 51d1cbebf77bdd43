import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { Box } from "@/components/ui/elements";
import type { Appointment } from "@/core/records";
import { openingMinute, startAt } from "@/core/time-grid";
import { useBusiness } from "@/hooks/use-business";
import { useWidth } from "@/hooks/use-width";
import { CrowdSheet } from "./crowd-sheet";
import { DayHeading } from "./day-heading";
import { useColumnWidth } from "./geometry";
import { TimeGrid, type GridActions } from "./time-grid";
import type { CalendarDay } from "./use-agendas";
import type { CalendarPlace } from "./use-calendar-place";
import { WeekHeading } from "./week-heading";

/** The day view and the week view. */
export function GridView({ place, agendas }: { place: CalendarPlace; agendas: CalendarDay[] }) {
  const { view, today, show, step, book } = place;
  const navigation = useNavigation();
  const business = useBusiness();
  const { isWide, gutter } = useWidth();
  const columnWidth = useColumnWidth(agendas.length);
  const [crowd, setCrowd] = useState<Appointment[]>();

  const actions = useMemo(
    (): GridActions => ({
      onFreeTime: (day, minute) =>
        navigation.navigate("NewAppointment", { start: new Date(startAt(business, day, minute)).toISOString() }),
      onJob: (id, editorStep) => navigation.navigate("Appointment", { id, step: editorStep }),
      onCount(day, jobs) {
        if (view === "day") setCrowd(jobs);
        else show("day", day);
      },
    }),
    [navigation, business, view, show],
  );

  const [first] = agendas;
  return (
    <Box
      className={
        isWide
          ? "mb-3 flex-1 overflow-hidden rounded-2xl border border-line bg-card"
          : "flex-1 border-t border-line bg-card"
      }
      style={{ marginInline: isWide ? gutter : 0 }}
    >
      <TimeGrid
        agendas={agendas}
        today={today}
        columnWidth={columnWidth}
        topMinute={openingMinute(
          business,
          agendas.map(({ day }) => day),
        )}
        actions={actions}
        onSwipe={step}
        heading={
          view === "day" && first ? (
            <DayHeading agenda={first} onBook={book} onJob={actions.onJob} />
          ) : (
            <WeekHeading agendas={agendas} today={today} columnWidth={columnWidth} onDay={(day) => show("day", day)} />
          )
        }
      />
      {crowd && <CrowdSheet jobs={crowd} onClose={() => setCrowd(undefined)} />}
    </Box>
  );
}
