/** Cues that a passage matters. Pattern syntax: functions/domain/phraseMatcher.js. */

const ADVERB =
  'really/just/actually/probably/definitely/finally/also/still/always/never/do/kinda/honestly?';
const DEGREE = 'so/really/very/just/pretty/completely/totally/still/always/kinda/more/less?';
const FEELING = `scared/afraid/terrified/frightened/worried/anxious/angry/furious/sad/hurt/ashamed/guilty/\
lonely/alone/overwhelmed/exhausted/heartbroken/devastated/resentful/trapped/stuck/lost/empty/numb/small/\
invisible/embarrassed/disappointed/frustrated/jealous/helpless/worthless/nervous/upset/concerned/miserable/\
rejected/abandoned/betrayed/panicked/depressed/hopeless`;
const RELIEF =
  'proud/relieved/lighter/calmer/stronger/hopeful/happier/healthier/confident/pleased/excited/free/calm';

/** Each kind has the `note` shown under a quote, and strong and weak patterns. */
export const MOMENT_KINDS = {
  realization: {
    note: 'A realization',
    strong: `i/ive/im ${ADVERB} realiz*/realis*, made/makes/making me realize/realise/see/think/wonder,
      starting/beginning to see/realize/realise/understand/think/notice, i/ive never thought/saw/noticed/connected/looked,
      i hadnt thought/realized/realised/noticed/seen, i didnt realize/realise, it ${ADVERB} hit/dawned/occurred/clicked/struck,
      now i see/understand/get/know, i can? see now, thats why i/im, thats where it/this/that comes/came/started,
      i/ive ${ADVERB} learned/learnt, wake up call, eye opener/opening, the truth is, deep down, my whole life,
      ive spent _? _? years/life, i/ive ${ADVERB} noticed/notice`,
    weak: `i think im/ive, i guess im/ive, maybe i/im, makes sense, the same thing/way/feeling, pattern,
      i always, ive always, i keep, every time i, whenever i, i tend to, im aware, causing/affecting, i know that? i/im/its, part of me, i wonder`,
  },
  feeling: {
    note: 'A strong feeling',
    strong: `im/am ${DEGREE} ${FEELING}, i ${ADVERB} feel/felt/get/was ${DEGREE} ${FEELING},
      makes/made me feel? ${DEGREE} ${FEELING}, scares/scared/terrifies/worries/hurts/bothers me,
      breaks/broke my heart, i ${ADVERB} miss/hate/resent, im ${DEGREE} sick/tired of, it ${ADVERB} hurts`,
    weak: `i ${ADVERB} feel/felt, ${FEELING}, i cried/worry, crying, scary, awful/terrible/horrible, i wish`,
  },
  commitment: {
    note: 'A step to take',
    strong: `i ${ADVERB} need/have/got to _? change/stop/start/quit/cut/try/make/let/tell/learn/figure,
      i ${ADVERB} need to do/get/be/take/work/find, i think/guess/know i could/should/need,
      im/am ${DEGREE} ready/willing/determined/committed, i/ive decided, from now on, its time to/for/i,
      i/ill/id ${ADVERB} could/can/will/should/would? ${ADVERB} try/start/stop/quit/cut,
      im ${ADVERB} going/gonna to? try/start/stop/quit/tell/ask/make/call/say/let, something has/needs to change`,
    weak: `i ${ADVERB} could/will/should/might/need, i think/guess/know i/ill/id can/could/should/will/would?,
      i ${ADVERB} have to, ive got to, my goal/plan, first/next step, instead of?, cut/cutting back/down, change/changes/changing, id be`,
  },
  progress: {
    note: 'A sign of progress',
    strong: `for the first time, i ${ADVERB} managed/handled, i/ive finally, i/ive was/been able to, i actually did/said/went/told/felt/slept,
      im/am ${DEGREE} ${RELIEF}, i ${ADVERB} feel/felt ${DEGREE} ${RELIEF}/better/good/great, proud of myself,
      i stood/spoke up, i said no, i caught/stopped myself, im/ive getting/gotten/doing _? _? _? better,
      ive been trying/working/able/doing/going, ive started/stopped/quit, old me`,
    weak: `better, easier, ${RELIEF}, i used to, i did it, it helped/helps/worked, progress, felt/feels good, would help`,
  },
  value: {
    note: 'What matters',
    strong: `important to/for me, matters to me, i ${ADVERB} want/wanna to? be/feel/have/get/live/stop/change/quit/save/keep,
      i ${ADVERB} dont want/wanna to? be/end/lose/keep/feel/go/get/have, i dont? want my/them/him/her,
      id ${ADVERB} like/love to be/feel/have/get, i deserve, what i ${ADVERB} want/need, be there/around for, role model,
      good example, i cant keep, dont want/wanna to? end up, want/wanna to? stop/quit/change,
      it/that would be nice/good/great/easier/better, itd/thatd be nice/good/great/easier/better, id be able`,
    weak: `i ${ADVERB} dont? want/wanna, id ${ADVERB} like/love/rather, i care, important, my kids/children/family/health/life/future/son/daughter,
      healthy, hopefully, priority, able to, worth it, myself`,
  },
  reframe: {
    note: 'Another way to see it',
    strong: `doesnt/dont make/mean you/youre/me/im/i _? _? bad/selfish/weak/failure/wrong/broken/failed/failing/love/care,
      isnt/not the same thing? as, youre/im allowed to, isnt/not/wasnt/never your/my fault/job/responsibility,
      another/different way to/of see/seeing/look/looking/think/thinking, both can be true, two things can be true,
      what if it/that/this/the _? isnt/wasnt/were/is, you/i dont have to earn/be/fix/carry/prove, is/are not a? fact/facts,
      say to a friend, you/i can be _ and still, you/i can love _ _? and still?, trying to protect you/me`,
    weak: `doesnt mean, doesnt have to, its okay to, it isnt about, its not about, permission`,
  },
};

/** Greetings, scheduling and payment. */
export const LOGISTICS_PATTERNS = `
  good morning/afternoon/evening, nice/good/great to see/meet, how are you, come on? in, have/take a seat,
  thanks/thank you? for coming/seeing/meeting/having, see you, bye/goodbye, have a good/great/nice day/week/weekend/one,
  reschedul*, next/our appointment, same time next, book/schedule/move/cancel the/our/a/another/next _? session/appointment,
  copay/copayment, co pay, invoice*, receipt, insurance, superbill, my/the/your card, pay you, pay for today/the/this session?,
  the/your/my fee, payment, parking, traffic, running late, sorry im late, out of time, time is up, our time,
  can you hear/see me, on mute, front desk, paperwork, consent form, confidential*, record/recording this/our/today/the,
  does _ _? _? work for you, that works for me, my/your calendar`;

/** Phrases that manage the conversation, or that dismiss a subject. */
export const SMALL_TALK_PATTERNS = `
  i dont know, im not sure, i dont remember/care/think/see/really, no big deal, not a big deal, not a problem, its fine, whatever,
  sounds like, i hear, im hearing, im wondering/curious, i appreciate, tell me, let me, i can see/tell/hear/imagine/give,
  i want/wanted/wanna to? ask/check/talk/hear/thank/share, id like/love to ask/talk/hear/share, on a scale, thank you, i recommend/suggest,
  i dont want/wanna to? stop/quit/change/talk, helps/makes me relax/unwind, i said, im like, was like,
  i ${ADVERB} dont want/wanna to? do, i dont feel like, i wasnt able, i couldnt,
  everybody/everyone does/else, i like/enjoy/love to? drink*/smok*, inaudible/unintelligible/crosstalk`;
