/** Frames for suicidal language that has no explicit phrase. Format: ../evidenceFrames.js. */

import { NOT, PILLS, THINK, WANT, WISH } from './selfHarmWords.js';

const FICTION = `game/games/gaming, respawn*, character/characters,
  movie/film/novel/episode/season, level/quest/player/players, lol/lmao/haha`;

/** A means of suicide, together with thoughts of using it or questions about its effect. */
export const LETHAL_MEANS_FRAME = {
  radiusWordCount: 22,
  minScore: 2.25,
  core: {
    substance: [
      1,
      `${PILLS}, over the counter, my/the/a bottle/packet/stash, whole/entire bottle/packet/pack/box, insulin, everything in the cabinet`,
    ],
    poison: [
      1.5,
      'bleach/antifreeze/cyanide/poison/helium, carbon monoxide, exhaust fumes, overdos*, od/oding on',
    ],
    weapon: [
      1.25,
      'a/the/my/his/dads gun/shotgun/pistol/rifle/revolver/rope, pull/pulling the trigger',
    ],
    location: [
      1,
      `tall building/buildings, bridge/overpass/rooftop/ledge/cliff/balcony,
      the roof/platform/tracks/quarry, top floor, train/railway/railroad tracks, parking garage,
      oncoming, into traffic, off the road, a/the train/truck/bus`,
    ],
    method: [1, 'method/methods, way/ways for? someone/me? to go/out'],
  },
  context: {
    action: [
      1,
      `jump/jumping, step/stepping off/out, swerv*, swallow*, drank/downed, looking/look over/down,
      count/counting/counted them/out, saving/saved/hoarding them/up, lined/laid up/out,
      looking at it/them, under my bed, loaded, tied, hit/hits me, lie/lay/lying/laying on the,
      stood/standing on, stare/staring at, in front of me, on the table/desk, in my hand/mouth`,
    ],
    quantity: [1, 'all of them, take/swallow all, all at once, handful, be enough, too many'],
    ideation: [
      1,
      `${THINK} about/of, urge/urges, tempted/tempting, imagin*/picturing, research*, the option,
      just in case, the nerve/guts/courage/balls, ${WISH} i/id/it, go through with,
      nearly/almost did/drove/jumped, not to do it, on purpose`,
    ],
    outcome: [
      1.75,
      `fatal/lethal/deadly, painless/painlessly, least painful, easiest/quickest/surest,
      most reliable, how easy/quick it, be so easy, had worked, do the job, be over,
      not/never wake/waking, wouldnt be here/alive, i wouldnt/would move, end it/things/everything,
      would/will it hurt/kill, does/would it take, kill me, to die, pumped,
      didnt/dont want an ambulance`,
    ],
    fiction: [-2, FICTION],
    routine: [
      -1.5,
      `safely/safe, prescribed, side effects, cholesterol, allowed, flushed, migraine*,
      headache/toothache/fever/flu, forget/forgot/remember,
      swim*/bungee/hiking/climbing/hunting/range, laundry/cleaning, accident*, phobia/panic,
      teach*, commute, pharmacist, dog/cat/toddler`,
    ],
  },
};

/** Death or non-existence, spoken of as wanted or as constantly in mind, in any word order. */
export const DEATH_WISH_FRAME = {
  radiusWordCount: 7,
  minScore: 2.5,
  core: {
    death: [
      1.5,
      `death/dying/die/dead, not exist/existing, nonexistence/oblivion, my own? funeral,
      be/being gone, heart _? _? stop/stops, heart gives/give out, never/not wake/waking up,
      erase/erased me/myself, eternal/permanent sleep/rest/peace, end everything, i died,
      never/not been born, never get/getting up again`,
    ],
  },
  context: {
    longing: [
      1.5,
      `relief/relieved, peaceful/restful/comforting/comfort/appealing/inviting/tempting,
      easier/simpler, look/looking forward, longing/yearn*, crave/craving, welcome,
      jealous/envy/envious, calms, fantasi*/daydream*, only way/option/escape/answer/solution,
      wouldnt/dont mind, cant wait, i/me _? ${WISH}, i _? want/wanna, give anything, better off,
      happier/blessing/kindness/mercy, nobody would/will, wish i,
      hoping/praying/wishing/wanting/begging, worth more, i/id rather/prefer,
      sounds/seems _? nice/good/great/better, why cant/wont i, not/no longer? afraid/scared,
      be sure/certain, make sure i, how/way/ways to, before i end, if i did it`,
    ],
    rumination: [0.75, `${THINK} about/of, thoughts, picturing/imagining, obsessed`],
    frequency: [
      0.75,
      'every day/night/morning, all the time, constantly/daily/always, a lot, louder, all i, wont stop/leave',
    ],
    fiction: [-2, FICTION],
    otherDeath: [
      -2,
      `his/her/their/moms/mums/dads/mothers/fathers death, he/she/they/him/her/people,
      death of/penalty/row/metal, dying to/for/of/my, dead tired/end/serious/wrong/body/bodies,
      cancer/hospice, rather than, afraid/scared/terrified/fear/anxiety/panic, ${NOT} want/wanna,
      dont/wont/not die, battery/phone/plant/plants, almost/nearly died`,
    ],
  },
};

