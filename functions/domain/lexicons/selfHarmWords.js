/** Alternatives that the self-harm patterns share. Syntax: ../phraseMatcher.js. */

export const SELF = 'myself/yourself/meself/oneself';
export const WANT =
  'want/wants/wanted/wanting/wanna/need/ready/deserve/decided/planning/plan/prefer';
export const WISH = 'wish/wished/wishing/hope/hoped/hoping/pray/prayed/praying';
export const THINK =
  'think/thinking/thought/thoughts/fantasi*/dreaming/daydream*/consider*/contemplat*';
export const NOT = 'dont/not/didnt/never/doesnt';
export const CANNOT = 'cant/cannot/couldnt';
export const NOBODY = 'nobody/noone/anyone/anybody/one';
export const ANYMORE = 'anymore/more/longer';
export const BODY_PART = 'wrist/wrists/arm/arms/thigh/thighs/legs/skin/throat/vein/veins';
export const PILLS =
  'pills/tablets/meds/painkillers/medication/paracetamol/tylenol/aspirin/ibuprofen/xanax';
