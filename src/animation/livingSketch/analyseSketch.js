import { difference, maxBy, minBy, sortBy, without } from 'es-toolkit';
import { getSegmentLength } from '../../ink/strokeGeometry.js';
import { buildJointedPart, CONTACT_TOLERANCE } from './jointedParts.js';
import { connectNodes, createNode, findConnectedGroups, getGroupBox, listContacts } from './strokeGraph.js';
import { findWings, getEndPoints, getLowestPoint, isHorizontalWave, isVerticalWave } from './strokeShapes.js';

const createLeafPart = (node, motion) => ({ nodes: [node], motion, children: [] });

const containsPoint = ({ minX, minY, maxX, maxY }, [x, y], margin = 0) =>
  x >= minX - margin && x <= maxX + margin && y >= minY - margin && y <= maxY + margin;

const containsBox = (outer, { minX, minY, maxX, maxY }) =>
  containsPoint(outer, [minX, minY]) && containsPoint(outer, [maxX, maxY]);

/** Water may cross a hull, but a wavy line that is fixed at an end is an outline. */
const isWater = (node, tolerance) => isHorizontalWave(node)
  && listContacts(node, (neighbour) => !isHorizontalWave(neighbour))
    .every((contact) => !getEndPoints(node).some((point) => containsPoint(contact, point, tolerance / 2)));

const isSmoke = (node, tolerance) => isVerticalWave(node)
  && listContacts(node, (neighbour) => !isVerticalWave(neighbour))
    .every(({ minY }) => minY > node.box.maxY - tolerance);

const createWaterPart = (node, sketch) => createLeafPart(node, {
  kind: 'roll',
  pivot: node.box.centre,
  reach: node.box.size,
  amplitude: Math.min(0.018 * sketch.size, 0.03 * node.box.size),
});

const createSmokePart = (node) =>
  createLeafPart(node, { kind: 'drift', pivot: getLowestPoint(node), reach: node.box.size, amplitude: 0.1 * node.box.size });

const createBirdPart = (group, { points, notchIndex }, sketch) => ({
  ...createLeafPart(
    createNode({ ...group[0].stroke, points }),
    { kind: 'flap', pivot: points[notchIndex], amplitude: 0.025 * sketch.size },
  ),
  notchIndex,
});

/** Returns the motion of a body that is attached to nothing. `container` is the box of the body around it, if any. */
const selectBodyMotion = ({ box, baseNode, container, waterNodes, sketch }) => {
  if (container) {
    const isEye = box.size < 0.2 * container.size && box.centre[1] < container.minY + 0.6 * container.height;
    return { kind: isEye ? 'blink' : 'pulse', pivot: box.centre, amplitude: Math.min(0.07, 0.02 * sketch.size / box.size) };
  }
  const base = [box.centre[0], box.maxY];
  if (waterNodes.some((node) => containsPoint(node.box, base, 0.12 * sketch.size))) {
    return { kind: 'bob', pivot: base, amplitude: 0.018 * sketch.size };
  }
  if (baseNode.box.height > 2.5 * baseNode.box.width) {
    return { kind: 'sway', pivot: getLowestPoint(baseNode), reach: box.size, amplitude: 0.05 };
  }
  if (baseNode.contacts.size === 0 && box.height > 0.5 * sketch.height) {
    return { kind: 'ripple', pivot: base, reach: box.size, amplitude: 0.018 * box.size };
  }
  if (box.maxY > sketch.maxY - 0.15 * sketch.height) {
    return { kind: 'breathe', pivot: base, amplitude: 0.02 };
  }
  return { kind: 'float', pivot: box.centre, amplitude: 0.015 * sketch.size };
};

const createBodyPart = (group, { box, container, waterNodes, sketch }) => {
  const wings = !container && box.minY < sketch.centre[1] && findWings(group);
  if (wings) {
    return createBirdPart(group, wings, sketch);
  }
  const lowestNodes = group.filter((node) => node.box.maxY >= box.maxY - 0.1 * box.height);
  const baseNode = maxBy(lowestNodes, (node) => node.box.size);
  return buildJointedPart({
    rootNodes: [baseNode],
    attachedNodes: without(group, baseNode),
    motion: selectBodyMotion({ box, baseNode, container, waterNodes, sketch }),
    sketchSize: sketch.size,
  });
};

const flattenParts = (parts) => parts.flatMap((part) => [part, ...flattenParts(part.children)]);

/**
 * Clusters stroke `nodes` into trees of parts, {nodes, motion, children}, by contact, shape and position.
 * A child follows its parent and adds its own motion.
 */
export const analyseSketch = (nodes) => {
  const sketch = getGroupBox(nodes);
  const tolerance = CONTACT_TOLERANCE * sketch.size;
  connectNodes(nodes, tolerance);
  const waterNodes = nodes.filter((node) => isWater(node, tolerance));
  const smokeNodes = nodes.filter((node) => isSmoke(node, tolerance));
  const groups = findConnectedGroups(difference(nodes, [...waterNodes, ...smokeNodes]))
    .map((group) => ({ group, box: getGroupBox(group) }));

  const rootParts = waterNodes.map((node) => createWaterPart(node, sketch));
  const containers = [];
  for (const { group, box } of sortBy(groups, [(entry) => -entry.box.size])) {
    const container = minBy(
      containers.filter((candidate) => containsBox(candidate.box, box)),
      (candidate) => getSegmentLength(candidate.box.centre, box.centre),
    );
    const bodyPart = createBodyPart(group, { box, container: container?.box, waterNodes, sketch });
    if (container) {
      container.part.children.push(bodyPart);
    } else {
      rootParts.push(bodyPart);
      containers.push(...flattenParts([bodyPart]).map((part) => ({ part, box: getGroupBox(part.nodes) })));
    }
  }
  for (const node of smokeNodes) {
    const source = containers.find(({ part }) => part.nodes.some((partNode) => node.contacts.has(partNode)));
    const siblingParts = source ? source.part.children : rootParts;
    siblingParts.push(createSmokePart(node));
  }
  return rootParts;
};
