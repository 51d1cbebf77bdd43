import { AddButton } from "@/components/calendar/add-button";
import { CalendarControls } from "@/components/calendar/calendar-controls";
import { GridView } from "@/components/calendar/grid-view";
import { MonthView } from "@/components/calendar/month-view";
import { NotLoadedNotice, ServicesPrompt } from "@/components/calendar/prompts";
import { useAgendas } from "@/components/calendar/use-agendas";
import { useCalendarPlace } from "@/components/calendar/use-calendar-place";
import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export function CalendarTab() {
  const place = useCalendarPlace();
  const agendas = useAgendas(place.view, place.date);
  const Period = place.view === "month" ? MonthView : GridView;

  return (
    <Screen kind="tab">
      <TabHeader title="Calendar" />
      <ServicesPrompt />
      <CalendarControls place={place} />
      <NotLoadedNotice agendas={agendas} />
      <Period place={place} agendas={agendas} />
      <AddButton onPress={place.book} />
    </Screen>
  );
}
