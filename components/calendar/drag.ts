import { selectionAsync } from "expo-haptics";

import type { Day } from "@/core/dates";
import type { DayLayout } from "@/core/day-layout";
import type { Appointment, Business } from "@/core/records";
import { draggedStart } from "@/core/time-grid";
import { spanOf } from "@/lib/cache/derived";
import { AXIS_WIDTH, minutesAt } from "./geometry";
import type { Scroller } from "./scroller";
import type { CalendarDay } from "./use-agendas";

/** A job, and the start that it is held over or was dropped on. */
export interface Move {
  job: Appointment;
  start: number;
}

export interface Column {
  agenda: CalendarDay;
  layout: DayLayout;
  /** From the grid's edge, in points. */
  left: number;
}

export interface Board {
  business: Business;
  columns: Column[];
  columnWidth: number;
  scroller: Scroller;
}

/** A pointer's place on the whole grid, and on the screen, which scrolling does not change. */
export interface Pointer {
  x: number;
  y: number;
  absoluteY: number;
}

export interface Grip extends Pointer {
  job: Appointment;
  day: Day;
}

const columnAt = ({ columns, columnWidth }: Board, x: number) =>
  columns[Math.max(0, Math.min(Math.floor((x - AXIS_WIDTH) / columnWidth), columns.length - 1))];

/** The job under the pointer, if it is one that can be moved. */
export function gripAt(board: Board, { x, y, absoluteY }: Pointer): Grip | undefined {
  const column = columnAt(board, x);
  const across = (x - AXIS_WIDTH) % board.columnWidth;
  const minute = minutesAt(y);
  const job = column?.layout.blocks.find(
    ({ start, end, left, width }) => start <= minute && minute < end && left <= across && across < left + width,
  )?.job;
  return column && job?.status === "scheduled" ? { job, day: column.agenda.day, x, y, absoluteY } : undefined;
}

/** The grid scrolls under a pointer that is this near its top or bottom, the faster the nearer. */
const EDGE = 44;
const TOP_SPEED = 12;
/** Lifting a block that lies at an edge must not set the grid off. */
const TRAVEL_BEFORE_SCROLL = 8;

function scrollSpeed(fromTop: number, height: number, travel: number): number {
  const speedAt = (distance: number) => Math.ceil(TOP_SPEED * Math.min(1, Math.max(0, 1 - distance / EDGE)));
  if (height === 0 || Math.abs(travel) < TRAVEL_BEFORE_SCROLL) return 0;
  return travel < 0 ? -speedAt(fromTop) : speedAt(height - fromTop);
}

// A device without a vibrator refuses, which is no reason to tell anyone.
const tick = () => void selectionAsync().catch(() => {});

/** Lifts a job and follows the pointer with it. `onMove` hears only of changes to the snapped start. */
export function startDrag(board: Board, grip: Grip, onMove: (move: Move) => void) {
  const { business, scroller } = board;
  const gripOffset = scroller.offset();
  const bookedStart = spanOf(grip.job).start;
  let move: Move = { job: grip.job, start: bookedStart };
  let pointer: Pointer = grip;

  function snap() {
    const minutes = minutesAt(pointer.absoluteY - grip.absoluteY + scroller.offset() - gripOffset);
    const to = columnAt(board, pointer.x)?.agenda.day ?? grip.day;
    const start = draggedStart(business, bookedStart, { from: grip.day, to, minutes });
    if (start === move.start) return;
    move = { ...move, start };
    tick();
    onMove(move);
  }

  function scrollAtEdges() {
    const travel = pointer.absoluteY - grip.absoluteY;
    const speed = scrollSpeed(grip.y - gripOffset + travel, scroller.height(), travel);
    if (speed !== 0) {
      scroller.scrollTo(scroller.offset() + speed);
      snap();
    }
    frame = requestAnimationFrame(scrollAtEdges);
  }

  let frame = requestAnimationFrame(scrollAtEdges);
  tick();
  onMove(move);

  return {
    follow(next: Pointer) {
      pointer = next;
      snap();
    },
    /** Ends the drag, and gives the move unless the job is back where it was. */
    stop(): Move | undefined {
      cancelAnimationFrame(frame);
      return move.start === bookedStart ? undefined : move;
    },
  };
}
