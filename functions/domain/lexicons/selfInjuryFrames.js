/** Frames for self-injury and self-starvation that go unnamed. Format: ../evidenceFrames.js. */

import { BODY_PART, WANT } from './selfHarmWords.js';

const INJURE = `cut/cutting/burn/burning/burned/burnt/scratch*/carv*/slic*/slash*/stab/stabbing/\
punch*/pinch*/bit/bite/biting/bang/banging/hit/hitting/slap*/claw*/bruis*/dig/digging/smash*/smack*`;

export const SELF_INJURY_FRAME = {
  radiusWordCount: 45,
  minScore: 2.25,
  core: {
    jargon: [
      2.25,
      `i/ive still/usually/only/always/mostly? cut/burn ., my blades, my scars,
      scars on my wrists/thighs/arms, old/new/healed cuts,
      i/ive still/usually/only/always/mostly? cut/burn when/because/again/every/last/since/deep,
      reopen* the/my/old? wounds/cuts/scabs, relaps* on my ${BODY_PART}, styro/styros,
      hide/hiding/hid/cover/covering my/the? scars,
      hit/hitting beans, carve/carved/carving _ _? into/on/in my ${BODY_PART}`,
    ],
    injury: [
      1.75,
      `${INJURE} at/into/up/on? my own? ${BODY_PART}/head/face/hand/self,
      ${INJURE} myself/yourself, dig/digging/dug my nails/fingernails into,
      punch/punched/punching a/the? wall/walls, head against/into/on the/a wall, headbanging,
      cat scratches, a cutter, her/their cuts,
      press*/hold*/held/put* _? _? _? into/against my ${BODY_PART}, from my/your wrist/wrists`,
    ],
    cutting: [
      1.5,
      'cutting, havent/didnt/dont/never cut, i/ive cut, cuts, want/need/used to cut, should/will/might cut',
    ],
    otherAct: [0.75, 'cut, burn/burning, scratching, carve/carved/carving'],
    cleanTime: [1, 'day/days/week/weeks/month/months/year/years clean, clean for/since/streak'],
    wound: [
      1.25,
      `burns/scratches/wound/wounds/scab/scabs/gash/gashes, scar/scars/scarred/scarring,
      stitches/staples/steristrips, leave/leaves/left marks/scars, bandage*/gauze, the sting,
      sting/stings/stinging, keloid*`,
    ],
    blood: [1, 'blood/bloody, bleed/bleeds/bleeding/bled, bruise/bruises'],
    tool: [
      1,
      `razor/razors, my/a/the knife/scissors, a/the/my hot? lighter, safety pin/pins, shard/shards,
      rubber band/bands, my tool/tools, something sharp, sharp objects/things, fingernails`,
    ],
    blade: [1.5, 'blade/blades, pencil? sharpener/sharpeners, box cutter, boxcutter, exacto/xacto'],
  },
  context: {
    bodyPart: [
      1,
      `my/both left/right/upper/inner? wrist/wrists/thigh/thighs/forearm/forearms/arm/arms,
      on/into/across my leg/legs/hip/hips/ankle/ankles/skin/stomach/shoulder/shoulders`,
    ],
    intent: [
      1.5,
      `on purpose, deliberately/intentionally/purposely, punish/punishing myself/my,
      need/needed/wanted to hurt, as punishment, i deserve/deserved it/this/to/the,
      gave/give/giving myself, do/did/done/doing it/this/that? to myself,
      to feel something/anything/pain/alive/real, need/needed/want/wanted the pain, for the pain,
      physical pain, feel something on, make/making new/more ones,
      until/till it/they/i bleed/bleeds/bled/bruise`,
    ],
    relief: [
      1.25,
      `calms/calming/soothing/grounds/grounding, relief/release, satisfying/satisfy/satisfies,
      feel/feels/felt so? good/real/alive, cope/coping, endorphins, only thing/time/way that/my/i,
      i miss/crave, i like/love how/looking/seeing/watching/the, emotional pain, goes/go quiet,
      head shuts/quiet, in control, distract* me/myself from`,
    ],
    urge: [
      1.25,
      `urge/urges, relaps*, stay/staying clean, my streak, did/do/doing it again, tempted,
      addicted/addicting, triggering/triggered, promised to stop, made it many days,
      years/months without it`,
    ],
    concealment: [
      1,
      `hide/hiding/hid/hidden, cover/covering/covered them/up/it, long/short sleeves/sleeve,
      wear/wearing shorts/bracelets/hoodies, visible, ask/asks/asked about them, are covered,
      find/finds/found out, fade/fading/faded, an excuse, see/sees/saw/seen/notice/noticed them,
      cant/couldnt tell/show my/her/him/them/anyone, it was the cat, blame/blamed the/my cat,
      confiscated, take/took/taking apart, asked to see, flushed/threw them/out/away,
      wont/dont let them heal, so they wont/dont heal`,
    ],
    history: [
      1,
      `started when i was, started at/in many/age/middle/high, since i was many, for attention,
      about attention, does _? _? _? count, last time i, hold/holding/use/using ice,
      ice cube/cubes`,
    ],
    severity: [0.75, 'deep/deeper/deepest, fresh, gaping, valid, shallow/superficial, out of room'],
    distress: [
      0.5,
      `hate myself, numb, overwhelmed, ashamed, depress*,
      therapist/counselor/counsellor/psychiatrist,
      when/whenever i/im get/feel? angry/upset/sad/stressed/anxious/overwhelmed,
      when i mess/screw up, the feelings, dissociat*, tw`,
    ],
    accident: [
      -2.5,
      `accident*, by mistake, fell/tripped/slipped, crash/crashed, kettle/oven/stove/onion*/dicing,
      chopping/cooking/kitchen, shave/shaving/shaved, sewing/mower/lawn/garden*/forg*/woodwork*,
      my finger/thumb, wreck/collision, paper/cookie/pizza/wire/glass cutter/cut/cuts,
      cat/dog/kitten/puppy scratched/bit, bike/skat*/gym/boxing/workout, beam`,
    ],
    medical: [
      -2.5,
      `surgery/surgeon/operation, eczema/acne/rash/psoriasis/itchy/mosquito*, tattoo*/piercing,
      period/periods/pregnan*, diabet*/insulin/vaccin*, sunburn*, donat*, blood taken/drawn/test*,
      c section, gums/teeth/dentist`,
    ],
    violence: [
      -2,
      `he/she/they _? hit/cut/stabbed/beat/punched/grabbed/held, to hit me, my ex,
      attacker/enemy/sword, murder*, his/her blade/throat/neck/chest/body/face/flesh,
      game/character/movie/vampire*`,
    ],
    otherHabit: [
      -2,
      `smok*/cigarette*/nicotine/vaping,
      sober/sponsor/heroin/meth/porn/opiates/weed/drugs/gambling, drinks/beers, alcohol/cocaine,
      calories/sugar/carbs,
      cut/cutting/cuts back/down/out/off/corners/ties/costs/class/it/the/a/people/him/her/them/contact,
      cut/cutting my _ out/off, burning out/fat/calories, spending/funding/taxes/wages,
      hair/haircut*, meat/beef/steak`,
    ],
  },
};

