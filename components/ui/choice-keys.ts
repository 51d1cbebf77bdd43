import type { KeyboardEvent } from "react";

/** The arrows, Home and End move the focus in a group. They choose nothing, since some choices lead on at once. */
export function moveAmongChoices(event: KeyboardEvent<HTMLElement>): void {
  const choices = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]')];
  const at = choices.indexOf(event.target as HTMLElement);
  const to = { ArrowLeft: at - 1, ArrowUp: at - 1, ArrowRight: at + 1, ArrowDown: at + 1, Home: 0, End: -1 }[event.key];
  // With Alt or Cmd, an arrow is the browser's Back.
  if (to === undefined || event.altKey || event.metaKey) return;
  event.preventDefault();
  choices.at(to % choices.length)?.focus();
}
