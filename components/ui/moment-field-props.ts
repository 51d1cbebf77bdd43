import type { FieldProps } from "./field";

export interface MomentFieldProps extends FieldProps {
  mode: "date" | "time";
  /** A wall-calendar day, `YYYY-MM-DD`, or a wall-clock time, `HH:mm`. In a browser it is "" while half typed. */
  value: string;
  onChange: (value: string) => void;
}
