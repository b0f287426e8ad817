import { useId } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

const DIAGONAL = { x1: '0', y1: '0', x2: '1', y2: '1' };
const HORIZONTAL = { ...DIAGONAL, y2: '0' };
const VERTICAL = { ...DIAGONAL, x2: '0' };

// A stop is [offset, colour, opacity].
const GRADIENTS = {
  amber: {
    geometry: DIAGONAL,
    stops: [
      [0, '#ffddb8'],
      [1, '#ffb95f'],
    ],
  },
  brass: {
    geometry: DIAGONAL,
    stops: [
      [0, '#fbeab0'],
      [0.25, '#d9b05a'],
      [0.5, '#9a6c26'],
      [0.68, '#dcb663'],
      [1, '#6b4514'],
    ],
  },
  brassPlate: {
    geometry: VERTICAL,
    stops: [
      [0, '#fbeab0'],
      [0.18, '#dcb663'],
      [0.55, '#b3843a'],
      [0.8, '#c99e4b'],
      [1, '#6b4514'],
    ],
  },
  brassRecess: {
    geometry: DIAGONAL,
    stops: [
      [0, '#6b4514'],
      [0.5, '#b98c3c'],
      [1, '#fbeab0'],
    ],
  },
  stud: {
    geometry: { cx: '35%', cy: '30%', r: '75%' },
    stops: [
      [0, '#fff6d0'],
      [0.4, '#d9b05a'],
      [1, '#5e3b10'],
    ],
  },
  silk: {
    geometry: HORIZONTAL,
    stops: [
      [0, '#6e0d18'],
      [0.14, '#a3182a'],
      [0.42, '#c93040'],
      [0.7, '#a3182a'],
      [1, '#700e1a'],
    ],
  },
  sheen: {
    geometry: { ...VERTICAL, x2: '0.12' },
    stops: [
      [0, '#200005', 0.6],
      [0.12, '#200005', 0],
      [0.2, '#ffb0a8', 0],
      [0.3, '#ffb0a8', 0.28],
      [0.42, '#ffb0a8', 0],
      [0.44, '#300008', 0],
      [0.58, '#300008', 0.26],
      [0.74, '#300008', 0],
      [0.9, '#ffb0a8', 0.18],
      [1, '#ffb0a8', 0],
    ],
  },
  wax: {
    geometry: { cx: '36%', cy: '30%', r: '80%' },
    stops: [
      [0, '#cf3f3a'],
      [0.55, '#9c1c22'],
      [1, '#5c0b12'],
    ],
  },
  waxRecess: {
    geometry: DIAGONAL,
    stops: [
      [0, '#4d070d'],
      [0.5, '#8f181e'],
      [1, '#e2665a'],
    ],
  },
  glass: {
    geometry: HORIZONTAL,
    stops: [
      [0, '#6d7f7c', 0.42],
      [0.2, '#ffffff', 0.55],
      [0.7, '#c9d2c8', 0.25],
      [1, '#54625f', 0.45],
    ],
  },
  ink: {
    geometry: HORIZONTAL,
    stops: [
      [0, '#0b1326'],
      [0.3, '#2d3a68'],
      [1, '#060d20'],
    ],
  },
};

/** Returns `defs` to put in an Svg, and `fills`, the paint for each of `names`. Ids are unique to the caller. */
const useArtGradients = (names) => {
  const idPrefix = useId();
  const defs = (
    <Defs>
      {names.map((name) => {
        const { geometry, stops } = GRADIENTS[name];
        const GradientElement = geometry.r ? RadialGradient : LinearGradient;
        return (
          <GradientElement key={name} id={idPrefix + name} {...geometry}>
            {stops.map(([offset, color, opacity = 1]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </GradientElement>
        );
      })}
    </Defs>
  );
  return { defs, fills: Object.fromEntries(names.map((name) => [name, `url(#${idPrefix}${name})`])) };
};

export default useArtGradients;
