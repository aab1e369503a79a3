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

/** Each kind has the `note` shown under a quote, and patterns of three strengths. */
export const MOMENT_KINDS = {
  realization: {
    note: 'A realization',
    strong: `i/ive/im ${ADVERB} realiz*/realis*, made/makes/making me realize/realise/see,
      starting/beginning to see/realize/realise/understand/think/notice,
      i/ive/id never thought about/of it/that/this,
      i/ive/id never saw/seen/noticed/connected/looked/realized,
      i hadnt thought/realized/realised/noticed/seen, i didnt realize/realise,
      it ${ADVERB} hit/dawned/occurred/clicked/struck, now i see/understand/get, i can? see now,
      thats where it/this/that comes/came/started, wake up call, eye opener/opening, deep down,
      ive spent _? _? years/life, ive been so busy, i learned/learnt early/young/to/that,
      maybe thats why, i think thats why, i think ive been, all this time, im/am learning,
      what im ${ADVERB} afraid/scared of`,
    medium: `thats why i/im, the truth is, my whole life, i/ive ${ADVERB} noticed/notice,
      ive learned/learnt, i think/guess im, maybe i/im, part of me, i know that? i/im/its,
      made/makes me think, i always thought, its/is not/isnt good/healthy/helping/working`,
    weak: `a problem, too much, makes sense, pattern, i always, ive always, every time i,
      whenever i, causing/affecting/affects`,
  },
  feeling: {
    note: 'A strong feeling',
    strong: `im/am ${DEGREE} ${FEELING}, i ${ADVERB} feel/felt ${DEGREE} ${FEELING},
      makes/made me feel? ${DEGREE} ${FEELING}, scares/scared/terrifies/worries/concerns me,
      breaks/broke my heart, i ${ADVERB} miss/resent, im getting? ${DEGREE} sick/tired of`,
    medium: `i ${ADVERB} feel/felt like i/im/a, i ${ADVERB} get/was ${DEGREE} ${FEELING},
      i ${ADVERB} cried/worry/hate, hurts/bothers me, it ${ADVERB} hurts,
      i ${ADVERB} feel/felt bad/terrible/awful/horrible, i ${ADVERB} wish`,
    weak: `i ${ADVERB} feel/felt, ${FEELING}, crying, scary, awful/terrible/horrible`,
  },
  commitment: {
    note: 'A step to take',
    strong: `i ${ADVERB} need to,
      i ${ADVERB} have/got to _? change/stop/start/quit/cut/try/make/let/learn/figure,
      i think/guess/know i/ill ${ADVERB} could/should/need/can/have/will,
      maybe i could/should/can/need, im/am ${DEGREE} ready/willing/determined/committed,
      i/ive decided, from now on, its time to/for/i,
      i/ill/id ${ADVERB} could/can/will/should/would/might? ${ADVERB} try/start/stop/quit/cut,
      im ${ADVERB} going/gonna to? try/start/stop/quit/tell/make/call/say/let,
      something has/needs to change`,
    medium: `i ${ADVERB} could/will/should/might/need, i ${ADVERB} have to, ive got to, i can do,
      my goal/plan, first/next step, cut/cutting back/down, i think/guess/know id/ill,
      i would probably/definitely, id/ill probably/definitely`,
    weak: `instead, change/changes/changing, if i, i can, ill, i guess, i think, stop/quit`,
  },
  progress: {
    note: 'A sign of progress',
    strong: `for the first time, first time in/ever/ive, i/ive finally, ive been able to,
      i actually did/said/went/told/felt/slept/asked/managed, im/am ${DEGREE} ${RELIEF},
      i ${ADVERB} feel/felt ${DEGREE} ${RELIEF}/better, proud of myself, i stood/spoke up,
      i said no, i caught/stopped myself, im/ive getting/gotten/doing _? _? _? better,
      ive started/stopped/quit, old me`,
    medium: `i ${ADVERB} managed/handled, ive been trying/working/doing/going, i did it,
      it helped/helps/worked, i ${ADVERB} feel/felt ${DEGREE} good/great, a year ago i`,
    weak: `i was able to, better, easier, ${RELIEF}, progress, felt/feels good`,
  },
  value: {
    note: 'What matters',
    strong: `important to/for me, matters to me,
      i ${ADVERB} want/wanna to? be/feel/live/stop/change/quit/save/keep/get,
      i ${ADVERB} dont want/wanna to? be/end/lose/keep/feel/get/have/spend/miss,
      i dont? want my/them/him/her, id ${ADVERB} like/love to, i would ${ADVERB} like/love to,
      i deserve, what i ${ADVERB} want/need, be there/around for, good example, i cant keep,
      dont want/wanna to? end/be, want/wanna to? stop/quit/change, id be able, i would be able,
      id/would feel _? _? better`,
    medium: `i ${ADVERB} dont? want/wanna, id rather, i care about, would help, help me,
      role model, it/that would be nice/good/great/easier/better,
      itd/thatd be nice/good/great/easier/better`,
    weak: `important, my kids/children/family/health/life/future/son/daughter, healthy, hopefully,
      priority, able to, worth it, myself, would be`,
  },
  reframe: {
    note: 'Another way to see it',
    strong: `doesnt/dont make/mean you/youre/me/im/i _? _? bad/selfish/weak/failure/wrong/broken/failed/failing/love/care,
      isnt/not the same thing? as, youre/im allowed to,
      isnt/not/wasnt/never your/my fault/job/responsibility,
      another way to/of see/seeing/look/looking/think/thinking, both can be true,
      two things can be true, what if _ _? isnt/wasnt, you/i dont have to earn/fix/carry/prove,
      is/are not a? fact/facts, isnt/arent a? fact/facts, say to a friend,
      you/i can _ _ _? and still, you/i can love _ _? and still?, trying to protect you/me`,
    medium: `its okay to, it doesnt mean, that doesnt mean, doesnt have to be`,
    weak: `it isnt about, its not about, permission`,
  },
};

