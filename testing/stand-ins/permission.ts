/** A permission as Expo's modules report it. Being asked turns an undetermined `status` into the user's `answer`. */
export const undecidedPermission = () => ({ status: "undetermined", answer: "granted", timesAsked: 0 });

export const reportOf = ({ status }) => ({
  status,
  granted: status === "granted",
  canAskAgain: status !== "denied",
  expires: "never",
});

export function ask(permission) {
  if (permission.status === "undetermined") {
    permission.timesAsked++;
    permission.status = permission.answer;
  }
  return reportOf(permission);
}
