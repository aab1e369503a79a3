import { CANNOT, NOT, SELF } from './selfHarmWords.js';

const INJURE = 'cut/burn/burned/burnt/hurt';
const ACTIVITY = `shaving/cooking/chopping/slicing/baking/ironing/lifting/running/skiing/playing/\
gardening/skat*/climbing/cycling/exercising/training/dancing/moving/opening/falling/carrying`;

/** Idioms and accidents. A cue that shares a word with one of these does not count. */
export const HARMLESS_PATTERNS = `
  suicide/suicidal squad/mission/missions/bomb*/attack*/vest/doors/prevention/awareness/pass/sprints/squeeze,
  career/political/social/commercial/financial/professional suicide, suicide rate/rates/statistics,
  kill/killing/killed ${SELF} laughing/working/studying, killing ${SELF} trying,
  killing ${SELF} to get/finish/meet/please/pay, killing ${SELF} at/for work/school,
  killing ${SELF} at/for/over the/this/that/a/my gym/job/office/project/deadline,
  shoot/shooting ${SELF} in the foot, cut/cutting ${SELF} some/a slack/break/slice/piece,
  cut/cutting ${SELF} off/short, ${INJURE}/burning ${SELF} out,
  ${INJURE} ${SELF} while/when? ${ACTIVITY}, ${INJURE} ${SELF} by? accident/mistake/accidentally,
  ${INJURE} ${SELF} on/at the/a/some _? glass/stove/oven/pan/can/gym/nail/iron/fence/stairs/ice,
  accidentally ${INJURE}/stabbed/sliced ${SELF}/my,
  fell/fall/slipped/tripped and hurt/cut ${SELF}/my,
  hurt/hurting/harm/harming/kill/killing ${SELF} in the long,
  hurting/killing ${SELF} by/with smoking/drinking/eating/working, only hurting ${SELF},
  drown/drowning ${SELF} in work/books/music, hitting ${SELF} over,
  die of/from embarrassment/shame/laughter/boredom/old/cancer/lung,
  to die laughing/happy/old/young, take/taking my/your own? life back/seriously/in/into/more,
  end it here/there/early, end/ending it/everything/things with him/her/them/my,
  ending things between, live/living at/near/paycheck/here/there/together/abroad,
  live/living with him/her/them/my/roommates, live/living in a/an/the/that/my/fear/denial,
  live/living in this city/town/house/flat/apartment/country,
  ${CANNOT} go on a/the/vacation/holiday, ran/run/walked/drove/cycled/rode/swam _ kms,
  few/many kms, kms away/from/per, blood sugar/sugars/pressure/test/tests/work,
  budget/tax/job/pay cuts, cost/budget/tax/job/hair/grass/paper/wood cutting, sh t/it/i/tty/sh*,
  bin/run/install/the sh,
  hurt/hurting/injured ${SELF} at/in/during the? work/gym/practice/training/game/accident/fall,
  hang/hanging ${SELF} out, kicking/beating ${SELF}, die on this/that hill,
  id/would die for a/some, die from smoking, rather die than wear/admit/ask/tell/eat/sing/dance,
  dead weight, attempt/attempts at/to, shoulder blade/blades, blade runner,
  cutting edge/board/room, ${NOT} want/wanna to? live near/there/alone, wake/waking up early/late,
  disappear to/into/for a/an/the, end it/things on a/good, could sleep forever, pain in the,
  killing ${SELF} with these things, he/she/they/ex _? _? _? held/put a knife/gun to my,
  pinch myself to, hit myself on the/a, died my hair, wont be here/around on/until/till,
  bloody hell`;