/** Greetings, scheduling and payment. */
export const LOGISTICS_PATTERNS = `
  good morning/afternoon/evening, nice/good/great to see/meet, how are you, come on? in,
  have/take a seat, thanks/thank you? for coming/seeing/meeting/having, see you, bye/goodbye,
  have a good/great/nice day/week/weekend/one, reschedul*, next/our appointment, same time next,
  book/schedule/move/cancel the/our/a/another/next _? session/appointment, copay/copayment,
  co pay, invoice*, receipt, insurance, superbill, my/the/your card, pay you,
  pay for today/the/this session?, the/your/my fee, payment, parking, traffic, running late,
  sorry im late, out of time, time is up, our time, can you hear/see me, on mute, front desk,
  paperwork, consent form, confidential*, record/recording this/our/today/the,
  does _ _? _? work for you, that works for me, my/your calendar`;

/** Phrases that manage the conversation, report other people's speech, or dismiss a subject. */
export const SMALL_TALK_PATTERNS = `
  i dont know if/what/why/how, im not sure, i dont remember/care/think/see/really, no big deal,
  not a big deal, not a problem, its fine, whatever, or anything, something/stuff like that,
  as far as, i would say, yeah but, sounds like, i hear, im hearing, im wondering/curious,
  i appreciate, tell me, let me, thank you, on a scale, i can see/tell/hear/imagine/give,
  i want/wanted/wanna to? ask/check/talk/hear/thank/share/say/know,
  id ${ADVERB} like/love to ask/talk/hear/share/know/offer, id ${ADVERB} like/love you/us,
  id ${ADVERB} like to do is, im ${DEGREE} proud of you, i can help, i could think/hear/tell,
  i will feel, or i dont know, i want you, i recommend/suggest,
  i could give/show/tell you, everybody/everyone does/else, i like/enjoy,
  i dont want/wanna to? stop/quit/change/talk/do, helps/makes me relax/unwind, i say, im like,
  was/is like, i dont feel like, i wasnt able, im not ready/worried/concerned,
  inaudible/unintelligible/crosstalk`;

export const OPEN_QUESTION_PATTERNS = `
  what would/could/might/else/steps/makes/concerns, what do you think/make/notice/need/want,
  what are some, how would/could/might/important/confident/ready, why do/would/is/are/not,
  what comes/came up, what was/is that like`;
