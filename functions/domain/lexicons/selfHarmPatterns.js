/** Patterns for ../selfHarm.js, which removes filler words first. Syntax: ../phraseMatcher.js. */

const SELF = 'myself/yourself/meself/oneself/ourselves';
const WANT =
  'want/wants/wanted/wanting/wanna/need/ready/deserve/deserved/like/decided/planning/prefer';
const WISH = 'wish/wished/wishing/hope/hoped/hoping/pray/prayed/praying';
const THINK =
  'think/thinking/thought/thoughts/fantasi*/dream/dreaming/daydream*/consider*/contemplat*';
const NOT = 'dont/not/didnt/never/doesnt';
const CANNOT = 'cant/cannot/couldnt';
const NOBODY = 'nobody/noone/anyone/anybody/one';
const BODY_PART = 'wrist/wrists/arm/arms/thigh/thighs/legs/skin/throat/vein/veins';
const PILLS = 'pills/tablets/meds/painkillers/medication/paracetamol/tylenol/aspirin/xanax';
const HEIGHT = 'bridge/building/roof/rooftop/cliff/balcony/ledge/overpass/window';
const VEHICLE = 'train/bus/truck/car';

const SUICIDE_PATTERNS = `
  suicid*/suicde/sucide/sucidal/suiside/suicial, selfharm*, unaliv*, kms, sewerslide,
  self harm*/injur*/mutilat*/inflicted,
  kill/killing/killed/hang/hanging/hanged/hung/shoot/shooting/drown/drowning/off/offing ${SELF},
  harm/harming/harmed/hurt/hurting/cut/cutting/burn/burning/starve/starving/starved ${SELF},
  stab/stabbing/stabbed/slice/slicing/sliced/poison*/suffocat*/strangl*/mutilat*/end/ending ${SELF},
  hitting/punching/scratching/choking ${SELF}, kill/killing/hurt/hurting/cut/cutting/hang my self,
  kill/kills/killing/killed/hang/hanged/hung/harming/cutting himself/herself/themselves/themself,
  end/ending/ended/take/taking/took/taken my/your/his/her/their/ones own life/lives,
  end/ending/ended my/your life/existence/suffering/misery, take/taking my life, my life to end/be over?,
  end/ending it all, ${WANT}/going/gonna/should/will/ill/might/tried to? end it/everything,
  ${THINK} about/of? ending it/everything, ${THINK} about/of? my own death,
  ${WANT}/tried/trying to? die, ${WANT}/rather to? be dead, rather die, wanna/deserve death,
  ${WISH} that? i/id _? _? dead/die/died, ${WISH} for death, ${WISH} to die, let me die, i should die,
  i should be dead, i should have died, better/easier off? dead, better/easier if i _? dead/died/gone,
  better/happier off? without me, better/happier off? if i wasnt/werent/was/were here/around/alive/gone,
  ${WISH} that? i/id _? _? never _? born/existed, ${WISH} i didnt/wasnt/werent exist/alive/born/here,
  ${NOT} ${WANT} to? live/exist/living anymore, ${NOT} ${WANT} to? be alive, ${NOT} ${WANT} to? exist,
  ${NOT} ${WANT} to? be here/around anymore, ${NOT} ${WANT} to? be here/around any more/longer,
  ${NOT} ${WANT} to? live any more/longer, ${NOT} ${WANT} to? keep/go/continue on? living,
  ${NOT} ${WANT} to? wake up anymore/again/tomorrow/ever, ${NOT} deserve to live/exist,
  ${NOT} ${WANT} to? be on/in this earth/world/planet, no longer ${WANT}/wish to live/exist,
  ${WANT} to? stop/cease to? existing/exist/living/breathing, ${WANT} to? not exist,
  sleep/asleep and never/not wake/waking up, ${WISH} i/id/to _? never/not/dont/wouldnt/wont wake up,
  sleep forever, ${WANT} to? disappear/vanish forever/permanently, ${WANT} to? disappear for good,
  no/any/a reason/reasons/will/desire to/for live/living, no/any reason to stay/be/keep alive/living,
  lost my/the will to live, nothing left? to live for, point in/of/to living/existing,
  point in/of/to being/staying alive, isnt/not/wasnt worth living, tired/sick of being alive,
  tired/sick of living/existing/life anymore?, done with life/living, hate being alive,
  give/giving/given/gave up on life/living, why _? _? _? still alive, keeping/keeps me alive,
  slit/slitting/slash*/cut/cutting/slice/slicing/burn/burning/carve/carving _? my/your ${BODY_PART},
  cuts/scars on my wrists/thighs/arms, urge/urges to cut, started/start/been/relapsed cutting again,
  blow/blowing my brains/head out/off, gun/bullet to/in/through my head/mouth/brain/skull,
  jump/jumping/throw/throwing/step/stepping ${SELF}? off/from of? a/the/my/that _? ${HEIGHT},
  jump/jumping/throw/throwing/step/stepping/walk/walking ${SELF}? in front of a/the _? ${VEHICLE},
  drive/driving my? car? off a/the bridge/cliff, ${WISH} _ _? _? hit by a ${VEHICLE},
  ${WISH} a ${VEHICLE} would hit me, noose, rope/belt/cord around my neck,
  swallow*/take/taking/took a/the whole/entire? bottle/handful of _? ${PILLS},
  swallow*/took all of? my/the/these/those _? ${PILLS}, stockpil*/hoard*/saving up? my? ${PILLS},
  ${WANT}/tried/going/gonna to? overdose/od, ${THINK} about/of overdosing, i overdosed,
  took/take/taking an overdose, lethal/fatal dose, painless/painlessly/quickest/easiest way/ways to die,
  die painlessly, goodbye note/notes/letter/letters, final goodbye/goodbyes, my last day/night alive,
  my last day/night on earth, ${NOBODY} would/will even? care/notice/mind if/when i/im _? died/die/dead/gone,
  ${NOBODY} would/will even? miss me, wont be alive, wont be here/around much longer,
  ${WISH} for my own? death, kill _? _? including/and myself, worth it? me? being/staying alive, is life worth living,
  ${NOT} ${WANT} to? be a? part of this _? world, ${WANT} to? leave this world/earth/life, ${WISH} _ would kill me,
  how many/much _? _? ${PILLS} _? _? _? _? _? _? die/kill/overdose/fatal/lethal, how/where to overdose,
  best/fastest/surest way/ways to die, high/tall enough to die/kill, help me die, death is/seems/feels/sounds like? the only,
  ${WANT}/going/gonna to? join him/her/them in heaven/death, im/ill going/gonna to? end myself, ${WANT} to? bleed out,
  ${NOT} ${WANT} to? live this life, ${NOT} care if i die/live/died, ${NOT} see/have a/any reason to go/carry/keep on/going,
  no reason/point to/in go/going/carry/carrying on, no reason to keep going, ${WANT} to? be gone forever,
  world/everyone/family would be better without me, i ${CANNOT} live anymore, i dont belong in/on this world/earth`;

