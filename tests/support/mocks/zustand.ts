const zustand = jest.requireActual("zustand");
const stores = [];

function trackStore(store) {
  stores.push(store);
  return store;
}

export const { useStore } = zustand;
export const create = (initializer) => trackStore(zustand.create(initializer));
export const createStore = (initializer) => trackStore(zustand.createStore(initializer));

/** Clears what a real process would lose when it ends. */
export function resetAllStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
