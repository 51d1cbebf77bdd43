import { useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/ui/elements";
import type { Day } from "@/core/dates";
import { layOutDay } from "@/core/day-layout";
import { DAY_MINUTES } from "@/core/time-grid";
import { useBusiness } from "@/hooks/use-business";
import { Blocks, type BlockActions } from "./blocks";
import { DayColumn } from "./day-column";
import type { Move } from "./drag";
import { AXIS_WIDTH, pointsOf } from "./geometry";
import { DragSurface, SwipeSurface } from "./gesture-surfaces";
import { HourLabels, HourLines, NowLine } from "./hours";
import { DragReadout, LiftedBlock } from "./lifted-block";
import { MoveSheet } from "./move-sheet";
import { createScroller } from "./scroller";
import type { CalendarDay } from "./use-agendas";
import { useDrag } from "./use-drag";

/** Leaves the first hour's label whole. */
const SCROLL_MARGIN = 10;

/** Parts one day's blocks from the next day's. */
const COLUMN_GAP = 2;

const SURFACE = { height: pointsOf(DAY_MINUTES), paddingLeft: AXIS_WIDTH, flexDirection: "row" } as const;

export interface GridActions extends BlockActions {
  onFreeTime: (day: Day, minute: number) => void;
}

interface TimeGridProps {
  agendas: CalendarDay[];
  today: Day;
  columnWidth: number;
  /** The minute at the top. The grid scrolls there whenever it changes. */
  topMinute: number;
  heading: ReactNode;
  actions: GridActions;
  onSwipe: (count: -1 | 1) => void;
}

/** One column a day over the 24 hours, on which jobs are dragged. */
export function TimeGrid({ agendas, today, columnWidth, topMinute, heading, actions, onSwipe }: TimeGridProps) {
  const business = useBusiness();
  const columns = useMemo(
    () =>
      agendas.map((agenda, index) => ({
        agenda,
        layout: layOutDay(agenda, business.capacity, columnWidth - COLUMN_GAP),
        left: AXIS_WIDTH + index * columnWidth,
      })),
    [agendas, business.capacity, columnWidth],
  );
  const todayColumn = columns.find(({ agenda }) => agenda.day === today);

  const [scroller] = useState(createScroller);
  useLayoutEffect(() => scroller.scrollTo(pointsOf(topMinute) - SCROLL_MARGIN), [scroller, topMinute]);

  const board = { business, columns, columnWidth, scroller };
  const [dropped, setDropped] = useState<Move>();
  const { lifted, drags } = useDrag(board, setDropped);
  const move = lifted ?? dropped;

  return (
    <>
      <Box className="border-b border-muted/20">
        {heading}
        {lifted && <DragReadout move={lifted} />}
      </Box>
      <ScrollView {...scroller.props} role="group" aria-label="Hours" tabIndex={0} showsVerticalScrollIndicator={false}>
        <SwipeSurface onSwipe={onSwipe} style={SURFACE}>
          <HourLines />
          <HourLabels showsNow={todayColumn !== undefined} />
          {agendas.map((agenda, index) => (
            // The columns stay mounted from day to day and from week to week.
            <DayColumn key={index} agenda={agenda} width={columnWidth} onFreeTime={actions.onFreeTime} />
          ))}
          <DragSurface drags={drags}>
            <Blocks columns={columns} liftedId={move?.job.id} actions={actions} />
          </DragSurface>
          {todayColumn && <NowLine left={todayColumn.left} width={columnWidth} />}
          {move && <LiftedBlock move={move} board={board} />}
        </SwipeSurface>
      </ScrollView>
      {dropped && <MoveSheet move={dropped} onChange={setDropped} />}
    </>
  );
}
