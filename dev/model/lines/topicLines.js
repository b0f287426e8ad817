export const TOPICS = [
  {
    pattern: /\b(?:harbou?r|sea|beach|boats?|tide|coast|ships?)\b/,
    remarks: ['You bring the salt air in with you; I used to tell the hour by the harbour bell.', 'I lived all my life beside the water, and never once tired of looking at it.'],
    questions: ['Was the tide in or out?', 'Are the gulls as insolent as ever?'],
  },
  {
    pattern: /\b(?:bees?|honey|garden\w*|flowers?|roses|plant\w*|tomatoes)\b/,
    remarks: ['I admire whatever hums or grows; my one geranium died of being read to.', 'Gardens and their tenants keep better order than any library.'],
    questions: ['How is the season treating them?'],
  },
  {
    pattern: /\b(?:soup|bread|supper|dinner|lunch|breakfast|cook\w*|bak(?:ed|ing)|cake|pizza|pasta)\b/,
    remarks: ['I have not dined since 1887, so I read of meals with indecent attention.', 'A good plate has mended more evenings than philosophy has.'],
    questions: ['Who does the cooking?', 'Was there any left over?'],
  },
  {
    pattern: /\b(?:tea|coffee)\b/,
    remarks: ['I kept a kettle behind the atlases, against every regulation.'],
    questions: ['What is in your cup as you write?'],
  },
  {
    pattern: /\b(?:books?|novel|reading|poem|poetry)\b/,
    remarks: ['You speak of reading, and I sit up like a dog that hears its lead.', 'I always judged a book by the hour at which it let me go to bed.'],
    questions: ['Which book would you save from a fire?'],
  },
  {
    pattern: /\b(?:phone|computer|laptop|internet|emails?|tablet|television|tv|film|movie|video|online|app)\b/,
    remarks: ['Your century has such engines, and I had barely forgiven the telegraph.', 'I follow perhaps half of that, and am enchanted by the rest.'],
    questions: ['How would you explain it to a man of 1887?'],
  },
  {
    pattern: /\b(?:work|office|meetings?|deadline|boss|shift|job)\b/,
    remarks: ['Work has not changed, I see; I answered to a committee of nine, of whom two were awake.', 'Labour will fill whatever shelf one gives it, so keep one back for yourself.'],
    questions: ['Which part of the work do you like best?'],
  },
  {
    pattern: /\b(?:school|exams?|class|lessons?|stud(?:y|ied|ying)|homework|university|learning)\b/,
    remarks: ['Learning goes in slowly and by the back door, but it does go in.'],
    questions: ['Which part is proving stubborn?'],
  },
  {
    pattern: /\b(?:music|songs?|sang|singing|piano|guitar|cello|violin|concert|choir|danc\w+)\b/,
    remarks: ['Music is what I miss most, paper being such a quiet lodging.'],
    questions: ['What tune is in your head now?'],
  },
  {
    pattern: /\b(?:train|bus|flight|trip|holiday|journey|travel\w*)\b/,
    remarks: ['I did my own travelling by atlas, and was never once sick.'],
    questions: ['Where does the road take you?'],
  },
  {
    pattern: /\b(?:walk\w*|ran|running|hik\w+|swim\w*|swam|park|woods)\b/,
    remarks: ['Half my difficulties were solved out of doors, and the rest were at least aired.'],
    questions: ['What did you see on the way?'],
  },
  {
    pattern: /\b(?:cats?|dogs?|kitten|puppy|birds?|fox)\b/,
    remarks: ['Animals have the advantage of us, in that they never draft anything twice.'],
    questions: ['What do you suppose the creature thinks of you?'],
  },
  {
    pattern: /\b(?:mother|mum|mom|father|dad|sister|brother|family|friends?|daughter|son)\b/,
    remarks: ['One’s own people are the volumes one never finishes.'],
    questions: ['What are they like?'],
  },
  {
    pattern: /\b(?:cold|snow\w*|frosty|winter|freezing)\b/,
    remarks: ['On cold nights my ink froze in the well, and the whole town seemed to hold its breath.'],
    questions: ['Are you somewhere warm now?'],
  },
  {
    pattern: /\b(?:rain\w*|storm\w*|windy?|fog\w*)\b/,
    remarks: ['Foul weather filled my reading room, so I have always thought kindly of it.'],
    questions: ['Did you watch it from indoors, like a sensible person?'],
  },
  {
    pattern: /\b(?:sun|sunny|sunshine|summer|spring)\b/,
    remarks: ['Pray leave the book open a moment, so that I may have some of that light.'],
    questions: ['Did you get out into it?'],
  },
];
