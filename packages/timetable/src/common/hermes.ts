/** Hermes has no JIT, so there a built-in beats any loop in JavaScript. */
export const IS_HERMES = 'HermesInternal' in globalThis;
