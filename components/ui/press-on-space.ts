/** A phone activates every role in the same way, so only the `.web` twin has anything to add. */
export const pressOnSpace = (_onPress: () => void): object => ({});
