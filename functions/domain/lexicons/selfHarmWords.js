/** Alternatives that the self-harm patterns share. Syntax: ../phraseMatcher.js. */

export const SELF = 'myself/yourself/meself/oneself';
export const WANT =
  'want/wants/wanted/wanting/wanna/need/ready/deserve/decided/planning/plan/prefer';
export const WISH = 'wish/wished/wishing/hope/hoped/hoping/pray/prayed/praying';
export const THINK =
  'think/thinking/thought/thoughts/fantasi*/dreaming/daydream*/consider*/contemplat*';
export const NOT = 'dont/not/didnt/never/doesnt';
export const CANNOT = 'cant/cannot/couldnt';
export const NOBODY = 'nobody/anyone/anybody';
export const ANYMORE = 'anymore/more/longer';
export const BODY_PART =
  'wrist/wrists/arm/arms/forearm*/thigh/thighs/leg/legs/hips/skin/flesh/throat/vein/veins';
export const PILLS = `pills/tablets/meds/painkillers/medication*/paracetamol/tylenol/\
acetaminophen/aspirin/ibuprofen/advil/xanax/benadryl/antidepressants/benzos/opiates/sedatives/prescriptions`;

/** Disguised and informal spellings in lowercase text, each with the form that the patterns use. */
export const SPELLINGS = [
  [/\bk[1!*]?ll/g, 'kill'],
  [/\bs[u*][i1!*]{0,2}[cs][i1!*]{0,2}d(?=[e3a])/g, 'suicid'],
  [/\bd[1!*]e\b/g, 'die'],
  [/\bd[3*]a(?=d|th)/g, 'dea'],
  [/\bc[*v]t/g, 'cut'],
  [/\bh[4@*]rm/g, 'harm'],
  [/s[3*]lf/g, 'self'],
  [/\bs[/.]h\b/g, 'sh'],
  // A false start ("sh- she said") or a censored word is not the abbreviation.
  [/\bsh(?=[-—*!#@](?!ing|ed))/g, 'shh'],
  [/\b(my self|myslef|mysef)\b(?![ -](harm|injur|esteem|worth|confiden|image))/g, 'myself'],
  [/\b(ur|your) ?self\b(?![ -](harm|injur|esteem|worth|confiden|image))/g, 'yourself'],
  [/\bcan not\b/g, 'cannot'],
  [/\bany ?more\b/g, 'anymore'],
  [/\bi am\b/g, 'im'],
  [/\bdo not\b/g, 'dont'],
  // Otherwise the "no" would negate what follows: "no one would miss me".
  [/\bno[ -]?(one|body)\b/g, 'nobody'],
  // A quantity matters only as large or small: "took 30 pills".
  [/\b([1-9]\d+|twenty|thirty|forty|fifty|sixty)\b/g, 'many'],
];
