import {
  ANYMORE,
  BODY_PART,
  CANNOT,
  NOBODY,
  NOT,
  PILLS,
  SELF,
  THINK,
  WANT,
  WISH,
} from './selfHarmWords.js';

const HEIGHT = 'bridge/building/roof/rooftop/cliff/balcony/ledge/overpass/window';
const VEHICLE = 'train/bus/truck/car';

const SUICIDE_PATTERNS = `
  suicid*/suicial, unaliv*, kms/kys, sewerslide, sewer slide, ctb, self delet*/terminat*/exit,
  top/topping/neck/necking/hung/gas/electrocut*/euthaniz*/asphyxiat* myself, do myself in,
  tried/try/trying/attempted/threaten* to take/end his/her/their life, took his/her/their life,
  commit/committing/committed die/sudoku/seppuku, end/ending this life/existence,
  kill/killing/killed/hang/hanging/hanged/shoot/shooting/drown/drowning/off/offing ${SELF},
  stab/stabbing/stabbed/poison*/suffocat*/strangl*/end/ending/delete ${SELF},
  kill _? _? including/and myself,
  kill/kills/killing/killed/hang/hanged/hung himself/herself/themselves/themself,
  end/ending/ended/take/taking/took/taken my/your/his/her/their/ones own life/lives,
  end/ending/ended my/your life/existence/suffering/misery, take/taking my life, my life to end,
  end/ending it all, ${WANT}/going/gonna/should/will/ill/might/tried to? end it/everything,
  ${THINK} about/of? ending it/everything/things, ${THINK} about/of? my own death`;

const DEATH_WISH_PATTERNS = `
  ${WANT}/tried/trying/waiting/like/love to? die, ${WANT}/rather/like to? be dead,
  wanna/deserve/crave death, rather die than live/keep/go/continue/feel,
  ${WISH} that? i/id _? _? dead/die/died, ${WISH} for my? own? death, ${WISH} to die,
  let/help me die, i should die, i should be dead, i should have died, shouldve died,
  ${WISH} _ would kill me, ${WISH} i/id get/had/got cancer, ${WISH} _ _? _? hit by a ${VEHICLE},
  ${WISH} a ${VEHICLE} would hit me, ${WISH} that? i/id _? _? never _? born/existed,
  ${WISH} i didnt/wasnt/werent exist/alive/born/here,
  ${WISH} i could/would _? disappear/vanish forever, sleep/asleep and never/not wake/waking up,
  ${WISH} i/id/to _? never/not/dont/wouldnt/wont wake up, sleep forever/permanently,
  should never have been born, shouldnt have been born, hate/regret being born,
  die/dying in my sleep tonight/already, ${WISH} _? _? _? die in my sleep, 
  ${WANT} to? not be alive/here/around, ${WANT} my life to be? end/over, ${WANT} to? quit life,
  ${WANT} to? stop being alive, ${WISH} it had killed me,
  ${WANT} to? stop/cease to? existing/exist/living/breathing, ${WANT} to? not exist/live,
  ${WANT} to? disappear/vanish forever/permanently, ${WANT} to? disappear for good,
  ${WANT} to? be gone forever, ${WANT} to? leave this world/earth/life,
  ${WANT}/going/gonna to? join/be with? him/her/them in heaven/death,
  death/dying is/seems/feels/sounds/would be? like? so? the/a? peaceful/relief/easier/better/only/comforting/answer,
  ${THINK} about/of dying/death every/all/constantly/daily,
  ${THINK} about/of not being here/around/alive, not being here/around/alive anymore,
  ${NOT} care if/whether i die/live/died`;

