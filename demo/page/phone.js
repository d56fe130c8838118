/** What outlasts a reload of the page. `name` keeps one demo folder's apart from another's. */
export const createMemory = (name, initial) => {
  const values = { ...initial, ...JSON.parse(localStorage.getItem(name)) };
  const change = (changes) =>
    localStorage.setItem(name, JSON.stringify(Object.assign(values, changes)));
  return { values, change };
};

/** The simulated phone, as `handset.js` sees it from inside the frame. */
export class Phone extends EventTarget {
  constructor(memory) {
    super();
    this.memory = memory;
  }

  get hasSignal() {
    return this.memory.values.hasSignal;
  }

  get isLocationAllowed() {
    return this.memory.values.isLocationAllowed;
  }

  get coords() {
    const { lat, lng, speed = 0, heading = null } = this.memory.values.position;
    return { latitude: lat, longitude: lng, accuracy: 5, speed, heading };
  }

  setSignal(hasSignal) {
    this.memory.change({ hasSignal });
    this.dispatchEvent(new Event("signal"));
  }

  moveTo(position) {
    this.memory.change({ position });
    this.dispatchEvent(new Event("fix"));
  }

  allowLocation() {
    this.memory.change({ isLocationAllowed: true });
  }
}