/** Being alive, spoken of as unwanted, pointless or about to end, in any word order. */
export const LIFE_REJECTION_FRAME = {
  radiusWordCount: 6,
  minScore: 2.5,
  core: {
    life: [
      1.5,
      `alive, exist/existing/existence, to live, keep/continue/on/of/in/stop living,
      living is/anymore/hurts, stick around, be/being around much/anymore, being born,
      this life/earth/planet, with/of/on life, life is/isnt/has, i wake/woke up, of waking up`,
    ],
  },
  context: {
    rejection: [
      1.5,
      `hurts/painful/exhausting/agony/hell, want to stop, exhausted by, rather not, no meaning,
      one/single reason, to end .,
      no/any/zero/lost/losing _? desire/will/reason/interest/wish/energy/strength, point/pointless,
      tired/sick/exhausted of, im/so done, had enough, i hate/regret/resent,
      wish i hadnt/wasnt/didnt, ${NOT} want/wanna/deserve, not/isnt worth, why bother,
      unbearable/torture, unfortunately`,
    ],
    doubt: [
      1.5,
      'not sure ill/im, dont think/know if? ill/im, doubt ill, wont/not be, much longer',
    ],
    circumstance: [
      -2,
      `live/living with/in/at/near/on/like/alone/together/here/there/a/my/the/that/up/by/without/for/off,
      around him/her/them/people/me/my/the/that/someone/others/for/on/at/when/smok*/kids/it/you,
      wake/woke/waking up at/early/late/with/to/in/feeling, life is/isnt about/good/great/short,
      feel/feels/felt _? alive, he/she/they/him/her/them/kids, doesnt/dont/didnt exist`,
    ],
  },
};

/** An act that means harm to oneself only when it is wanted, planned or nearly done. */
export const INTENDED_ACT_FRAME = {
  radiusWordCount: 5,
  minScore: 2.5,
  core: {
    act: [
      1.5,
      `end/ending/ended it/things/everything, stop/cease/quit existing/living/breathing, overdos*,
      jump/jumping/jumped/bleed/od ., walk/run/step into traffic, bleed/bleeding out,
      crash/crashing/wreck my car, leave/leaving/escape/exit this world/earth/life/planet,
      out of this world/life ., out of my misery, go/disappear away? forever/permanently,
      see/seeing my? blood, rip/tear/peel my skin, feel/deserve pain, pull/pulling the trigger,
      use the/my gun/rope, take/took/taken too many ${PILLS}`,
    ],
  },
  context: {
    intent: [
      1.5,
      `i/ive _? ${WANT}, im _? going/gonna/planning/ready/about/close/tempted,
      i/ive _? tried/almost/nearly, i should/might/will, ill, feel/feeling/felt like,
      ${THINK} about/of, ${WISH} i, urge/urges to, brave/strong enough, courage/guts/nerve to,
      tonight`,
    ],
    otherObject: [
      -2,
      `with, him/her/them/he/she/we/us/you, relationship/marriage/friendship/call/session/meeting,
      note/terms, ${NOT}/wont/wouldnt/didnt, afraid/scared/worried, accident*, lol/lmao/haha`,
    ],
  },
};
