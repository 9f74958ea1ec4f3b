/* global jest */
/** zustand, with a way to put every store back in its initial state. */
const zustand = jest.requireActual('zustand');

const stores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

module.exports = {
  ...zustand,
  create: (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore),
  resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
};