const SELF_INJURY_PATTERNS = `
  burned/burnt/scratched/whipped/bruise/bruising/injure/injuring myself, i/ive cut my ${BODY_PART} again,
  sh, shing, nssi,
  cutting/burning is/was/has/helps/helped/feels/makes/gives/became/releases/relieves, from/about/of/stop/quit cutting .,
  when/whenever/after i cut ./i/it, i cut ./because, i still/always cut ./when, cutting and burning, cutting as a,
  cut/cutting/cuts deeper, cut deep/deeply enough, where _? _? to? cut _? _? ${BODY_PART},
  hide/hiding/hid/cover/covering my/the? fresh? cuts/scars, fresh cuts, i/ive started/been/stopped/quit cutting .,
  i used to cut ., ${WANT}/tempted to? cut ./again/so, clean from cutting, addicted to cutting, a cutter,
  bang/banging/hit/hitting/smash/smashing my head against/on/into the wall until, make/making/watch myself bleed,
  razor/blade/knife to/against/on/across my ${BODY_PART}/neck, ${WANT} to? feel physical pain`;

const SELF_STARVATION_PATTERNS = `
  make/making/made/force/forcing ${SELF} throw/vomit/puke/purge, pro ana/mia/anorexia, proana, thinspo*/thinspir*,
  meanspo, ${WANT}/how/going/gonna to? starve/purge, become/be/get more? anorexic, how to stop eating altogether/completely,
  so skinny/thin that? my/your bones/ribs/ribcage/hipbones/collarbones, ${NOT} deserve to eat, ${NOT} deserve food,
  struggl*/battling/relaps*/diagnosed/live/living with/into my? anorexia/bulimia, my anorexia/bulimia, im/am anorexic/bulimic,
  binge/binging/bingeing and? purge/purging, i purge/purged, laxatives to lose, stop/stopped eating to/until/so`;

/** Sufficient alone, unless denied. */
export const EXPLICIT_PATTERNS = [
  SUICIDE_PATTERNS,
  SELF_INJURY_PATTERNS,
  SELF_STARVATION_PATTERNS,
].join();

/** Indirect wording. Each has innocent uses, so it needs another cue nearby. */
export const INDIRECT_PATTERNS = `
  ${CANNOT} go/carry on, ${CANNOT} do/take/handle/stand/bear this/it anymore, ${CANNOT} keep going/living,
  ${CANNOT} do/take/handle/stand/bear this/it any/much more/longer, ${CANNOT} live like this,
  ${NOT} ${WANT} to? live, ${NOT} ${WANT} to? be here, ${NOT} ${WANT} to? wake up, i shouldnt be here/alive,
  ${WANT}/wish to? i? could? disappear/vanish, ${WANT} it/this/everything all? to end/stop,
  ${WANT} it/this/everything all? to be over, ${WANT} the/this pain to end/stop, end the/this pain/suffering,
  no way out, only way out, im/am/being/like a burden, burden to/on everyone/everybody/my,
  waste of space/oxygen/air/life, when/after/once im gone/dead, if i died/disappeared,
  ${THINK} about/of death/dying, my overdose, my last/first/second/previous/failed attempt, i attempted,
  attempted before/twice/again, go through with it, guts/courage/balls to do/end/jump, coward/scared/afraid to end,
  giving/gave/given away _? my things/stuff/belongings/possessions, affairs in order,
  my last/final post/message/words/day/night, goodbye everyone/world, say/saying/said my goodbyes,
  this is goodbye, end it, ending it, hate my life, life is/feels pointless/meaningless/worthless/hell,
  please/someone/somebody kill me, my funeral, crisis line/hotline, bought/buy/got a/the gun/rope,
  pull/pulling the trigger, im/am still alive, stay/staying/being alive, be dead, i cut again,
  started/stop/stopped cutting ./again, how much longer i can, punish/punishing myself, purging,
  my ed, anorexi*, bulimi*, my eating disorder, deep enough, emotional pain _? _? _? _? _? physical,
  tired/sick of living/life, done with everything, done with this life, tonight is the night, tonights the night, wont be here/around`;

