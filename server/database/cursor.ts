import { z } from "zod";

import { invalid } from "../refusal";

const positionSchema = z.tuple([z.union([z.string(), z.number()]), z.string()]);

/** The sort value and the id of a page's last record. Unlike an offset, it holds while records come and go. */
export type Position = z.output<typeof positionSchema>;

export const cursorAt = (position: Position): string => Buffer.from(JSON.stringify(position)).toString("base64url");

export function positionOf(cursor: string): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "Use the nextCursor of an earlier page." });
  }
}
