import { chunk, memoize, minBy, partition, range, sortBy, sumBy, uniq } from 'es-toolkit';
import { getSegmentLength } from '../../ink/strokeGeometry.js';
import { clamp } from '../../utils/math.js';
import { getInkRect } from '../effects/inkGroups.js';
import { analyseSketch } from './analyseSketch.js';
import { createNode, getGroupBox } from './strokeGraph.js';

const FLEXIBLE_KINDS = ['roll', 'drift', 'bend', 'ripple'];
const MAX_SPRITES_PER_PART = 8;
const MIN_SPRITES_PER_PART = 2;
const MAX_SPRITES_PER_RIGID_PART = 4;
const ANALYSED_STROKES_PER_SPRITE = 6;
const GRID_COLUMN_COUNT = 24;
// In square points. Overlapping sprites each cost a bitmap and a blend of their whole area.
const MAX_PART_AREA = 350_000;
const MIN_SPRITE_LIMIT = 24;
// Radians between the phases of successive parts. The golden angle keeps any two of them out of step.
const PHASE_STEP = 2.4;

const listTreeNodes = (part) => [...part.nodes, ...part.children.flatMap(listTreeNodes)];

/** Returns the `maxCount` largest parts. A parent is at least as large as its children, so it is selected first. */
const selectLargestParts = (rootParts, maxCount) => {
  const measureTree = (part) =>
    [{ part, size: getGroupBox(listTreeNodes(part)).size }, ...part.children.flatMap(measureTree)];
  const measuredParts = sortBy(rootParts.flatMap(measureTree), [({ size }) => -size]);
  return new Set(measuredParts.slice(0, maxCount).map(({ part }) => part));
};

const getTotalArea = (sprites) => sumBy(sprites, ({ strokes }) => {
  const { width, height } = getInkRect(strokes);
  return width * height;
});

const cutStroke = (stroke, cutIndexes) => cutIndexes.slice(1).map((endIndex, index) => {
  const points = stroke.points.slice(cutIndexes[index], endIndex + 1);
  return { strokes: [{ ...stroke, points }], anchors: [points[0], points.at(-1)] };
});

/** Splits a part into at most `spriteCount` of {strokes, anchors}. A flexible line is cut into a chain of segments. */
const splitPart = ({ nodes, motion, notchIndex }, spriteCount) => {
  const { stroke } = nodes[0];
  const lastIndex = stroke.points.length - 1;
  if (motion.kind === 'flap') {
    return cutStroke(stroke, [0, notchIndex, lastIndex]);
  }
  if (FLEXIBLE_KINDS.includes(motion.kind)) {
    return cutStroke(stroke, uniq(range(spriteCount + 1).map((index) => Math.round(lastIndex * index / spriteCount))));
  }
  const [pivotX, pivotY] = motion.pivot;
  const splitIntoColumns = (columnCount) =>
    chunk(sortBy(nodes, [({ box }) => box.centre[0]]), Math.ceil(nodes.length / columnCount)).map((columnNodes) => ({
      strokes: columnNodes.map((node) => node.stroke),
      anchors: [motion.pivot, [pivotX, pivotY - 1]],
    }));
  // Columns of wide strokes overlap, and then one sprite is smaller.
  return minBy([Math.min(spriteCount, MAX_SPRITES_PER_RIGID_PART), 1].map(splitIntoColumns), getTotalArea);
};

const findNearestSprite = (sprites, target) =>
  minBy(sprites, ({ anchors }) => getSegmentLength(anchors[0], target) + getSegmentLength(anchors[1], target));

/** Small parts past `maxSpriteCount` move with their parents, or orbit together if they have none. */
const createSprites = (rootParts, maxSpriteCount) => {
  const selectedParts = selectLargestParts(rootParts, Math.floor(maxSpriteCount / MIN_SPRITES_PER_PART) - 1);
  const spritesPerPart
    = clamp(Math.floor(maxSpriteCount / (selectedParts.size + 1)), MIN_SPRITES_PER_PART, MAX_SPRITES_PER_PART);
  const sprites = [];

  const addPart = (part, parentIndex) => {
    const motion = { ...part.motion, phase: sprites.length * PHASE_STEP };
    const partSprites = splitPart(part, spritesPerPart)
      .map((sprite, offset) => ({ ...sprite, index: sprites.length + offset, parentIndex, motion }));
    sprites.push(...partSprites);
    for (const child of part.children) {
      const parentSprite = findNearestSprite(partSprites, child.motion.pivot);
      if (selectedParts.has(child)) {
        addPart(child, parentSprite.index);
      } else {
        parentSprite.strokes.push(...listTreeNodes(child).map((node) => node.stroke));
      }
    }
  };

  const [selectedRoots, surplusRoots] = partition(rootParts, (part) => selectedParts.has(part));
  selectedRoots.forEach((part) => addPart(part, null));
  if (surplusRoots.length > 0) {
    const nodes = surplusRoots.flatMap(listTreeNodes);
    const { centre, size } = getGroupBox(nodes);
    addPart({ nodes, motion: { kind: 'orbit', pivot: centre, amplitude: 0.006 * size }, children: [] }, null);
  }
  return sprites;
};

/** Lowers `maxSpriteCount`, but not below MIN_SPRITE_LIMIT, until the parts with their own motion fit MAX_PART_AREA. */
const createSpritesWithinArea = (rootParts, maxSpriteCount) => {
  const sprites = createSprites(rootParts, maxSpriteCount);
  const partArea = getTotalArea(sprites.filter(({ motion }) => motion.kind !== 'orbit'));
  if (maxSpriteCount <= MIN_SPRITE_LIMIT || partArea <= MAX_PART_AREA) {
    return sprites;
  }
  return createSpritesWithinArea(rootParts, Math.max(MIN_SPRITE_LIMIT, maxSpriteCount - MAX_SPRITES_PER_PART));
};

/** Adds each of `nodes` to the sprite that has the nearest stroke. The search runs once for each grid cell. */
const addToNearestSprites = (sprites, nodes, cellSize) => {
  const midpoints = sprites.flatMap((sprite) =>
    sprite.strokes.map(({ points }) => ({ sprite, point: points[Math.floor(points.length / 2)] })));
  const findSprite = memoize(
    (target) => minBy(midpoints, ({ point }) => getSegmentLength(point, target)).sprite,
    { getCacheKey: (target) => target.map((coordinate) => Math.floor(coordinate / cellSize)).join() },
  );
  nodes.forEach(({ stroke, box }) => findSprite(box.centre).strokes.push(stroke));
};

/**
 * Returns at most `maxSpriteCount` sprites, {index, parentIndex, strokes, anchors, motion}, parents first.
 * A sprite is drawn once, and each frame positions it by its two `anchors`. Only the largest strokes are analysed,
 * which bounds the cost of a dense sketch.
 */
export const buildRig = (strokes, maxSpriteCount) => {
  const nodes = sortBy(strokes.map(createNode), [({ box }) => -box.size]);
  const analysedCount = ANALYSED_STROKES_PER_SPRITE * maxSpriteCount;
  const sprites = createSpritesWithinArea(analyseSketch(nodes.slice(0, analysedCount)), maxSpriteCount);
  addToNearestSprites(sprites, nodes.slice(analysedCount), getGroupBox(nodes).size / GRID_COLUMN_COUNT);
  return sprites;
};
