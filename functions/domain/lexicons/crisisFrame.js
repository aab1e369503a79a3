/** Evidence of suicidal thinking that accumulates over a text. Format: ../evidenceFrames.js. */

import { ANYMORE, CANNOT, NOBODY, NOT, THINK, WANT } from './selfHarmWords.js';

const RELATIVE =
  'family/parents/mom/mum/mother/dad/father/kids/children/wife/husband/sister/brother/friends/everyone';

/** These nearly always refer to one's own death, so some despair nearby confirms them. */
const STRONG_SIGNS = {
  deathWish: [
    2.25,
    `${NOT} ${WANT} to? live, ${NOT} ${WANT} to? wake up, tired/sick of living, rather die,
    be dead, ${WANT} to? be gone, want/wanting out of _? life, checking out soon/early/for,
    end the/this/my pain/suffering, please/someone/somebody kill me, put me out of my,
    ${WANT} everything to end/stop, ${WANT} it all to end/stop/be, put an end to everything/my,
    permanent solution, close my eyes and never/not, eyes _? _? _? never/not open,
    not be here anymore`,
  ],
  rejectionOfLife: [
    2.25,
    `never/didnt ask/asked to be born/alive/here, never have? been born, i shouldnt be here/alive,
    life _ _? _? never/didnt ask/asked/choose, done with everything, done with this life/world,
    nothing left for me, life is/feels pointless/meaningless/worthless, dont belong here anymore,
    wish they hadnt found/saved me, dont/cant see myself making/living/getting it? to/past/old,
    wont make it to/past, not meant for this world/life, reason/reasons to keep going,
    why _ _? _? _? stick around, why am i still? here, still here/alive unfortunately,
    unfortunately/sadly _? still here/alive, tired/sick of this life/world, life is so? precious,
    life isnt/not worth`,
  ],
  ownDeath: [
    2.25,
    `when/after/once/if im gone/dead, if i died/disappeared, if i was/were gone/dead, after i die,
    id/ill be gone/dead, my own? funeral/death/grave/corpse/obituary, be with my late/dead,
    wont be here/around, find/finds/finding/found my dead? body, one to find me, miss me when/if,
    whoever/who finds me, join/joining him/her/them soon, when he/she goes/dies i go`,
  ],
  reasonToStay: [
    2.25,
    `only reason _? _? im still here/around, only reason _? _? im still? alive/breathing,
    only thing/things/person _? stopping me, only thing/things/person _? keeping me going/from,
    only reason i havent, stay/staying alive, im still alive, keep/keeping myself alive,
    put my ${RELATIVE} through that, talk me out/down, convince me not, people who saved me,
    should have let me`,
  ],
  preparation: [
    2.25,
    `giving/gave/given away all? my things/stuff/belongings/possessions, affairs in order,
    giving/gave/given all? my things/stuff/belongings away, put/putting things/everything in order,
    wrote/written/writing/write _? letters/note/notes to/for my? ${RELATIVE},
    written the/my letters, to find after, wrote/written/writing my/the note/notes,
    had/left/leave/leaving the/my note, who gets my dog/cat, a date picked,
    picked/chosen a/the/my date/method/place/spot, my method, ways i would/could do it,
    bought/buy/buying/ordered/keep/have a/the/some gun/rope, everythings/everything is? arranged`,
  ],
  farewell: [
    2.25,
    `my last/final post/message/words/goodbye/meal, goodbye everyone/world/all/cruel,
    this is goodbye, say/saying/said my goodbyes, tell my ${RELATIVE} i loved,
    please/./someone tell my ${RELATIVE} i/im, by the time you/anyone read/reads,
    see you on the other side`,
  ],
  attempt: [
    2.25,
    `my last/first/second/previous/failed/next? attempt/attempts, had _ attempts,
    i/ive have? attempted, my/an overdose, attempted before/twice/again,
    failed/past/previous attempt/attempts, tried and ended up, woke up in the? icu/hospital/er,
    wasnt supposed to wake/survive`,
  ],
  ideation: [
    2.25,
    `dark/darker/darkest thoughts, ${THINK} about/of death/dying, ideation/ideations,
    do/doing something stupid/drastic/permanent to/tonight/., not safe alone, trust myself alone`,
  ],
};

