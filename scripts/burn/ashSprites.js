import alea from 'alea';
import { range } from 'es-toolkit';
import { ASH_HEAP } from '../../src/animation/burn/assetMetrics.js';
import { lerp } from '../../src/utils/math.js';
import { renderSvg } from '../sprites/svg.js';

const ASH_COLORS = ['#1b181c', '#4a474c', '#262327', '#353237', '#151216', '#2b282d', '#1f1c20', '#6b6666'];
const VERTEX_COUNT = 9;
const PIXEL_RATIO = 2;

const formatFlake = ({ x, y, radius, color, isGlowing }, random) => {
  const points = range(VERTEX_COUNT).map((index) => {
    const angle = ((index + random() * 0.7) / VERTEX_COUNT) * 2 * Math.PI;
    const distance = radius * lerp(0.55, 1, random());
    return `${distance * Math.cos(angle)},${distance * Math.sin(angle) * 0.72}`;
  });
  const formatRim = (stroke, width) => (
    `<polyline points="${points.slice(0, 4).join(' ')}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`
  );
  return `<g transform="translate(${x} ${y}) rotate(${random() * 360})">
    <polygon points="${points.join(' ')}" fill="${color}"/>
    ${isGlowing ? formatRim('#ff6a1444', 4) + formatRim('#ff9a3c', 1.3) : ''}
  </g>`;
};

/** Several flakes share a sprite, which keeps the number of animated views low. */
export const drawAshFlakes = (variant) => {
  const random = alea(`flakes ${variant}`);
  const flakes = [
    { x: 30, y: 32, radius: 14, color: ASH_COLORS[variant], isGlowing: variant === 0 },
    { x: 62, y: lerp(10, 62, random()), radius: 7, color: ASH_COLORS[variant + 1], isGlowing: variant === 1 },
    { x: lerp(6, 30, random()), y: 66, radius: 4, color: ASH_COLORS[1] },
  ];
  return renderSvg([0, 0, 72, 72], PIXEL_RATIO, flakes.map((flake) => formatFlake(flake, random)).join(''));
};

export const drawAshHeap = () => {
  const random = alea('heap');
  const flakes = range(1300).map((index) => {
    const offset = random() - random();
    const heapHeight = 8 + (ASH_HEAP.height - 38) * Math.exp(-((offset / 0.42) ** 2));
    return formatFlake({
      x: ASH_HEAP.width / 2 + offset * (ASH_HEAP.width / 2 - 14),
      y: ASH_HEAP.height - 14 - heapHeight * random(),
      radius: lerp(3, 14, random() ** 1.4),
      color: ASH_COLORS[index % ASH_COLORS.length],
      isGlowing: random() < 0.07,
    }, random);
  });
  return renderSvg([0, 0, ASH_HEAP.width, ASH_HEAP.height], PIXEL_RATIO, flakes.join(''));
};
