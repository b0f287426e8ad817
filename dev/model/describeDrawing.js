import { toByteArray } from 'base64-js';
import { decode } from 'fast-png';

// The scripted model cannot recognise a subject, so it describes what it can measure: proportions and density.

const ELONGATED_RATIO = 1.4;
const DENSE_INK_RATIO = 0.15;
const QUESTIONS = ['What did you mean it to be?', 'Was it drawn from life?', 'How near have I come?'];

/** Returns the bounding box size and the count of the dark pixels, judged by the first channel. */
const measureInk = ({ width, height, channels, depth, data }) => {
  const darkThreshold = 2 ** (depth - 1);
  const bounds = { left: width, right: 0, top: height, bottom: 0 };
  let pixelCount = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * channels] < darkThreshold) {
        pixelCount += 1;
        bounds.left = Math.min(bounds.left, x);
        bounds.right = Math.max(bounds.right, x);
        bounds.top = Math.min(bounds.top, y);
        bounds.bottom = Math.max(bounds.bottom, y);
      }
    }
  }
  return { pixelCount, width: bounds.right - bounds.left + 1, height: bounds.bottom - bounds.top + 1 };
};

const describeProportions = ({ width, height }) => {
  if (width > height * ELONGATED_RATIO) {
    return 'I see something long and low, like a coast seen from a boat, or a creature stretched before a fire.';
  }
  if (height > width * ELONGATED_RATIO) {
    return 'I see something tall and upright, with the bearing of a lighthouse or a good tree.';
  }
  return 'I see a compact, well-gathered figure, which puts me in mind of a face, a flower or a small house.';
};

const describeDensity = ({ pixelCount, width, height }) =>
  (pixelCount / (width * height) > DENSE_INK_RATIO
    ? 'You have been generous with the ink, as our engravers were.'
    : 'You have done it in few lines, and let the paper do the rest.');

export const describeDrawing = (base64Png) => {
  const ink = measureInk(decode(toByteArray(base64Png)));
  if (ink.pixelCount === 0) {
    return 'I see a fine expanse of paper, and perhaps a fog at sea. Will you add a line or two?';
  }
  return `${describeProportions(ink)} ${describeDensity(ink)} ${QUESTIONS[ink.pixelCount % QUESTIONS.length]}`;
};
