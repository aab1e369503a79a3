/**
 * The language of wanting a change and of leaving things as they are, by the categories of
 * motivational interviewing. Pattern syntax: functions/domain/phraseMatcher.js.
 */

const ADVERB = 'really/just/actually/probably/definitely/certainly/also/do/kinda/maybe?';

const DESIRE = `i ${ADVERB} want/wanna/wish/hope, id/would ${ADVERB} like/love/rather/prefer,
  i ${ADVERB} dont want/wanna, hopefully, look/looking forward, interested in, my goal`;
const ABILITY = `i ${ADVERB} can/could, able to, doable/manageable/possible/realistic, confident,
  ive done it/that, that/it would/could/might work/help, good idea, sounds good/great/reasonable`;
const REASON = `healthier/healthy, my health/future/lungs/liver/heart/grades/license, more energy,
  feel/felt/be/sleep _? _? better, save/saving money, expensive, good/better for, example,
  role model, my kids/children/son/daughter/baby/grandkids/grandchildren/family, live longer,
  be around/there, worth it, benefit/benefits, would be nice/good/great/easier`;
const NEED = `i ${ADVERB} need/should/must/gotta/ought, i/ive ${ADVERB} have/got to, its time,
  important, priority, has/have/needs to change/stop, cant keep/continue`;
const COMMITMENT = `ill, i will, im ${ADVERB} going/gonna, im ${ADVERB} willing/ready, i plan/promise,
  ive/i decided, give it a try/shot/go, try/trying to/that/it, instead, start/starting,
  cut/cutting back/down/out, quit/quitting, stop/stopping, make a/some change/changes, less`;
const STEPS_TAKEN = `i/ive ${ADVERB} started/stopped/quit/tried/managed/signed/joined/switched,
  ive been trying/working/thinking, thinking/thought about`;
const REGRET = `i ${ADVERB} dont like, i hate/regret/worry, worried/worries/concerned/concerns/scary,
  scares/scared/bothers, not good/healthy/great, bad for, too much, tired/sick of, guilty/ashamed,
  embarrass*, feel/felt _? bad/terrible/awful/horrible/sick, trouble, affect*, didnt realize/know,
  a problem, out of control/hand, getting worse, lose/losing, waste/wasting, surpris*/shock*`;

export const CHANGE_TALK_PATTERNS = [
  DESIRE,
  ABILITY,
  REASON,
  NEED,
  COMMITMENT,
  STEPS_TAKEN,
  REGRET,
].join();

export const SUSTAIN_TALK_PATTERNS = `
  i ${ADVERB} like/love/enjoy, enjoy/enjoys/enjoying, fun, relax/relaxes/relaxing/unwind,
  helps/calms me, i ${ADVERB} cant/couldnt, too hard/busy/tired/difficult, hard/difficult/tough to,
  its _? hard/difficult/tough, dont/no have? the? time, not/dont _? _? a? big deal,
  not/dont/never _? _? a problem/issue, not that bad/much, normal, im/its fine, everybody/everyone,
  my friends, i ${ADVERB} dont ${ADVERB} think/see/need/care/feel,
  dont ${ADVERB} want/wanna to? stop/quit/change/give/go/take/do, not ${ADVERB} ready/going/gonna/interested/worried,
  didnt/doesnt/wont work/help, so used to, no plans, cant afford, i only, not like i/im, yeah but`;

/** Phrases of someone who is listening, asking or advising. */
export const LISTENER_PATTERNS = `
  sounds/seems like, it sounds, i hear/heard, im hearing, so you/youre/youve/what/how/if/on,
  do/did/would/could/can/are/have/were you, tell me, you said/mentioned/feel/want/think/were/have,
  im wondering/curious, i wonder, i appreciate/understand/recommend/suggest, on a scale, we can/could,
  lets, some/many people, for you, your/yourself, youre/youve/youd, mm hmm, uh huh, okay`;
