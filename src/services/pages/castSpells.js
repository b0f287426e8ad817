import { without } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { createReply } from '../../rules/entries.js';
import { composeMemoriaText } from '../../rules/memoria.js';
import { parseSpells } from '../../rules/spells.js';
import { TIERS } from '../../rules/tiers.js';
import { getNow } from '../adapters.js';
import { readActiveTier, readTrustLevel } from '../profile.js';
import { commitChanges, readRecord } from '../storage/database.js';
import { listEntryUpdateChanges, readEntry } from '../storage/entryStorage.js';
import { readInk } from '../storage/inkStorage.js';
import { getEntryRecord, RECORDS } from '../storage/records.js';
import { findAurumSentence, findMemoriaPages, findSketchPage } from './spellSources.js';

const findAnimateBlocker = (page) => {
  if (!findSketchPage(page)) {
    return 'noSketch';
  }
  return TIERS[readActiveTier()].hasLivingDrawings ? null : 'tier';
};

const createMemoriaReply = ({ localDate }) => {
  const pages = findMemoriaPages(localDate);
  const fields = {
    kind: 'memoria',
    status: 'written',
    text: composeMemoriaText(pages),
    quotedPageIds: pages.map(({ id }) => id),
  };
  return createReply({ id: createId(), ...fields }, getNow());
};

/**
 * Derives `prose`, `effectsApplied` and the memoria reply from `page.recognizedText`. Writes nothing.
 * @returns {{page: object, animateBlocker: 'noSketch' | 'tier' | null}}
 */
export const applySpells = (page) => {
  const spellContext = { trustLevel: readTrustLevel(), boundWords: readRecord(RECORDS.boundWords), now: getNow() };
  const { effects, prose } = parseSpells(page.recognizedText, spellContext);
  const animateBlocker = effects.includes('animate') ? findAnimateBlocker(page) : null;
  const effectsApplied = animateBlocker ? without(effects, 'animate') : effects;
  const replies = [
    ...(effects.includes('memoria') ? [createMemoriaReply(page)] : []),
    ...page.replies.filter(({ kind }) => kind !== 'memoria'),
  ];
  return { page: { ...page, prose, effectsApplied, replies }, animateBlocker };
};

/** Returns the change that marks the sketch which `page` animates. It must follow the page's own changes. */
export const listAnimationChanges = (page) => {
  const sketchPage = page.effectsApplied.includes('animate') && findSketchPage(page);
  return sketchPage ? [[getEntryRecord(sketchPage.id), { ...sketchPage, isAnimated: true }]] : [];
};

const loadCast = async (page, effect) => {
  if (effect === 'aurum') {
    return { effect, text: findAurumSentence(page) };
  }
  if (effect === 'animate') {
    const sketchPage = findSketchPage(page);
    const strokes = (await readInk(sketchPage)) ?? [];
    return { effect, sketchStrokes: strokes.filter(({ isSketch }) => isSketch) };
  }
  return { effect };
};

/** Resolves to one {effect, text?, sketchStrokes?} for each effect to play. */
export const loadCasts = (page, effects) => Promise.all(effects.map((effect) => loadCast(page, effect)));

/** Applies the animate effect that the tier blocked when the page was sealed. Resolves to the casts to play. */
export const resumeBlockedAnimation = (pageId) => {
  const storedPage = readEntry(pageId);
  if (findAnimateBlocker(storedPage)) {
    return loadCasts(storedPage, []);
  }
  const page = { ...storedPage, effectsApplied: [...storedPage.effectsApplied, 'animate'] };
  commitChanges([...listEntryUpdateChanges(page), ...listAnimationChanges(page)]);
  return loadCasts(page, ['animate']);
};
