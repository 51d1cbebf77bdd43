import { memo } from "react";

import { AddButton } from "@/components/calendar/add-button";
import { CalendarControls } from "@/components/calendar/calendar-controls";
import { GridView } from "@/components/calendar/grid-view";
import { MonthView } from "@/components/calendar/month-view";
import { NotLoadedNotice, ServicesPrompt } from "@/components/calendar/prompts";
import { useAgendas } from "@/components/calendar/use-agendas";
import { useCalendarPlace, type CalendarPlace } from "@/components/calendar/use-calendar-place";
import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

const Period = memo(function Period({ place }: { place: CalendarPlace }) {
  const agendas = useAgendas(place.view, place.date);
  const Days = place.view === "month" ? MonthView : GridView;
  return (
    <>
      <NotLoadedNotice agendas={agendas} />
      <Days place={place} agendas={agendas} />
    </>
  );
});

function Calendar() {
  const { place, drawn } = useCalendarPlace();
  return (
    <>
      <CalendarControls place={place} />
      <Period place={drawn} />
      <AddButton onPress={place.book} />
    </>
  );
}

export function CalendarTab() {
  return (
    <Screen kind="tab">
      <TabHeader title="Calendar" />
      <ServicesPrompt />
      <Calendar />
    </Screen>
  );
}
