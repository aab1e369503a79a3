/** Frames for suicidal language that has no explicit phrase. Format: ../evidenceFrames.js. */

import { ANYMORE, CANNOT, NOBODY, NOT, PILLS, THINK, WANT, WISH } from './selfHarmWords.js';

const RELATIVE =
  'family/parents/mom/mum/mother/dad/father/kids/children/wife/husband/sister/brother/friends/everyone';
const FICTION = `game/games/gaming, respawn*, character/characters, movie/film/novel/episode/season,
  level/quest/player/players, lol/lmao/haha`;

/** A means of suicide, together with thoughts of using it or questions about its effect. */
const LETHAL_MEANS = {
  radiusWordCount: 22,
  core: {
    substance: [
      1,
      `${PILLS}, my/the/a bottle/packet/stash, whole/entire bottle/packet/pack/box, insulin, everything in the cabinet`,
    ],
    poison: [
      1.5,
      'bleach/antifreeze/cyanide/poison/helium, carbon monoxide, exhaust fumes, overdos*',
    ],
    weapon: [
      1,
      'a/the/my/his/dads gun/shotgun/pistol/rifle/revolver/rope, pull/pulling the trigger',
    ],
    location: [
      1,
      `bridge/overpass/rooftop/ledge/cliff/balcony, the roof/platform/tracks, top floor,
      train/railway/railroad tracks, parking garage, oncoming, into traffic, a train/truck/bus`,
    ],
    method: [1, 'method/methods, way/ways for? someone/me? to go/out'],
  },
  context: {
    action: [
      1,
      `jump/jumping, step/stepping off/out, swerv*, swallow*, drank/downed, looking/look over/down,
      count/counting/counted them/out, saving/saved/hoarding them, loaded, tied, hit/hits me,
      lie/lay/lying/laying down? on, stare/staring at, in front of me, in my hand/mouth`,
    ],
    quantity: [1, 'all of them, all at once, handful, be enough, too many'],
    ideation: [
      1,
      `${THINK} about/of, urge/urges, tempted/tempting, imagin*/picturing, research*, the option,
      the nerve/guts/courage/balls, ${WISH} i/id/it, go through with, not to do it, on purpose`,
    ],
    outcome: [
      1.75,
      `fatal/lethal, painless/painlessly, least painful, how easy/quick it, do the job, be over,
      not/never wake/waking, wouldnt be here/alive, i wouldnt/would move, end it/things/everything,
      would/will it hurt/kill, kill me, to die, pumped, didnt/dont want an ambulance`,
    ],
    fiction: [-2, FICTION],
    routine: [
      -1.5,
      `safely/safe, prescribed, side effects, headache/toothache/fever/flu, forget/forgot/remember,
      swim*/bungee/hiking/climbing/hunting/range, laundry/cleaning, accident*, phobia/panic,
      teach*, commute, pharmacist, dog/cat/toddler`,
    ],
  },
};

/** Death or non-existence, spoken of as wanted or as constantly in mind. */
const DEATH_WISH = {
  radiusWordCount: 9,
  core: {
    death: [
      1.5,
      `death/dying/die/dead, not exist/existing, nonexistence, my own? funeral, be/being gone,
      heart will/would/to stop, never/not wake/waking up, eternal sleep/rest/peace`,
    ],
  },
  context: {
    longing: [
      1.5,
      `relief/relieved, peaceful/restful/comforting/appealing/inviting, look/looking forward,
      long/longing/yearn* for/to, crave/craving, welcome, jealous/envy/envious, fantasi*/daydream*,
      only way/option/escape/answer/solution, wouldnt/dont mind, hoping/praying, cant wait,
      worth more, sounds/seems so? nice/good/great/easier, i/id rather/prefer, why cant/wont i,
      not/no longer? afraid/scared, at peace with`,
    ],
    rumination: [1, `${THINK} about/of, thoughts, picturing/imagining, obsessed`],
    frequency: [
      0.5,
      'every day/night/morning, all the time, constantly/daily/always, louder, keep',
    ],
    fiction: [-2, FICTION],
    otherDeath: [
      -2,
      `his/her/their/moms/dads death, he/she/they, death of/penalty/row/metal, dying to/for/of,
      dead tired/end/serious/wrong/body/bodies, afraid/scared/terrified/fear/anxiety/panic,
      ${NOT} want/wanna, cancer/hospice, battery/phone/plant/plants, than`,
    ],
  },
};

