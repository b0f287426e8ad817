import { maxBy, partition } from 'es-toolkit';
import { mergeBounds } from '../../ink/bounds.js';
import { createBox, findConnectedGroups, getGroupBox, listContacts } from './strokeGraph.js';
import { isOpenLine } from './strokeShapes.js';

// Lengths are fractions of the sketch's size. Slip is how far two touching lines may move apart.
export const CONTACT_TOLERANCE = 0.038;
const MAX_SLIP = 0.005;
const MIN_TRAVEL = 0.008;
const MAX_TRAVEL = 0.035;

const MAX_SWAY_RADIANS = 0.22;
const MAX_STRETCH_X = 0.15;
const MAX_STRETCH_Y = 0.07;
const MAX_DEPTH = 4;
const MAX_CHILD_SIZE_RATIO = 3;

/** Returns the motion that moves `group` furthest without opening `joint`, or null if the joint is rigid. */
const selectJointMotion = (group, joint, sketchSize) => {
  const box = getGroupBox(group);
  const [pivotX, pivotY] = joint.centre;
  const reachX = Math.max(pivotX - box.minX, box.maxX - pivotX, 1);
  const reachY = Math.max(pivotY - box.minY, box.maxY - pivotY, 1);
  // Contact bounds overstate a joint by up to the tolerance. Small parts of a large scene get tighter limits.
  const jointSlack = Math.min(CONTACT_TOLERANCE * sketchSize, 0.2 * box.size);
  const maxSlip = Math.min(MAX_SLIP * sketchSize, 0.015 * box.size);
  const createMotion = (kind, maxAmplitude, reach, jointExtent) => {
    const jointRadius = Math.max(0, jointExtent - jointSlack) / 2;
    const amplitude = Math.min(maxAmplitude, MAX_TRAVEL * sketchSize / reach, maxSlip / jointRadius);
    return { kind, pivot: joint.centre, reach, amplitude };
  };
  const motion = maxBy([
    createMotion('sway', MAX_SWAY_RADIANS, Math.hypot(reachX, reachY), joint.size),
    createMotion('stretchX', MAX_STRETCH_X, reachX, joint.width),
    createMotion('stretchY', MAX_STRETCH_Y, reachY, joint.height),
  ], ({ kind, reach, amplitude }) => reach * amplitude * (kind === 'sway' ? 1.5 : 1));
  return motion.reach * motion.amplitude >= MIN_TRAVEL * sketchSize ? motion : null;
};

const canBend = ({ nodes, motion, children }) => motion.kind === 'sway'
  && nodes.length === 1
  && isOpenLine(nodes[0])
  && children.every((child) => ['sway', 'bend'].includes(child.motion.kind));

/**
 * Grows a part, {nodes, motion, children}, outward from `rootNodes`. Each connected group of `attachedNodes` becomes
 * a child if its joint allows a motion, and otherwise joins the part.
 */
export const buildJointedPart = ({ rootNodes, attachedNodes, motion, sketchSize, depth = 0 }) => {
  const partNodes = new Set(rootNodes);
  const listPartContacts = (node) => listContacts(node, (neighbour) => partNodes.has(neighbour));
  const children = [];
  const pendingGroups = findConnectedGroups(attachedNodes);
  while (pendingGroups.length > 0) {
    const group = pendingGroups.pop();
    const [touchingNodes, otherNodes] = partition(group, (node) => listPartContacts(node).length > 0);
    const joint = createBox(mergeBounds(touchingNodes.flatMap(listPartContacts)));
    const canMove = depth < MAX_DEPTH
      && getGroupBox(group).size < MAX_CHILD_SIZE_RATIO * getGroupBox([...partNodes]).size;
    const childMotion = canMove ? selectJointMotion(group, joint, sketchSize) : null;
    if (childMotion) {
      children.push(buildJointedPart({
        rootNodes: touchingNodes,
        attachedNodes: otherNodes,
        motion: childMotion,
        sketchSize,
        depth: depth + 1,
      }));
    } else {
      touchingNodes.forEach((node) => partNodes.add(node));
      pendingGroups.push(...findConnectedGroups(otherNodes));
    }
  }
  const part = { nodes: [...partNodes], motion, children };
  return canBend(part) ? { ...part, motion: { ...motion, kind: 'bend' } } : part;
};
