import Alea from 'alea';
import { classifyFact, convertToSecondPerson } from './facts.js';

const USER_NAME = /(?:^|\. )Is (?:called|named) ([\p{L}-]+)/u;

const fillTemplate = (template, values) => template.replace(/\{(\w+)\}/g, (_match, key) => values[key]);

export const findUserName = ({ summary, memories }) =>
  [...memories.map(({ fact }) => fact), summary].join('. ').match(USER_NAME)?.[1];

/** Returns selectors seeded by `request`: the same request gets the same lines, and recent lines are avoided. */
export const createLineSelector = (request) => {
  const recentReplies = (request.recent ?? []).map(({ reply }) => reply).join(' ');
  const getRandom = new Alea(request.text ?? '', recentReplies);
  const userName = findUserName(request);

  const checkSaidRecently = (text) => recentReplies.includes(text);

  const selectItem = (items, getText) => {
    const unusedItems = items.filter((item) => !checkSaidRecently(getText(item)));
    const candidates = unusedItems.length > 0 ? unusedItems : items;
    return candidates[Math.floor(getRandom() * candidates.length)];
  };

  const selectLine = (templates, values) => {
    const lines = templates.map((template) => fillTemplate(template, { name: userName ? `, ${userName}` : '', ...values }));
    return selectItem(lines, (line) => line);
  };

  /** `templates` is a list, or an object of lists keyed by fact type with `other` as the default. */
  const selectFactLine = (templates, fact) => {
    const { type, subject } = classifyFact(fact);
    const typeTemplates = Array.isArray(templates) ? templates : templates[type] ?? templates.other;
    return selectLine(typeTemplates, { subject, clause: convertToSecondPerson(fact) });
  };

  return { getRandom, checkSaidRecently, selectItem, selectLine, selectFactLine };
};
