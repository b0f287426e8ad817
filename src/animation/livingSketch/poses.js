import { displacePoint, getOscillation, getStretch } from './motions.js';

const MIN_ANCHOR_DISTANCE = 0.01;

/** A pose scales about the origin, then rotates by `angle`, then translates by `x` and `y`. */
export const applyPose = ({ x, y, angle, scaleX, scaleY }, point) => {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [
    x + point[0] * scaleX * cosine - point[1] * scaleY * sine,
    y + point[0] * scaleX * sine + point[1] * scaleY * cosine,
  ];
};

const measureSegment = ([start, end]) => {
  'worklet';
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return { length: Math.hypot(deltaX, deltaY), angle: Math.atan2(deltaY, deltaX) };
};

const alignPose = ({ angle, scaleX, scaleY }, source, target) => {
  'worklet';
  const [x, y] = applyPose({ x: 0, y: 0, angle, scaleX, scaleY }, source);
  return { x: target[0] - x, y: target[1] - y, angle, scaleX, scaleY };
};

/** Returns the similarity transform that maps two `anchors` to two `targets`. */
const fitPose = (anchors, targets) => {
  'worklet';
  const source = measureSegment(anchors);
  const target = measureSegment(targets);
  const isDegenerate = source.length < MIN_ANCHOR_DISTANCE;
  const scale = isDegenerate ? 1 : target.length / source.length;
  const angle = isDegenerate ? 0 : target.angle - source.angle;
  return alignPose({ angle, scaleX: scale, scaleY: scale }, anchors[0], targets[0]);
};

/** Returns the pose of each sprite at `time`. Poses have no skew, which Android views cannot display. */
export const getPoses = (sprites, time) => {
  'worklet';
  const poses = [];
  for (const { anchors, motion, parentIndex } of sprites) {
    const targets = [displacePoint(anchors[0], motion, time), displacePoint(anchors[1], motion, time)];
    const pose = fitPose(
      anchors,
      parentIndex === null ? targets : targets.map((target) => applyPose(poses[parentIndex], target)),
    );
    const [stretchX, stretchY] = getStretch(motion, time);
    const stretchedPose = { angle: pose.angle, scaleX: pose.scaleX * stretchX, scaleY: pose.scaleY * stretchY };
    poses.push(alignPose(stretchedPose, motion.pivot, applyPose(pose, motion.pivot)));
  }
  return poses;
};

/** Returns a quick [x, y] jitter between -1 and 1 that differs for each sprite. */
export const getTremble = (spriteIndex, time) => {
  'worklet';
  return [getOscillation(time, 31, 2.1 * spriteIndex), getOscillation(time, 43, 3.7 * spriteIndex)];
};
