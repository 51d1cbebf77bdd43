import { useNavigation, useRoute, type NavigationProp, type RouteProp } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

import { addPeriods, isDay, type Day } from "@/core/dates";
import { LIMITS } from "@/core/limits";
import { useToday } from "@/hooks/use-now";
import { usePreferences } from "@/lib/preferences";
import type { CalendarView, StackParams, TabParams } from "@/lib/routes";

export const VIEWS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
] as const satisfies { value: CalendarView; label: string }[];

export const isBookableDay = (day: unknown): day is Day =>
  typeof day === "string" && isDay(day) && day >= `${LIMITS.firstYear}-01-01` && day <= `${LIMITS.lastYear}-12-31`;

/** Which view shows which date. It lives in the route, and so in a browser's address, where anything can be typed. */
export function useCalendarPlace() {
  const navigation = useNavigation<NavigationProp<TabParams & StackParams, "Calendar">>();
  const { params } = useRoute<RouteProp<TabParams, "Calendar">>();
  const today = useToday();
  const view = VIEWS.find(({ value }) => value === params?.view)?.value ?? usePreferences.getState().calendarView;
  const date = isBookableDay(params?.date) ? params.date : today;

  const show = useCallback(
    (nextView: CalendarView, nextDate: Day) => {
      if (!isBookableDay(nextDate)) return;
      navigation.setParams({ view: nextView, date: nextDate });
      if (nextView !== usePreferences.getState().calendarView) usePreferences.setState({ calendarView: nextView });
    },
    [navigation],
  );

  // A calendar that was left on today in the evening shows the new day in the morning.
  const lastToday = useRef(today);
  useEffect(() => {
    if (lastToday.current !== today && lastToday.current === date) navigation.setParams({ date: today });
    lastToday.current = today;
  }, [today, date, navigation]);

  return {
    view,
    date,
    today,
    show,
    step: (count: -1 | 1) => show(view, addPeriods(date, count, view)),
    /** Opens a new appointment, with its suggestions on the date in view. */
    book: () => navigation.navigate("NewAppointment", date === today ? undefined : { day: date }),
  };
}

export type CalendarPlace = ReturnType<typeof useCalendarPlace>;
