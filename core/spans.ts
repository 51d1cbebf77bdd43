import { MINUTE } from "./dates";

/** A half-open stretch of time in epoch milliseconds: it holds `start` and stops just before `end`. */
export interface Span {
  start: number;
  end: number;
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const contains = (outer: Span, inner: Span): boolean => outer.start <= inner.start && inner.end <= outer.end;

export const intersection = (a: Span, b: Span): Span => ({
  start: Math.max(a.start, b.start),
  end: Math.min(a.end, b.end),
});

export const minutesOf = (span: Span): number => (span.end - span.start) / MINUTE;

export const spanFrom = (start: number, durationMin: number): Span => ({ start, end: start + durationMin * MINUTE });

export const spanOfJob = (job: { start: string; durationMin: number }): Span =>
  spanFrom(Date.parse(job.start), job.durationMin);

export const spanOfTimeOff = (timeOff: { start: string; end: string }): Span => ({
  start: Date.parse(timeOff.start),
  end: Date.parse(timeOff.end),
});

/** Joins spans that touch or overlap. They must come in order of their starts. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of spans) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** What is left of `whole` without `holes`, which must come in order of their starts. */
export function spansOutside(whole: Span, holes: readonly Span[]): Span[] {
  const left: Span[] = [];
  let start = whole.start;
  for (const hole of holes.filter((span) => overlaps(span, whole))) {
    if (hole.start > start) left.push({ start, end: hole.start });
    start = Math.max(start, hole.end);
  }
  if (start < whole.end) left.push({ start, end: whole.end });
  return left;
}
