import { LIGHT_PAINT } from './canvas.js';
import { PALETTE } from './palette.js';
import { transformPath } from './paths.js';

// The origin is on the ground and profiles face right. An adult is about 400 units tall.
export const FIGURES = {
  librarian: {
    outline:
      'M-34 0L-26 -120L-52 -112C-44 -170 -34 -210 -38 -260C-42 -300 -28 -318 -12 -328L-14 -340Q-24 -352 -20 -370L-34 -370L-21 -378L-25 -422L21 -424L20 -380L35 -376L21 -371L23 -361L30 -351L23 -348L21 -335L11 -331L14 -320C36 -300 38 -270 34 -240L42 -124L22 -120L20 -14L46 -4L46 0L0 0L-2 -100L-10 -12L-4 0Z',
    folds: 'M-8 -300Q-16 -240 8 -196M12 -316L22 -262L20 -130M-20 -200L-30 -126M-20 -386L20 -388',
  },
  pilot: {
    outline:
      'M-40 0L-38 -130L-54 -134C-60 -200 -66 -270 -22 -304Q-30 -324 -24 -342Q-34 -362 -4 -366L26 -362L24 -348L42 -341L24 -338L32 -326L26 -321L48 -316L48 -326L58 -326L57 -309L27 -315Q34 -296 24 -286C60 -250 64 -190 52 -134L36 -130L32 -16L54 -6L54 0L6 0L0 -100L-10 -12L-2 0Z',
    folds: 'M-14 -276Q-34 -220 4 -180M24 -280Q38 -210 30 -140M-22 -346L22 -348',
  },
  woman: {
    outline:
      'M-84 0C-76 -80 -60 -150 -44 -196L-62 -186C-58 -240 -52 -290 -26 -314C-40 -350 -24 -384 4 -384Q28 -384 34 -362L27 -358L29 -349L36 -339L29 -336L30 -330L26 -320L16 -316C44 -296 54 -260 52 -232L34 -206C52 -140 66 -70 68 0Z',
    folds:
      'M26 -362Q2 -350 14 -316M14 -314Q-10 -250 -56 -196M4 -316Q-18 -280 -50 -240M22 -300Q26 -250 -4 -226L44 -232M-20 -190Q-42 -100 -50 -6M2 -196L-8 -6M22 -190Q36 -100 36 -6',
  },
  child: {
    outline:
      'M-20 0L-18 -60L-46 -62Q-34 -130 -22 -168L-10 -182L-30 -176L-27 -190L-38 -188Q-28 -204 -30 -220C-26 -254 22 -256 26 -224L27 -216L34 -209L28 -205L28 -198Q24 -188 12 -186L12 -176L30 -142L28 -178Q18 -186 28 -194Q42 -194 40 -178L46 -126Q42 -114 32 -120Q38 -100 42 -62L18 -60L17 -10L32 -4L32 0L4 0L2 -60L-5 -60L-6 -8L0 0Z',
    folds: 'M20 -232Q-4 -226 -12 -194M8 -240Q-16 -230 -22 -200M-20 -140L22 -138M-10 -132L-22 -70M10 -132L16 -70',
  },
  childWithRaisedArms: {
    outline:
      'M-26 0L-18 -10L-19 -58L-50 -60Q-36 -120 -22 -140L-26 -164L-60 -196L-58 -256L-64 -268L-46 -272L-47 -256L-46 -202L-20 -182L-8 -184L-24 -190Q-32 -206 -26 -224C-20 -252 20 -252 26 -224Q32 -206 24 -190L8 -184L20 -182L46 -202L47 -256L46 -272L64 -268L58 -256L60 -196L26 -164L22 -140Q36 -120 50 -60L19 -58L18 -26L21 -26L21 -12L32 -6L32 0L4 0L5 -58L-6 -58L-8 0Z',
    folds:
      'M0 -238Q-8 -220 -19 -214Q-16 -190 0 -188Q16 -190 19 -214Q8 -220 0 -238M-22 -140L22 -140M-14 -176L-12 -140L-26 -70L26 -70L12 -140L14 -176',
  },
  binder: {
    outline:
      'M-96 0C-90 -90 -74 -170 -40 -218C-44 -262 -26 -306 12 -324L20 -336Q10 -346 11 -358C-12 -356 -12 -390 10 -388Q18 -387 22 -380C40 -398 72 -384 72 -360L69 -348L72 -335L65 -334L63 -328L60 -327L57 -319Q48 -317 41 -322L36 -310Q46 -292 44 -274L56 -254L104 -268L120 -276L130 -272L126 -262L108 -256L54 -230Q40 -232 26 -252L14 -216C36 -150 46 -70 46 0Z',
    folds:
      'M68 -368Q44 -366 34 -346L20 -342M58 -380Q34 -374 22 -354M22 -378Q14 -370 13 -358M16 -326L34 -312M8 -304Q2 -280 26 -252M-38 -218L14 -214M-36 -210L14 -207M-40 -200Q-66 -110 -70 -6M-22 -200L-36 -6M-4 -200Q6 -100 2 -6M98 -266L102 -254M-14 -296Q-28 -260 -24 -224',
  },
};

export const drawFigure = (canvas, figure, transform) => {
  const outline = transformPath(figure.outline, transform);
  canvas.strokePath(outline, 3, PALETTE.black);
  canvas.drawSilhouette(outline, 1 + 2.2 * transform.scale);
  canvas.hatchPath(outline, { tone: 0.13, angle: 70, spacing: 4, isRounded: true, grain: 0.9 });
  canvas.strokePath(transformPath(figure.folds, transform), 1.3 * transform.scale, LIGHT_PAINT, 0.7);
};

/** The origin is the waterline amidships. */
export const drawFerry = (canvas, transform) => {
  const { x, y, scale } = transform;
  const toCanvas = (path) => transformPath(path, transform);
  const shadow = 'M-170 0L170 0Q120 44 0 40Q-120 44 -170 0Z';
  canvas.fillPath(toCanvas(shadow), PALETTE.black, 0.7);
  drawFigure(canvas, FIGURES.woman, { x: x - 60 * scale, y: y - 10 * scale, scale: scale * 0.58 });
  const hullOptions = { color: PALETTE.green, tone: 0.4, spacing: 4, getShade: () => 1 };
  const hull = 'M-186 -58Q0 -22 200 -76Q186 -20 150 4L-160 4Z';
  canvas.drawSurface(toCanvas(hull), hullOptions);
  const planks = 'M-178 -38Q0 -6 192 -52M-170 -18Q0 6 178 -28';
  canvas.strokePath(toCanvas(planks), 3 * scale, PALETTE.black);
  const oar = 'M-24 -160L-19 -155L-196 6L-232 46L-246 34L-202 0Z';
  canvas.drawSilhouette(toCanvas(oar), 2);
};
