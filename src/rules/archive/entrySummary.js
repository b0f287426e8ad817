import { compact, uniq } from 'es-toolkit';
import { findIncantation } from '../../content/incantations.js';
import { findReplyByStatus, joinVisibleReplies } from '../entries.js';

/** Returns the text by which `entry` is listed and searched: the user's, or else the correspondent's. */
export const getEntryText = (entry) => entry.recognizedText || joinVisibleReplies(entry.replies);

/** Spell words have chips of their own, so they are left out unless a search may have matched them. */
export const getEntryTitle = (entry, isSearchResult) => {
  const text = isSearchResult ? getEntryText(entry) : entry.prose || getEntryText(entry);
  return text || (entry.type === 'page' ? 'A drawing' : 'A line from Mr Vell');
};

/** Returns the props of a Chip for each notable property of `entry`. */
export const listEntryChips = (entry, isInkDamaged = false) => compact([
  entry.type === 'firstLine' && { label: 'He wrote first', icon: 'fountain-pen-tip' },
  entry.drawing && { label: 'Drawing', icon: 'feather' },
  ...uniq(entry.effectsApplied).map(findIncantation).map(({ word, icon }) => ({ label: word, icon })),
  findReplyByStatus(entry, 'pending') && { label: 'The ink waits', icon: 'timer-sand', isMuted: true },
  findReplyByStatus(entry, 'failed') && { label: 'Unanswered', icon: 'alert-circle-outline', isMuted: true },
  entry.replies.some(({ isHidden }) => isHidden) && { label: 'Reply hidden', icon: 'flag-outline', isMuted: true },
  isInkDamaged && { label: 'Ink damaged', icon: 'water-alert-outline', isMuted: true },
]);