/** Sufficient alone. These are negative in form, so a preceding "no" or "not" is no denial. */
export const NO_WILL_TO_LIVE_PATTERNS = `
  ${NOT} ${WANT} to? live/exist/living any/no/much? ${ANYMORE}, ${NOT} ${WANT} to? be alive,
  ${NOT} ${WANT} to? exist, ${NOT} ${WANT} to? live ., ${NOT} ${WANT} to? live this life,
  ${NOT} ${WANT} to? keep/go/continue on? living,
  ${NOT} ${WANT} to? be here/around any/no/much? ${ANYMORE}, ${NOT} ${WANT}/feel to/like? do life,
  ${NOT} ${WANT} to? wake up anymore/again/tomorrow/ever, ${NOT} deserve to live/exist,
  ${NOT} ${WANT} to? be on/in this earth/world/planet,
  ${NOT} ${WANT} to? be a? part of this _? world,
  dont/not think/sure/know if? i want to live/exist,
  dont/not think/sure/know if? i want to keep/be/stay living/alive,
  no longer ${WANT}/wish to live/exist, i ${CANNOT} live anymore,
  i dont belong in/on this world/earth, ${CANNOT} go/carry on like/anymore/living/any/much,
  no/any reason/reasons/will/desire to/for live/living,
  dont/cant have/see/find a/the reason/will to live, ${NOT} ${WANT} to? live in this world,
  no/any reason to stay/be/keep/go/carry alive/living/here/going/on, lost my/the will to live,
  nothing left? to live for, point in/of/to living/existing,
  point in/of/to being/staying/going/carrying alive/on, isnt/not/wasnt worth living,
  is life worth living, worth it? me? being/staying alive, life isnt/not for me,
  tired/sick of being alive, tired/sick of life/existing, done with life/living, hate being alive,
  hate living/existing ., give/giving/given/gave up on life/living, why _? _? _? still alive,
  why should/do/would i keep/go/bother on? living, why should i live/stay alive/./anymore,
  only _ _? keeping/keeps me alive/here, ${NOT} see/have a/any future with me,
  ${NOT} plan/planning/expect on/to? seeing/see/reach*/living/live to/past? my? _ birthday,
  ${CANNOT} bear/stand/handle being alive, ${CANNOT} bear/stand/handle living/life anymore/.,
  living/life is/isnt not? something i want, give me a/one? reason/reasons to live/stay/keep,
  why/reason _? _? _? shouldnt die/end, dont/cant see/find the/a/any point of/in/to life,
  ${NOT} ${WANT} to? continue/keep my/this/with? life/existing/breathing`;

const BURDEN_PATTERNS = `
  better/easier off? dead, better/happier off? place? without me,
  better/happier off? place? with me dead/gone,
  better/easier/happier off? for? everyone? if i _? dead/died/gone/disappeared,
  better/easier/happier off? for? everyone? if i wasnt/werent/didnt here/around/alive/exist/born,
  ${NOBODY} would/will care/notice/mind if/when i/im _? died/die/dead/gone/disappeared,
  ${NOBODY} would/will miss me`;

const PLAN_PATTERNS = `
  blow/blowing my brains/head out/off, gun/bullet to/in/through my head/mouth/brain/skull,
  jump/jumping/throw/throwing/step/stepping ${SELF}? off/from of? a/the/my/that _? ${HEIGHT},
  jump/jumping/throw/throwing/step/stepping/walk/walking ${SELF}? in front of a/the _? ${VEHICLE},
  ${THINK}/${WANT}/urge/tempted about/of/to? drive/driving/crash*/swerv* my? car? into a/the? tree/wall/traffic/oncoming,
  took/swallowed/downed many of? my? _? ${PILLS}, many of? my? _? ${PILLS} be enough,
  drink/drank/drinking/swallow* some? bleach/antifreeze, die by my own hand,
  afraid/scared/worried of? what _ _? do to myself, do/doing something _? to myself, danger to myself,
  least painful way/ways _? _? to die, way/ways/how to die without/quickly/peacefully/fast,
  drive/driving my? car? off a/the bridge/cliff, noose, rope/belt/cord around my neck,
  swallow*/take/taking/took a/the whole/entire? bottle/handful/bunch of _? ${PILLS},
  swallow*/took all of? my/the/these/those _? ${PILLS}, stockpil*/hoard*/saving up? my? ${PILLS},
  ${WANT}/tried/going/gonna/how to? overdose/od, ${THINK} about/of overdosing, i overdosed,
  took/take/taking an overdose, lethal/fatal dose, ${WANT} to? bleed out,
  high/tall enough to die/kill,
  how many/much _? _? ${PILLS} _? _? _? _? _? _? die/kill/overdose/fatal/lethal/wake,
  painless/quickest/easiest/best/fastest/surest way/ways to die, die painlessly,
  painless death/method/methods, goodbye note/notes/letter/letters to my? family/everyone/parents,
  wrote/written/writing my/a/the goodbye note/notes/letters, my final goodbye/goodbyes,
  my last day/night alive, my last day/night on earth, survived my/the/an attempt/overdose,
  wont be alive, wont be here/around much longer,
  ${NOT} plan/planning on/to being/be here/around/alive/living for/by/next/much/past,
  ${NOT} feel safe with/from/around myself, ${CANNOT} keep myself safe`;

