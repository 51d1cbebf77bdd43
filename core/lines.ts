import { groupBy } from "./lists";
import type { Line, Service } from "./records";

/** A line of a draft. It gets its id when the server stores it. */
export type DraftLine = Omit<Line, "id"> & { id?: string };

type Offer = Pick<Service, "id" | "name" | "priceMinor" | "durationMin">;

export const lineFor = ({ id, name, priceMinor, durationMin }: Offer): DraftLine => ({
  serviceId: id,
  nameSnapshot: name,
  priceMinor,
  durationMin,
});

export const countOf = (lines: readonly DraftLine[], serviceId: string): number =>
  lines.filter((line) => line.serviceId === serviceId).length;

/** The lines with a service standing `count` times. Further ones cost and last what the last one does in this booking. */
export function withCount(lines: readonly DraftLine[], service: Offer, count: number): DraftLine[] {
  const own = lines.filter(({ serviceId }) => serviceId === service.id);
  const { priceMinor, durationMin } = own.at(-1) ?? service;
  const added = Array.from({ length: count - own.length }, () => lineFor({ ...service, priceMinor, durationMin }));
  const dropped = own.slice(count);
  return [...lines.filter((line) => !dropped.includes(line)), ...added];
}

/** Expands a package, topping each service that is already picked up to the package's count. */
export function withPackage(lines: readonly DraftLine[], services: readonly Offer[]): DraftLine[] {
  return [...groupBy(services, ({ id }) => id)].reduce(
    (result, [id, repeats]) => withCount(result, repeats[0], Math.max(repeats.length, countOf(result, id))),
    [...lines],
  );
}

/** Lines that read the same, such as four tyres, together. */
export const alikeLines = (lines: readonly DraftLine[]): [DraftLine, ...DraftLine[]][] => [
  ...groupBy(lines, (line) => [line.serviceId, line.priceMinor, line.durationMin, line.nameSnapshot].join()).values(),
];
