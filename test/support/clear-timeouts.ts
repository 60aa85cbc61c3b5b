// SWR leaves its retry and deduplication timeouts running after an unmount. They would keep the
// Jest worker alive, and the whole app of a finished test file in its memory.
const timeouts = [];
const startTimeout = globalThis.setTimeout;

globalThis.setTimeout = (...args) => {
  const timeout = startTimeout(...args);
  timeouts.push(timeout);
  return timeout;
};

afterAll(() => timeouts.forEach(clearTimeout));
