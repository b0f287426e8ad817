import { range } from 'es-toolkit';
import { drawFerry } from '../figures.js';
import { drawMoon, drawSky, drawStars, drawWater } from '../landscape.js';
import { drawLettering } from '../lettering.js';
import { drawLantern, drawRays } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createLine, transformPath } from '../paths.js';

export const light = { x: 560, y: 290, radius: 640 };

const drawBarnacle = (canvas, x, y) => {
  const radius = canvas.getRandom(6, 14);
  const ridges = range(0, 360, 40).map((rotation) =>
    transformPath(createLine(radius * 0.4, 0, radius, 0), { x, y, rotation }));
  canvas.fillPath(createEllipse(x, y, radius + 1.5));
  canvas.strokePath(ridges.join(''), radius / 6);
};

const drawPost = (canvas) => {
  const post = 'M170 790L196 250Q204 190 320 182Q432 190 442 250L470 790Z';
  canvas.drawSurface(post, { tone: 0.62, angle: 84, grain: 0.9, spacing: 4.4, isRounded: true });
  canvas.hatchPath(post, { tone: 0.2, angle: -30, color: PALETTE.black, grain: 1.5 });
  canvas.drawSurface('M212 266L426 266L438 548L200 548Z', { tone: 0.08, angle: -30 });
  drawLettering(canvas, 'K', { x: 248, y: 334, fontSize: 66, color: PALETTE.cream });
  drawLettering(canvas, 'GONE OVER', { x: 319, y: 450, fontSize: 39, color: PALETTE.cream });
  range(70).forEach(() => drawBarnacle(canvas, canvas.getRandom(278, 436), canvas.getRandom(266, 392)));
  range(230).forEach((index) => drawBarnacle(canvas, canvas.getRandom(184, 458), 484 + index * 1.4));
  const bracket = 'M320 184L320 130C320 70 420 70 470 110Q520 150 574 128';
  canvas.strokePath(bracket, 15, PALETTE.black);
  canvas.strokePath(bracket, 7);
};

export const drawScene = (canvas) => {
  drawSky(canvas, { horizonY: 470, tone: 0.6 });
  drawStars(canvas, { bottom: 320, count: 110 });
  drawMoon(canvas, 930, 190, 66);
  const farShore = 'M480 472Q640 420 780 448Q980 400 1220 430L1220 472Z';
  canvas.drawSurface(farShore, { tone: 0.25, angle: -14 });
  const reflections = [
    { x: 930, width: 80, color: PALETTE.moon },
    { x: 560, width: 36, color: PALETTE.amber },
  ];
  drawWater(canvas, { horizonY: 470, reflections });
  canvas.drawGlow(890, 520, 260, PALETTE.moon, 0.4);
  drawFerry(canvas, { x: 940, y: 630, scale: 1 });
  canvas.drawGlow(light.x, light.y, 320);
  drawRays(canvas, { ...light, innerRadius: 70, outerRadius: 250, width: 1.2 });
  drawPost(canvas);
  drawLantern(canvas, { x: 560, y: 126, scale: 1.1 });
};
