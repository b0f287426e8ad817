import { once } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { TOPICS } from '../../content/topics.js';

// Built on first use, which keeps the stemming of the lexicon out of app launch.
const getTopicsByTerm = once(() => {
  const topicsByTerm = new Map();
  for (const [topic, words] of Object.entries(TOPICS)) {
    const terms = new Set(words.split(' ').map((word) => stemmer(word)));
    for (const term of terms) {
      topicsByTerm.set(term, [...(topicsByTerm.get(term) ?? []), topic]);
    }
  }
  return topicsByTerm;
});

/** Returns the keys of TOPICS that contain the stem `term`. */
export const listTopics = (term) => getTopicsByTerm().get(term) ?? [];
