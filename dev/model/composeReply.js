import { compact } from 'es-toolkit';
import { analysePage } from './analysePage.js';
import { updateSummary } from './facts.js';
import { createLineSelector, findUserName } from './lineSelector.js';
import * as conversationLines from './lines/conversationLines.js';
import { FOLLOW_UP_QUESTIONS, NEW_FACT_QUESTIONS } from './lines/factLines.js';
import * as parts from './replyParts.js';

const MAX_SENTENCES = 4;
const MAX_WORDS = 60;
const MAX_REACTIONS = 2;

const checkWithinLimits = (text) =>
  text.split(' ').length <= MAX_WORDS && text.split(/(?<=[.?]) /).length <= MAX_SENTENCES;

/** Joins the first remark, as many of the others as fit the limits, and `closingLine`. */
const joinWithinLimits = ([firstRemark, ...otherRemarks], closingLine) => {
  let body = firstRemark;
  for (const remark of otherRemarks) {
    if (checkWithinLimits(`${body} ${remark} ${closingLine}`)) {
      body = `${body} ${remark}`;
    }
  }
  return `${body} ${closingLine}`;
};

const composeReactions = (turn) => {
  const { page, selector } = turn;
  const factsToAcknowledge = page.mood?.isSombre ? [] : page.facts;
  const reactions = compact([
    parts.answerDirectly(turn),
    page.isAnswer && selector.selectLine(conversationLines.ANSWER_THANKS),
    page.mood && selector.selectLine(page.mood.remarks),
    ...factsToAcknowledge.map((fact) => parts.acknowledgeFact(turn, fact)),
  ]);
  return reactions.length > 0 ? reactions.slice(0, MAX_REACTIONS) : [parts.composeGeneralRemark(turn)];
};

const composeClosingLine = ({ request, page, selector }) => {
  const closingLines = page.directAnswer?.closingLines ?? page.mood?.questions;
  if (closingLines) {
    return selector.selectLine(closingLines);
  }
  if (page.facts.length > 0) {
    return selector.selectFactLine(NEW_FACT_QUESTIONS, page.facts.at(-1));
  }
  if (page.topic && !page.isQuestion && !page.asksForOneMemory) {
    return selector.selectLine(page.topic.questions);
  }
  const shouldAskName = !findUserName(request) && !selector.checkSaidRecently(conversationLines.NAME_QUESTION);
  return shouldAskName ? conversationLines.NAME_QUESTION : selector.selectLine(conversationLines.GENERAL_QUESTIONS);
};

export const composeReply = (request) => {
  const page = analysePage(request);
  if (page.mentionsSelfHarm) {
    return { text: conversationLines.SELF_HARM_REPLY, facts: [] };
  }
  const memoryFields = {
    facts: page.facts,
    summary: updateSummary(request.summary, page.facts),
    replaces: page.replacedMemories.map(({ id }) => id),
    answered: page.isAnswer,
  };
  if (page.asksIfReal) {
    return { text: conversationLines.AI_DISCLOSURE_REPLY, ...memoryFields };
  }

  const selector = createLineSelector(request);
  const turn = { request, page, selector };
  const digressions = page.mood?.isSombre ? [] : [parts.mentionStreak(turn), parts.volunteerStory(turn)];
  const remarks = compact([...composeReactions(turn), parts.recallMemory(turn), ...digressions]);
  const { followUpMemory } = page;
  const closingLine = followUpMemory
    ? selector.selectFactLine(FOLLOW_UP_QUESTIONS, followUpMemory.fact)
    : composeClosingLine(turn);
  return { text: joinWithinLimits(remarks, closingLine), ...memoryFields, asked: followUpMemory?.id };
};
