/**
 * Returns a function that encodes a page as {strokeIds, addedStrokes}. Only strokes absent from the previous page are
 * included, so every message must reach the decoder, in order.
 */
export const createStrokeEncoder = () => {
  let previousIds = new Map();
  let nextId = 0;
  return (strokes) => {
    const currentIds = new Map();
    const addedStrokes = [];
    for (const points of new Set(strokes)) {
      if (previousIds.has(points)) {
        currentIds.set(points, previousIds.get(points));
      } else {
        nextId += 1;
        currentIds.set(points, nextId);
        addedStrokes.push([nextId, points]);
      }
    }
    previousIds = currentIds;
    return { strokeIds: strokes.map((points) => currentIds.get(points)), addedStrokes };
  };
};

/** Returns the inverse of the encoder. Unchanged strokes keep their identity, which the engine's cache relies on. */
export const createStrokeDecoder = () => {
  let previousStrokes = new Map();
  return ({ strokeIds, addedStrokes }) => {
    const strokesById = new Map([...previousStrokes, ...addedStrokes]);
    previousStrokes = new Map(strokeIds.map((id) => [id, strokesById.get(id)]));
    return strokeIds.map((id) => strokesById.get(id));
  };
};
