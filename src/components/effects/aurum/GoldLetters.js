import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { getGleamPose, getLetterPose } from '../../../animation/aurum/aurumPoses.js';
import { getLettersPathData } from '../../../copperplate/outlinePath.js';
import theme from '../../../styles/theme.js';
import FallbackType from '../../copperplate/FallbackType.js';
import BlurredPath from '../shared/BlurredPath.js';
import CroppedSvg from '../../ink/CroppedSvg.js';
import PosedView from '../shared/PosedView.js';

const GOLD_STOPS = [
  [0, '#fff0b8'],
  [0.25, '#dba63c'],
  [0.45, '#ffeaa0'],
  [0.6, '#e8b548'],
  [0.72, '#c48a28'],
  [1, '#f7d774'],
];
const SHADOW_COLOR = '#16030f';
const GLEAM_COLOR = '#fffbe6';
const GLEAM_HALO_LAYERS = [
  [7, 0.08],
  [4, 0.16],
  [1.6, 0.6],
];

/** A run of `letters` on one line in raised gold, and a brighter copy that shows while the gleam passes. */
const GoldLetters = ({ letters, motion, clock }) => {
  const gradientId = useId();
  const [{ y, fontSize }] = letters;
  const path = getLettersPathData(letters);
  const gold = `url(#${gradientId})`;
  const gradientLine = { x1: 0, x2: 0, y1: y - 0.75 * fontSize, y2: y + 0.3 * fontSize };
  const relief = fontSize / 80;
  return (
    <>
      <PosedView clock={clock} motion={motion} getPose={getLetterPose}>
        <CroppedSvg rect={motion.rect}>
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" {...gradientLine}>
              {GOLD_STOPS.map(([offset, color]) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Path d={path} transform={`translate(${relief} ${2 * relief})`} fill={SHADOW_COLOR} stroke={SHADOW_COLOR} />
          <Path d={path} fill={gold} stroke={gold} strokeWidth={relief} strokeLinejoin="round" />
        </CroppedSvg>
        {letters
          .filter(({ glyph }) => !glyph)
          .map((letter) => (
            <FallbackType
              key={letter.x}
              letter={{ ...letter, x: letter.x - motion.rect.left, y: letter.y - motion.rect.top }}
              color={theme.colors.brass}
            />
          ))}
      </PosedView>
      <PosedView clock={clock} motion={motion} getPose={getGleamPose}>
        <CroppedSvg rect={motion.rect}>
          <BlurredPath path={path} paint={theme.colors.amber} layers={GLEAM_HALO_LAYERS} />
          <Path d={path} fill={GLEAM_COLOR} />
        </CroppedSvg>
      </PosedView>
    </>
  );
};

export default memo(GoldLetters);
