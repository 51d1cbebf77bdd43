/** The real zustand, with a way to lose every store's state as a phone does when it ends the app. */
const zustand = jest.requireActual("zustand");

const resets = [];

const createResettable = (initializer) =>
  zustand.create((set, get, store) => {
    // This `set` is beneath any middleware, so forgetting is never persisted.
    resets.push(() => set(store.getInitialState(), true));
    return initializer(set, get, store);
  });

export const { createStore, useStore } = zustand;

export const create = (initializer) => (initializer ? createResettable(initializer) : createResettable);

export const loseMemory = () => resets.forEach((reset) => reset());
