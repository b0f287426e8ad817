import { memoize } from 'es-toolkit';

/** Memoises a function of one object, without keeping that object alive. */
export const memoizeByObject = (compute) => memoize(compute, { cache: new WeakMap() });