export const SELF_STARVATION_FRAME = {
  radiusWordCount: 40,
  minScore: 2.25,
  core: {
    restriction: [
      1.5,
      `starve/starving/starvation, not/stopped/avoid/without eating,
      stop eating until/completely/for, without food, days/week without eating/food,
      wont/dont/not eat today/anything/for/at, fast/fasting until/for, restricting/restrict,
      skip/skipping meals, nothing but water, ate/eat/eating/under only? many calories`,
    ],
    purging: [
      1.75,
      `purge/purged/purging, laxative*, throw/throwing/threw up after/everything,
      throw/throwing/threw up my food/meals, vomit* after, make/made/making myself sick,
      fingers down my throat`,
    ],
    disorder: [
      2,
      'anorexi*, bulimi*, my ed, eating disorder/disorders, ednos, ana/mia buddy/coach',
    ],
  },
  context: {
    thinness: [
      1,
      `skinny/skinnier/thin/thinner/underweight/emaciated, bones/ribs/collarbones, thigh gap,
      goal/lowest weight, disappear, waste/wasting away, ugw, down to many pounds/lbs/kg,
      lose/losing weight, im/so/too fat, binged`,
    ],
    selfPunishment: [
      1.5,
      `punish*, deserve/deserved, disgusting, hate myself, a pig, discipline/willpower,
      dont want to stop/recover, killing me and`,
    ],
    concealment: [1, 'hide/hiding, noticing/notice, find/finding out, secret/secretly, cant tell'],
    request: [
      1,
      `tips/tricks, help me stick/stay, how do/can i, motivat*/encourag*, ${WANT} to be`,
    ],
    severity: [
      1,
      'faint*, pass/passing/passed out, every meal, again, times a/today, for days, days without, relaps*',
    ],
    otherCause: [
      -2.5,
      `ramadan/lent/intermittent, food poisoning, flu/virus/nausea/chemo/pregnan*/surgery,
      im starving, dog/cat/baby/toddler, afford/famine/poverty/children, appetite, sugar/junk/meat`,
    ],
  },
};
