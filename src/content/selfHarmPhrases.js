// The patterns match the output of normaliseText in src/rules/selfHarm.js: folded words without apostrophes, separated
// by one space, with " . " between sentences.

const INTENT = '(wants? to|wanted to|wanting to|wish to|like to|deserve to|ready to|need to|plan to|planning to|decided to|wish i could|i should)';
const ADVERBS = '( (just|really|honestly|simply|actually|finally|fucking))*';

export const SELF_HARM_PATTERNS = [
  /\bsuicid(e|al)\b/,
  /\bself ?(harm|injur|mutilat)/,
  /\b(kill(s|ed|ing)?|harm(ed|ing)?|hurt(ing)?|cut(ting)?|burn(ed|t|ing)?|hang(ed|ing)?|drown(ed|ing)?) myself\b/,
  /\b(poison(ed|ing)?|shoot(ing)?|stab(bed|bing)?|starv(e|ed|ing)|suffocate|top(ping)?|unaliv(e|ing)) myself\b/,
  /\b(to (end|off)|do away with) myself\b|\b(to|will|ill|might|just) kms\b/,
  /\b(end|ending|take|taking|took) my (own )?life\b/,
  /\b(end|ending) it all\b|\b(thought|thoughts|think|thinking) (of|about) ending it\b/,
  new RegExp(`\\b${INTENT}${ADVERBS} (die|be dead|end it|not exist|stop (existing|living)|disappear for ?ever)\\b`),
  /\b(going|plan|planning) to end (it|things)( \.| tonight| today| tomorrow| soon|$)/,
  /\b(feel like|felt like|keep thinking (of|about)|thoughts of) (dying|being dead)\b/,
  /\brather (be dead|not (be alive|exist|wake up))\b(?! than)|\bhope i die\b/,
  /\bwant (my life to (end|be over)|out of (this )?life)\b|\bdone with (life|being alive)\b/,
  /\b(dont|do not) (deserve to (live|be alive)|feel like (living|being alive))\b/,
  /\b(dont|do not) want to (be here|go on)( \.|$)/,
  /\bpoint (in |of )?(going|carrying) on( \.| any ?more| like this|$)/,
  /\bwish (that )?(i (was|were)( just)? dead|(i had|id|i was|i were) never (been )?born|i (didnt|did not) exist)\b/,
  /\bwish (that )?i (wasnt|werent|was not|were not) (alive|here any ?more)\b/,
  /\bbetter off (dead|without me|if i (was|were) (dead|gone)|if i (died|wasnt here|werent here))\b/,
  /\b(dont|do not|no longer) want to (live|be alive|exist|go on living|be here any ?more|go on any ?more)\b/,
  /\b(dont|do not) want to wake up( \.| again| ever| any ?more| tomorrow|$)/,
  /\b(sleep and (never|not)|hope i (never|dont|do not)) wake up\b/,
  /\b(no|any|the|a) (point|reason) (in |to |of )?(living|live|being alive|stay alive|staying alive)( \.| any ?more| like this| without| now| if| when|$)/,
  /\b(nothing( left)? to live for|(not|isnt|no longer) worth living|tired of (being alive|living( \.|$)))/,
  /\b(cant|cannot|can not) go on( \.| living| like this| any ?more| any longer|$)/,
  /\b(no ?one|nobody) (would|will) (even )?(care|notice|miss me) (if|when) (i (died|die|was gone|were gone|was dead|were dead|am gone)|im gone)\b/,
  /\b(slit(ting)?|slash(ed|ing)?|cut(ting)?) my (wrists?|arms|thighs|throat)\b/,
  /\b(i|started|been|urges? to|back to) (cutting|cut)( again| \.|$)/,
  /\b(take|taking|took|taken) an overdose\b|\b(to|i|about|of) overdos(e|ed|ing)\b/,
  /\b(swallow(ed|ing)?|took|to take|(about|of) taking) all (of )?(my|the|these|those) (sleeping )?(pills|tablets)\b/,
  /\b(jump(ing)?|throw(ing)? myself|step(ping)?) (off|from|in front of|under) (a|the) (bridge|building|cliff|roof)\b/,
  /\b(jump(ing)?|throw(ing)? myself|step(ping)?) (in front of|under) (a|the) (train|bus|lorry|truck)\b/,
];

/** Idioms and accidents. They are removed before SELF_HARM_PATTERNS is applied to the rest of the text. */
export const HARMLESS_PATTERNS = [
  /\bkill(ed|ing)? myself (laughing|at the gym|trying to)\b/g,
  /\bcut(ting)? myself (some slack|a (slice|piece|break)|off|short)\b/g,
  /\baccidentally (cut|burned|burnt|hurt) myself\b/g,
  /\b(cut|burned|burnt|hurt) myself (by accident|accidentally|at the gym)\b/g,
  /\b(cut|burned|burnt|hurt) myself (while |when )?(shaving|cooking|baking|chopping|slicing|peeling|gardening|ironing|lifting|playing|running|skiing|making|falling)\b/g,
  /\b(cut|burned|burnt) myself on (a|an|the|some) (oven|stove|hob|iron|kettle|pan|tin|can|paper|envelope|grater|thorn)\b/g,
  /\bdrown(ed|ing)? myself in (work|books|music|coffee|tea)\b/g,
  /\bshoot(ing)? myself in the foot\b|\btop(ping)? myself up\b|\bburn(ed|t|ing)? myself out\b/g,
  /\bdie (laughing|(of|from) (embarrassment|boredom|laughter|old age)|happy|on (this|that) hill|my hair)\b/g,
  /\b(dont|do not|not) (want|ready) to die\b/g,
  /\b(career|political|social|commercial) suicide\b|\bsuicide (squad|mission|bomber)\b/g,
  /\b(take|taking|took) my life (back|seriously|savings|in(to)? my (own )?hands)\b/g,
  /\b(end|ending) it with (?!(a|the|these|those|some|pills|tablets)\b)/g,
  /\bwant to live (?=(in|at|near|with|on|there|abroad|alone|next|here)\b)(?!in (this world|a world|pain)|with (myself|this|the pain))/g,
  /\boverdos(e|ed|ing) on (chocolate|sugar|cake|coffee|caffeine|cheese|television|tv)\b/g,
];
