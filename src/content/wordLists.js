const createWordSet = (text) => new Set(text.trim().split(/\s+/));

/** Function words, in folded form without apostrophes. */
export const STOP_WORDS = createWordSet(`
  a about after again all also am an and any anymore are as at be because been before being both but by can could
  currently did do does doing down each even ever for from had has have having he her here hers herself hes him himself
  his how i id if im in into is it its ive just keeper longer may me might mine more most much must my myself now of
  off on once one only onto or other our ours out over own quite rather really same shall she shes should so some
  still such than that thats the their theirs them themselves then there these they theyre this those through to too
  under until up upon us user very was we were weve what when where which while who whom whose why will with would yet
  you your yours
`);

export const NEGATION_WORDS = createWordSet(`
  arent cannot cant couldnt didnt doesnt dont hadnt hasnt havent isnt never no not wasnt werent wont wouldnt
`);

export const CALENDAR_WORDS = createWordSet(`
  monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
  sundays january february march april may june july august september october november december
`);

/** Content words that occur in facts of any subject and therefore identify none. */
export const GENERIC_WORDS = createWordSet(`
  adore afternoon ago always back bad big called came come day dislike enjoy evening every favorite favourite feel felt
  get go goes going gone good got great hate hope keep kept know last like little live long lot love made make month
  morning name named need new next often old plan prefer put recently said say sometimes soon start take thing think
  thought time today told tomorrow tonight took try usually want week weekend well went year yesterday
`);

export const CLOSE_RELATIONSHIP_WORDS = createWordSet(`
  boyfriend brother brothers child children dad daughter daughters father fiance fiancee girlfriend husband kids mom
  mother mum parents partner sister sisters son sons spouse twin twins wife
`);

export const OTHER_RELATIONSHIP_WORDS = createWordSet(`
  aunt baby cat cousin dog flatmate friend friends goddaughter godfather godmother godson gran grandad granddaughter
  grandfather grandma grandmother grandpa grandson granny housemate mentor nephew niece roommate stepdaughter
  stepfather stepmother stepson uncle
`);

/** Words that can follow "lives in" or "moved to" without contradicting a town. */
export const NON_TOWN_WORDS = createWordSet(`
  a america an another australia britain canada constant dread england europe fear france germany her his hope india
  ireland italy japan my night nights our part poverty rented scotland shared spain student the their town wales
`);
