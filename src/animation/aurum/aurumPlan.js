import { getOutlineFrame } from '../../copperplate/outlinePath.js';
import { lerp } from '../../utils/math.js';
import { getCentredRect, getRectCentre, sampleInkPoints, scatterPoints } from '../effects/placement.js';
import { createRandom } from '../effects/random.js';
import { GILDING_END_MS, GILDING_START_MS } from './aurumPoses.js';
import { layoutInscription } from './inscription.js';

const DRIFTING_FLAKE_COUNT = 26;
const GROUPS_PER_GLINT = 4;

const insetRect = ({ left, top, width, height }, insetX, insetY = insetX) =>
  ({ left: left + insetX, top: top + insetY, width: width - 2 * insetX, height: height - 2 * insetY });

/** Fallback type has no outline, so a run that contains any is measured from its advances, with room for swashes. */
const getLettersRect = (letters) => {
  if (letters.every(({ glyph }) => glyph)) {
    return getOutlineFrame(letters);
  }
  const [{ x, y, fontSize }] = letters;
  const width = letters.at(-1).x + letters.at(-1).width - x;
  return insetRect({ left: x, top: y - fontSize / 2, width, height: fontSize / 2 }, -fontSize / 2);
};

const createLetterGroup = (letters, fraction, textRect) => {
  const [{ x, y }] = letters;
  const gleamPosition = (x - textRect.left + 0.4 * (y - textRect.top)) / (textRect.width + 0.4 * textRect.height);
  const landingMs = lerp(GILDING_START_MS, GILDING_END_MS, fraction);
  return { letters, motion: { rect: insetRect(getLettersRect(letters), -4), landingMs, gleamPosition } };
};

export const createAurumPlan = (text, strokes, layout) => {
  const random = createRandom(text);
  const { contentRect, isCompact } = layout;
  const frameRect = insetRect(contentRect, isCompact ? 4 : 16);
  const textRect = insetRect(frameRect, isCompact ? 24 : 62, isCompact ? 36 : 48);
  const { visibleText, letterGroups } = layoutInscription(text, textRect);
  const groups = letterGroups.map((letters, index) =>
    createLetterGroup(letters, index / letterGroups.length, textRect));
  const inkPoints = sampleInkPoints({ strokes, layout, count: groups.length, random });
  return {
    visibleText,
    plainText: { rect: textRect, landingMs: GILDING_START_MS },
    groups,
    frame: { rect: frameRect },
    vellum: { rect: insetRect(contentRect, -Math.round(0.025 * contentRect.width) - 8, -24) },
    landingFlakes: groups.map(({ motion }, index) => {
      const centre = getRectCentre(motion.rect);
      return {
        rect: getCentredRect(centre, Math.round(random(20, 38))),
        landingMs: motion.landingMs,
        offsetX: inkPoints[index].x - centre.x,
        offsetY: inkPoints[index].y - centre.y,
        phase: random(0, 2 * Math.PI),
      };
    }),
    driftingFlakes: scatterPoints(frameRect, DRIFTING_FLAKE_COUNT, random).map((point) => ({
      rect: getCentredRect(point, Math.round(random(7, 19))),
      lifetimeMs: random(4200, 7000),
      phase: random(0, 2 * Math.PI),
    })),
    glints: groups.filter((_group, index) => index % GROUPS_PER_GLINT === 0).map(({ letters: [letter], motion }) => ({
      rect: getCentredRect({ x: letter.x + 0.7 * letter.width, y: letter.y - 0.28 * letter.fontSize }, letter.fontSize),
      gleamPosition: motion.gleamPosition,
    })),
  };
};