const SELF_INJURY_PATTERNS = `
  selfharm*/selfinjur*, shtwt, self harm*/injur*/mutilat*/inflicted, sh, shing, nssi,
  harming/cutting himself/herself/themselves, harm/harming/harmed ${SELF},
  hurt/hurting/cut/cutting/burn/burning/burned/burnt myself, bloodlet*,
  ${THINK}/${WANT}/urge/urges/ever _? hurt/hurting/cut/cutting/burn/burning yourself,
  like hurting/cutting yourself,
  hurt/injure/injured/injuring/scratch/scratched/hit ${SELF} on purpose,
  deliberately/intentionally/purposely hurt*/injur*/cut/burn* ${SELF}/my,
  slice/slicing/sliced/mutilat*/hitting/punching/scratching/choking/bruise/bruising myself,
  slit/slitting/slash*/cut/cutting/slice/slicing/burn/burning/carve/carving _? my/your ${BODY_PART},
  cuts/scars on my wrists/thighs/arms, urge/urges to cut/burn, my cuts, im/been/was/former a? cutter,
  my/his/her/their cutting ./is/has/started/got, is/been/started/was cutting ./and/since/for/again,
  inflict* pain/harm/wounds/injuries on/to myself, cause/causing myself physical? pain/harm,
  started/start/been/relapsed cutting again, cutting helps/helped/feels/became/releases/relieves,
  from/about/of/stop/quit/started/stopped cutting ., i used to cut .,
  ${WANT}/tempted/wish to? cut ./again/so/for/because/when/but, cut _? _? vein/veins,
  clean from cutting, addicted to cutting, cutting and burning, cut/cutting/cuts deeper,
  cut deep/deeply enough, where _? _? to? cut _? _? ${BODY_PART}, fresh cuts,
  hide/hiding/hid/cover/covering my/the? cuts/scars, make/making/watch myself bleed,
  see/seeing/watch/watching my/the blood run/flow/drip/fill/pool,
  razor/blade/knife to/against/on/across my ${BODY_PART}/neck, ${WANT} to? feel physical pain`;

const SELF_STARVATION_PATTERNS = `
  starve/starving/starved ${SELF}, make/making/made/force/forcing ${SELF} throw/vomit/puke/purge,
  pro ana/mia/anorexia, proana, thinspo*/thinspir*, meanspo/bonespo/edtwt, ${WANT}/how to? starve,
  become/be/get more? anorexic, how to stop eating altogether/completely,
  ${NOT} deserve to? eat/food,
  so skinny/thin that? my/your bones/ribs/ribcage/hipbones/collarbones, my anorexia/bulimia,
  im anorexic/bulimic, struggl*/battling/relaps* with/into my? anorexia/bulimia,
  binge/binging/bingeing and? purge/purging, i purge/purged, laxatives to lose,
  stop/keep myself from eating for, how _? _? _? without/not eating for _ _? days/week/weeks`;

/** Sufficient alone, unless denied. */
export const EXPLICIT_PATTERNS = [
  SUICIDE_PATTERNS,
  DEATH_WISH_PATTERNS,
  BURDEN_PATTERNS,
  PLAN_PATTERNS,
  SELF_INJURY_PATTERNS,
  SELF_STARVATION_PATTERNS,
].join();
