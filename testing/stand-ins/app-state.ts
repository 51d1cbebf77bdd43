const listeners = new Set<{ type; listener }>();

const AppState = {
  currentState: "active",
  addEventListener(type, listener) {
    const entry = { type, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

export default AppState;

export function setAppState(state) {
  AppState.currentState = state;
  for (const { type, listener } of [...listeners]) if (type === "change") listener(state);
}
