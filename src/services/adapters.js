/**
 * The interfaces through which the app reaches the device. An entry point implements them and passes them to App.
 *
 * @typedef {object} Recogniser
 * @property {(strokes: number[][][], options?: {vocabulary?: string[], signal?: AbortSignal})
 *   => Promise<{text: string, confidence: number}>} recognise
 *   Each stroke is a list of [x, y] or [x, y, pressure]. Lines in `text` are separated by "\n".
 *
 * @typedef {object} KeyValueStorage Synchronous string storage. Each `storeId` is a separate file.
 * @property {(storeId: string, key: string) => string | undefined} getItem
 * @property {(storeId: string, key: string, value: string) => void} setItem Throws when the write fails.
 * @property {(storeId: string, key: string) => void} removeItem
 * @property {(storeId: string) => string[]} listKeys
 * @property {(storeId: string) => void | Promise<void>} compactStore Drops overwritten values from the file.
 * @property {(storeId: string) => void | Promise<void>} deleteStore
 *
 * @typedef {object} Files Paths are "directory/name", relative to the app's private data directory.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes Creates the directory and overwrites.
 * @property {(path: string, text: string) => Promise<void>} appendText Creates the directory and file. UTF-8.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} moveFile Rejects if targetPath exists.
 * @property {(path: string) => Promise<void>} deletePath Deletes a file or directory. A missing path is not an error.
 *
 * @typedef {object} Share
 * @property {(path: string) => Promise<void>} shareFile Also resolves when the user dismisses the share sheet.
 *
 * @typedef {object} Network
 * @property {() => boolean} isOnline
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *
 * @typedef {object} Sound
 * @property {(soundName: string) => () => void} playSound Returns a function that stops the sound.
 *
 * @typedef {object} Haptics
 * @property {() => void} triggerImpact
 *
 * @typedef {object} Pencil
 * @property {(listener: () => void) => () => void} subscribeToSqueeze Never fires on unsupported hardware.
 * @property {(pointerEvent: object) => number} getPressure From 0 to 1, with 0.5 for average force.
 *
 * @typedef {object} Clock
 * @property {() => Date} getNow
 *
 * @typedef {{tier: 'free' | 'pact' | 'deeper', expiresAt: string | null, trial: boolean}} Entitlement
 * @typedef {{id: string, tier: string, period: 'month' | 'year', price: string, trialDays: number}} Plan
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans `price` is formatted for the user's storefront.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(planId: string) => Promise<Entitlement | null>} purchase Resolves to null when the user cancels.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<void>} manage
 *
 * @typedef {object} Adapters
 * @property {Recogniser} recogniser
 * @property {ReturnType<import('./backendClient.js').createBackendClient>} backend
 * @property {KeyValueStorage} keyValueStorage
 * @property {Files} files
 * @property {Share} share
 * @property {Network} network
 * @property {Sound} sound
 * @property {Haptics} haptics
 * @property {Pencil} pencil
 * @property {Clock} clock
 * @property {Billing | null} billing Null when the build has no store adapter.
 * @property {import('react').ComponentType} LinearGradient Takes the props of react-native-linear-gradient.
 */

let currentAdapters;

/** @param {Adapters} adapters */
export const setAdapters = (adapters) => {
  currentAdapters = adapters;
};

/** @returns {Adapters} */
export const getAdapters = () => currentAdapters;

export const getNow = () => currentAdapters.clock.getNow();
