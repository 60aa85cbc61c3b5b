/** Node's own implementations. The React Native preset replaces them inside Jest's sandbox. */
export const { fetch, AbortController } = globalThis;
