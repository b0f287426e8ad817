import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getLettersPathData } from '../../copperplate/outlinePath.js';
import FallbackType from './FallbackType.js';
import OutlineSvg from './OutlineSvg.js';

/** Laid-out `letters` as true outlines and fallback type, positioned absolutely in the parent. */
const StaticLetters = ({ letters, color }) => (
  <>
    <OutlineSvg letters={letters}>
      <Path d={getLettersPathData(letters)} fill={color} />
    </OutlineSvg>
    {letters.map((letter, index) => !letter.glyph && <FallbackType key={index} letter={letter} color={color} />)}
  </>
);

const areLettersEqual = (first, second) => (
  first.text === second.text && first.x === second.x && first.y === second.y && first.fontSize === second.fontSize
);

// Each streamed chunk lays the sheet out again, so letters are compared by value.
const arePropsEqual = (previous, next) => (
  previous.color === next.color
  && previous.letters.length === next.letters.length
  && previous.letters.every((letter, index) => areLettersEqual(letter, next.letters[index]))
);

export default memo(StaticLetters, arePropsEqual);