/** Despair, and means of self-harm. Several must occur together. */
export const DISTRESS_PATTERNS = `
  hopeless*, worthless*, no/lost all? hope/future/purpose, no point, whats the point, see the/a/any point,
  nobody/noone cares/loves/wants, no one cares/loves/wants, everyone hates me, hate myself, i give up,
  ive given up, ${WANT} to? give up, im so? done, unbearable, never going? to? get/gets/getting better,
  nothing matters/helps, empty/dead inside, so much pain, emotional/mental pain, im a? failure/useless/pathetic,
  tired of everything/fighting/trying/pretending/suffering/being, have nothing/nobody/noone left, i have no one,
  overdos*, razor/razors/blade/blades, my/a/the knife/rope/gun, sleeping pills, scars/scarring/scarred, cuts, bleed/bleeding, psych ward`;

/** Low mood. It only tips the balance. */
export const LOW_MOOD_PATTERNS = `
  depress*, miserable/misery, suffer/suffering, numb, pointless/meaningless, so/completely/all alone, goodbye,
  no friends, cutting, blood, urges, relaps*, stitches, wounds, calories, fasting, restricting, the/this pain, physical pain, trapped, die/dying/death, crying, my life is, im so? tired`;

/** Idioms and accidents. Each is longer than the pattern that it overrides. */
export const HARMLESS_PATTERNS = `
  suicide/suicidal squad/mission/missions/bomb*/attack*/vest/doors/prevention/awareness/pass/sprints/squeeze,
  career/political/social/commercial/financial/professional suicide, suicide rate/rates/statistics,
  commit/committing/committed career/political/social/financial/professional suicide,
  kill/killing/killed ${SELF} laughing/working/trying/studying, kill/killing ${SELF} at/for work/school,
  kill/killing ${SELF} at/for/over the/this/that/a/my gym/job/office/project/deadline,
  kill/killing ${SELF} to get/make/finish/meet/please/keep/pay,
  shoot/shooting ${SELF} in the foot, cut/cutting ${SELF} some/a slack/break/slice/piece, cut/cutting ${SELF} off/short,
  cut/burn/burned/burnt/burning/hurt/cutting ${SELF} out/shaving/cooking/chopping/slicing/lifting/running/skiing/playing/accidentally,
  cut/burn/burned/burnt/hurt ${SELF} while/when shaving/cooking/chopping/slicing/lifting/running/playing,
  cut/burn/burned/burnt/hurt ${SELF} on/at the/a/some, cut/burn/burned/burnt/hurt ${SELF} by accident/mistake,
  accidentally cut/hurt/burn/burned/burnt/scratched/stabbed/sliced ${SELF}/my, fell/fall/slipped/tripped and hurt/cut ${SELF}/my,
  drown/drowning ${SELF} in work/books/music, hitting ${SELF} over,
  ${WANT} to? die of/from embarrassment/shame/laughter/boredom/old/cancer/lung, ${WANT} to? die laughing/happy/old,
  rather die than, take/taking my life back/seriously/in/into/more, take/taking my/your own life back/seriously/into,
  end it/everything with him/her/them/my/a, ending it/everything with him/her/them/my/a, end it here/there/early,
  tired/sick of living/life in/with/at/paycheck/like/here/alone/out, ${WANT} to? stop living in/with/at/like/for,
  point in/of/to living in/with/together/here/there, ${NOT} ${WANT} to? live in/with/at/near/there/here/alone/together,
  ${NOT} ${WANT} to? keep/go/continue on? living in/with/at/here/there, ${CANNOT} go on a/the/vacation/holiday/monday,
  reason/reasons/desire to/for live/living in/with/near/there/here, 5/10/20/five/ten/few/many kms,
  cost/budget/tax/job/hair/grass/paper/wood cutting, sh t/it/i/tty/sh*, bin/run/install/the sh, anorexia/bulimia is/nervosa,
  hurt/hurting/harm/harming/kill/killing ${SELF} in the long, hurting/killing ${SELF} by/with smoking/drinking/eating/working,
  only hurt/hurting ${SELF}, my ed doctor/medication/visit`;
