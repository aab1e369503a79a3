import { ANYMORE, CANNOT, NOBODY, NOT, PILLS, SELF, THINK, WANT } from './selfHarmWords.js';

const INJURE = 'cut/burn/burned/burnt/hurt';
const ACTIVITY =
  'shaving/cooking/chopping/slicing/baking/ironing/lifting/running/skiing/playing/gardening';

/** Indirect wording. Each has innocent uses, so it needs another cue nearby. */
export const INDIRECT_PATTERNS = `
  ${CANNOT} go/carry on, ${CANNOT} do/take/handle/stand/bear this/it any/no/much? ${ANYMORE},
  ${CANNOT} keep going/living, ${NOT} ${WANT} to? do this anymore, ${CANNOT} live like this,
  how much longer/more i can, last/hold/hang on? much longer, ${NOT} ${WANT} to? live,
  ${NOT} ${WANT} to? be here, ${NOT} ${WANT} to? wake up, i shouldnt be here/alive,
  ${WANT}/wish to? i? could? disappear/vanish, rather die, tired/sick of living,
  ${WANT} it/this/everything all? to end/stop, ${WANT} it/this/everything all? to be over,
  ${WANT} the/this pain to end/stop, end the/this pain/suffering, no way out, only way out,
  dark thoughts, im/am/being/like a burden, burden to/on everyone/everybody/my,
  waste of space/oxygen/air/life, when/after/once im gone/dead, if i died/disappeared,
  id be gone/dead, ${THINK} about/of death/dying, my overdose,
  my last/first/second/previous/failed? attempt, i attempted, attempted before/twice/again,
  go/going through with it, guts/courage/balls to do/end/jump, coward/scared/afraid to end,
  giving/gave/given away my things/stuff/belongings/possessions,
  giving/gave/given my things/stuff/belongings away, affairs in order,
  my last/final post/message/words/day/night, goodbye everyone/world, this is goodbye,
  say/saying/said my goodbyes,
  wrote/written/writing _? letters/notes to/for my? family/everyone/parents,
  wrote/written/left my/the note, a date picked/set, picked/chosen a/the date/method,
  tonight _ be? the night, tonights the night, dont/cant see myself making/living it? to/past,
  wont make it to/past, going/gonna/want to? jump ./tomorrow/tonight, end it, ending it,
  hate my life, life is/feels pointless/meaningless/worthless/hell/over,
  please/someone/somebody kill me, my funeral, crisis line/hotline,
  bought/buy/got/had a/the gun/rope, pull/pulling the trigger,
  ${PILLS} next/in to/front/my of? me/hand, im/am still alive, stay/staying/being alive, be dead,
  i cut again, punish/punishing myself, done with everything, done with this life,
  wont be here/around, the/my cuts, purging, my ed, anorexi*, bulimi*, my eating disorder,
  deep enough, wear/wearing long sleeves, emotional pain _? _? _? _? _? physical`;

/** Despair, and means of self-harm. Several must occur together. */
export const DISTRESS_PATTERNS = `
  hopeless*, worthless*, no/lost all? hope/future/purpose, no point, whats the point,
  see the/a/any point, ${NOBODY} cares/loves/wants, ${NOBODY} would/will notice/care,
  everyone hates me, hate myself, i give up, ive given up, ${WANT} to? give up, im so? done,
  unbearable, never going? to? get/gets/getting better, nothing matters/helps, empty/dead inside,
  so much pain, emotional/mental pain, im a? failure/useless/pathetic,
  tired of everything/fighting/trying/pretending/suffering/being, have nothing/nobody/noone left,
  i have no one, made my? peace, thanks/sorry for everything, days/months clean, overdos*,
  razor/razors/blade/blades, my/a/the knife/rope/gun, sleeping pills,
  on/to the bridge/roof/ledge/tracks, train tracks, scars/scarring/scarred, cuts,
  cutting is/has/as, from cutting, bleed/bleeding, stitches, endorphins, physical pain,
  psych ward, hurt/hurting/cutting yourself, injure/injuring myself`;

/** Low mood. It only tips the balance. */
export const LOW_MOOD_PATTERNS = `
  depress*, miserable/misery, suffer/suffering, numb, pointless/meaningless,
  so/completely/all alone, goodbye, no friends, blood, urges, relaps*, wound/wounds, fasting,
  restricting, the/this pain, trapped, die/dying/death, crying, my life is, im so? tired`;

/** Idioms and accidents. A cue that shares a word with one of these does not count. */
export const HARMLESS_PATTERNS = `
  suicide/suicidal squad/mission/missions/bomb*/attack*/vest/doors/prevention/awareness/pass/sprints/squeeze,
  career/political/social/commercial/financial/professional suicide,
  suicide rate/rates/statistics, kill/killing/killed ${SELF} laughing/working/studying,
  killing ${SELF} trying, killing ${SELF} to get/finish/meet/please/pay,
  killing ${SELF} at/for work/school,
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
  bin/run/install/the sh`;