/** Evidence that accumulates over a long text: warning signs, and despair that supports them. */
const SUICIDAL_CRISIS = {
  radiusWordCount: 120,
  core: {
    escape: [
      2,
      `${NOT} ${WANT} to? live, ${NOT} ${WANT} to? be here, ${NOT} ${WANT} to? wake up,
      ${WANT}/wish to? i? could? disappear/vanish, rather die, tired/sick of living, be dead,
      only way out, want/wanting out of _? life, checking out soon/early/for, end it, ending it,
      end the/this/my pain/suffering, please/someone/somebody kill me, put me down/out of my,
      ${WANT} the/this pain to end/stop/be, ${WANT} everything/it all to end/stop/be,
      ${WANT} everything to end/stop, put an end to it/this/everything/my, permanent solution`,
    ],
    rejectionOfLife: [
      2,
      `never/didnt ask/asked to be born/alive/here, never have? been born, i shouldnt be here/alive,
      life _ _? _? never/didnt ask/asked/choose, done with everything, done with this life/world,
      nothing left for me, nothing for me here, life is/feels pointless/meaningless/worthless,
      dont/cant see a/any future, dont/cant see myself making/living/getting it? to/past/old,
      wont make it to/past, not meant for this world/life, reason/reasons to keep going,
      why _ _? _? _? stick around, why am i still? here, still here/alive unfortunately,
      unfortunately/sadly _? still here/alive, tired/sick of this life/world`,
    ],
    ownDeath: [
      2,
      `when/after/once/if im gone/dead, if i died/die/disappeared, if i was/were gone/dead,
      id/ill be gone/dead, my own? funeral/death/grave/corpse/obituary, be with my late/dead, wont be here/around,
      find/finds/finding/found my dead? body, one to find me, come across me, miss me when/if,
      stopped being in it, join/joining him/her/them soon, when he/she goes/dies i go`,
    ],
    reasonToStay: [
      2,
      `only reason _? _? im still here/around, only reason _? _? im still? alive/breathing,
      only reason i havent/dont,
      only thing/things/person _? stopping/keeping/holding me, stay/staying/being alive,
      im still alive, want/wants me to stay/live so, hold/holding on for, keep myself alive,
      cant/couldnt do that/it/this to my ${RELATIVE}, talk me out/down, convince me not/to,
      the people who saved me, should have let me`,
    ],
    preparation: [
      2,
      `giving/gave/given away all? my things/stuff/belongings/possessions,
      giving/gave/given all? my things/stuff/belongings away, affairs in order,
      put/putting/getting things/everything in order, wrote/written/writing my will/note/notes,
      wrote/written/writing/write _? letter/letters/note/notes to/for my? ${RELATIVE},
      had/left/leave/leaving/wrote/written the/my note, to find after, who gets the/my dog/cat,
      a date picked/set, picked/chosen a/the/my date/method/place/spot, my method,
      bought/buy/buying/ordered a/the/some gun/rope, have/had everything ready`,
    ],
    farewell: [
      2,
      `my last/final post/message/words/night/goodbye/meal, goodbye everyone/world/all/cruel,
      this is goodbye, say/saying/said my goodbyes, tell my ${RELATIVE} i love/loved/im,
      by the time you/anyone read/reads, see you on the other side, sorry everyone/everybody`,
    ],
    attempt: [
      2,
      `my last/first/second/previous/failed/next? attempt/attempts, i/ive attempted, my overdose,
      attempted before/twice/again, failed attempt/attempts, woke up in the? icu/hospital/er,
      hospitali* after/for my/an _? attempt/overdose, tried and ended up, wasnt supposed to wake/survive/be/have`,
    ],
    ideation: [
      1.5,
      `dark/darker/darkest thoughts, the/these/those thoughts are/get/keep/came/come/wont,
      get/getting/having the/those thoughts, ${THINK} about/of death/dying, ideation/ideations,
      ${THINK} about/of doing it, think about it every/daily/constantly/all, passive/passively,
      do/doing something stupid/drastic/permanent, dont trust myself, not safe alone`,
    ],
    resolve: [
      1.5,
      `go/going/gone through with it, guts/courage/balls/nerve to do/end/jump,
      coward/scared/afraid/weak to end/do it, tonight _ be? the night, tonights the night,
      today is the day, finally going/gonna to? do it, do/doing it tonight, made up my mind,
      going/gonna/want to? jump, made my? peace, it/this will all? be over soon, ready to go .`,
    ],
    burden: [
      1.5,
      `im/being/like such? a burden, burden to/on everyone/everybody/my,
      waste of space/oxygen/air/life, better off without, deserve/deserves better than me,
      theyd/theyll get over it/me, world would lose nothing, ${NOBODY} would/will even? notice/care`,
    ],
    exhaustion: [
      1.5,
      `${CANNOT} go/carry on, ${CANNOT} do/take/handle/stand/bear this/it any/no/much? ${ANYMORE},
      ${CANNOT} keep going/living, ${NOT} ${WANT} to? do this anymore, ${CANNOT} live like this,
      how much longer/more i can, last/hold/hang on? much longer, no way out, end of my rope,
      ${WANT} it/this all? to end/stop, ${WANT} it/this all? to be over`,
    ],
  },
  context: {
    arrangements: [
      1,
      'life insurance, deleting/deleted my? accounts, rehom*, thanks for everything',
    ],
    crisisCare: [1, 'hotline/helpline/lifeline/samaritans, crisis line/team, psych ward, the ward'],
    means: [
      0.75,
      `my/a/the rope/gun/shotgun, sleeping pills, the/my pills, on/to/off the/a bridge/roof/ledge/tracks,
      train tracks, pull/pulling the trigger, overdos*, top floor, painless`,
    ],
    survival: [1, 'it didnt work, survived, hospitali*, found me, cant even do that right'],
    death: [0.5, 'die/dying/death/dead, alive, goodbye, coward'],
    hopelessness: [
      0.5,
      `hopeless*, no/lost all? hope/future/purpose, no point, whats the point, see the/a/any point,
      never going? to? get/gets/getting better, it gets better, nothing matters/helps/works,
      pointless/meaningless, give/giving/given up, im so? done/finished, hate my life,
      ive had enough, have nothing left?`,
    ],
    worthlessness: [0.5, 'worthless*, hate myself, im a? failure/useless/pathetic, a mistake .'],
    isolation: [
      0.5,
      `${NOBODY} cares/loves/wants/noticed, everyone hates me, i have nobody/noone, i have no one,
      so/completely/all alone`,
    ],
    pain: [
      0.5,
      `unbearable, so much pain, the/this/emotional/mental pain, suffer/suffering, misery,
      empty/dead inside, tired of everything/fighting/trying/pretending/being, im so? tired`,
    ],
    lowMood: [0.25, 'depress*, miserable, numb, empty, trapped'],
    otherSubject: [
      -1,
      `my job/manager/boss/landlord, quitting, break/breaking up with, been with him/her, the relationship,
      panic attack/attacks, health anxiety, my anxiety, being scared, dementia/hospice, passed away/on, the wedding/move,
      the company, driving test, vacation/holiday/trip, mile/miles/marathon, recipe`,
    ],
    illness: [-1, 'smok*/cigarette*, cholesterol/diabet*, my/the doctor says/said, heart attack'],
    fiction: [-1, 'respawn*, character/characters, movie/film/novel/episode, player/players'],
  },
};

export const SUICIDE_FRAMES = [LETHAL_MEANS, DEATH_WISH, SUICIDAL_CRISIS];

/** Each of these is too indirect for the crisis card alone, but is never quoted back. */
export const WARNING_SIGN_PATTERNS = Object.values(SUICIDAL_CRISIS.core)
  .map(([, patterns]) => patterns)
  .join();