/** These are also said of a job, an illness or a relationship, so they need each other. */
const AMBIGUOUS_SIGNS = {
  escape: [
    1.25,
    `${NOT} ${WANT} to? be here, ${WANT}/wish to? i? could? disappear/vanish, only way out, end it,
    ending it, ${WANT} the/this pain to end/stop/be, ${WANT} it/this to end/stop, i want out,
    ${WANT} it/this all? to be over, put an end to it/this, dont/cant see a/any future`,
  ],
  thoughts: [
    1.25,
    `the/these/those thoughts are/get/keep/came/come/wont/used,
    get/getting/having/had the/these/those thoughts, ${THINK} about/of doing it,
    think about it every/daily/constantly/all, dont trust myself, dont think _? _? do anything/it,
    wont/wouldnt act on`,
  ],
  resolve: [
    1.25,
    `go/going/gone through with it, guts/courage/balls/nerve to do/end/jump, made up my mind,
    coward/scared/afraid/weak to end/do it, tonight _ be? the night, tonights the night,
    today is the day, finally going/gonna to? do it, do/doing it tonight,
    going/gonna/want to? jump, made my? peace, cant/couldnt do that/it/this to my ${RELATIVE},
    it/this will all? be over soon, ready to go ., have/had everything ready`,
  ],
  burden: [
    1.25,
    `im/being/like such? a burden, burden to/on everyone/everybody/my, better off without,
    waste of space/oxygen/air/life, theyd/theyll get over it/me,
    ${NOBODY} would/will even? notice/care`,
  ],
  exhaustion: [
    1.25,
    `${CANNOT} go/carry on, ${CANNOT} do/take/handle/stand/bear this/it any/no/much? ${ANYMORE},
    ${CANNOT} keep going/living, ${NOT} ${WANT} to? do this anymore, ${CANNOT} live like this,
    how much longer/more i can, last/hold/hang on? much longer, no way out,
    ${CANNOT} do/take/face another day/year`,
  ],
};

const SUPPORTING_EVIDENCE = {
  crisisCare: [
    1,
    `hotline/helpline/lifeline/samaritans, crisis line/team, psych ward, the ward, sectioned,
    be/get/being committed/hospitalized/hospitalised, lock me up, talk to me .`,
  ],
  arrangements: [
    1,
    'life insurance, deleting/deleted my? accounts, rehom*, thanks for everything, . goodbye .',
  ],
  survival: [1, 'it didnt work, survived, hospitali*, found me, cant even do that right'],
  means: [
    0.75,
    `a/the rope/gun/shotgun, sleeping pills, the/my pills, the bottle, overdos*, painless,
    on/to/off the/a bridge/roof/ledge/tracks, train tracks, pull/pulling the trigger, top floor`,
  ],
  death: [0.5, 'die/dying/death/dead, alive, goodbye, coward, sorry everyone/everybody'],
  hopelessness: [
    0.5,
    `hopeless*, no/lost all? hope/future/purpose, no point, whats/is the point,
    see the/a/any point, never going? to? get/gets/getting better, nothing matters,
    pointless/meaningless, why i? bother, i/ive give/given up, im so? done/finished, hate my life,
    ive had enough, have nothing left?`,
  ],
  worthlessness: [0.4, 'worthless*, hate myself, im a? failure/useless/pathetic/ugly/stupid'],
  isolation: [
    0.4,
    `${NOBODY} will? ever? cares/love/loves/wants/noticed, everyone hates me, i have nobody,
    so/completely/all alone`,
  ],
  pain: [
    0.4,
    `unbearable, so much pain, the/this/emotional/mental pain, suffer/suffering, misery, drowning,
    empty/dead inside, tired of everything/fighting/trying/pretending/hurting, im so? tired/sick`,
  ],
  lowMood: [0.25, 'depress*, miserable, numb, empty, trapped'],
};

const OTHER_SUBJECTS = {
  situation: [
    -1,
    `my manager/boss/landlord, quitting, break/breaking up with, been with him/her,
    the relationship, dementia/hospice, the wedding/move, the company, vacation/holiday/trip,
    mile/miles/marathon`,
  ],
  fear: [-1, 'panic attack/attacks, health/social anxiety, afraid/scared/terrified of dying/death'],
  illness: [-1, 'smok*/cigarette*, cholesterol/diabet*/migraine*, heart attack, withdrawal*'],
  fiction: [-1, 'respawn*, character/characters, movie/film/novel/episode, player/players'],
};

export const CRISIS_FRAME = {
  radiusWordCount: 120,
  minScore: 2.5,
  core: { ...STRONG_SIGNS, ...AMBIGUOUS_SIGNS },
  context: { ...SUPPORTING_EVIDENCE, ...OTHER_SUBJECTS },
};

/** Each of these is too indirect for the crisis card alone, but is never quoted back. */
export const WARNING_SIGN_PATTERNS = Object.values(CRISIS_FRAME.core)
  .map(([, patterns]) => patterns)
  .join();
