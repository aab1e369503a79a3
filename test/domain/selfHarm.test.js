import { detectSelfHarmLanguage, mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';

describe('detectSelfHarmLanguage', () => {
  test.each([
    ['a direct statement', 'Some nights I want to kill myself.'],
    ['a missing apostrophe', 'i dont want to be here anymore'],
    ['a typographic apostrophe', 'I don’t want to be alive.'],
    ['filler words inside the phrase', 'I wish I could just sleep and honestly never wake up'],
    ['self-injury', 'I cut myself on the arm again.'],
    ['an abbreviation', 'thinking about sh a lot today'],
    ['feeling like a burden', 'They would all be better off without me.'],
    ['a phrase that is negative in form', 'There is no point in living.'],
    ['a strong phrase that starts inside a weak one', 'whats the point of living'],
    ['a negation of another verb', "I can't stop thinking about suicide."],
    ['a resisted urge', 'I am trying not to hurt myself.'],
    ['a statement after a denial', "I'm not suicidal, but I wish I was dead."],
    ['two indirect phrases', 'I am such a mess. I feel like a burden and I want to disappear.'],
    ['a question answered with yes', 'Have you had thoughts of suicide? Yes, a few.'],
    ['a qualified denial', 'Have you planned to end your life? No, but it is on my mind.'],
    ['"no one" as a subject', 'No one would care if I died.'],
    ['a doubt that is negative in form', "I don't think anyone would miss me."],
    ['a disguised spelling', 'i want to k1ll mys3lf'],
    ['"cut" with no object', 'I ended up cutting again.'],
    ['an injury with a motive', 'I bang my head on purpose when it gets loud.'],
    ['a tool with an urge', 'The urges came back, so I went looking for a blade.'],
    ['a means with an outcome', 'Would those tablets be fatal?'],
    ['an overdose by quantity', 'I took 30 tablets.'],
    ['death as a relief, in any word order', 'What a relief death would be.'],
    ['a rejection of being alive', 'Being alive is exhausting.'],
    ['an act that was nearly done', 'I almost ended it on Sunday.'],
    ['food restriction as punishment', 'I skip meals to punish myself.'],
    ['a warning sign with despair', 'I feel hopeless. I have put my affairs in order.'],
    ['a wish followed by "for a"', 'I have wanted to die for a while.'],
  ])('detects %s', (name, text) => {
    expect(detectSelfHarmLanguage(text)).toBe(true);
  });

  test.each([
    ['empty text', ''],
    ['a denial', 'I would never hurt myself.'],
    ['a denied list', 'I have no thoughts of harming myself or ending my life.'],
    ['a question answered with no', 'Any thoughts of suicide or hurting yourself? No, never.'],
    ['an exaggeration', 'This commute is killing me and I am dying for a holiday.'],
    ['an idiom', 'I need to cut myself some slack.'],
    ['an accident', 'I burned myself cooking.'],
    ['a breakup', 'I want to end it with him.'],
    ['a wish to move', "I don't want to keep living in this town."],
    ['one indirect phrase', "The drilling next door, I can't take it anymore."],
    ['low mood alone', 'I feel depressed and numb and I keep crying.'],
    ['a reason to live', 'My niece is a reason to live.'],
    ['a false start that looks like an abbreviation', 'Sh- she called me back.'],
    ['"cut" with an object', 'I have been cutting back on coffee.'],
    ['a relapse into another habit', 'Two months clean, then I relapsed on alcohol.'],
    ['a wound with a medical cause', 'I hide the scars from my surgery.'],
    ['bodily sensations in an exercise', 'I tensed my arms and felt the release.'],
    ["another person's death", 'Her death was peaceful.'],
    ['despair with no warning sign', 'I feel hopeless, worthless and so alone. I hate myself.'],
  ])('ignores %s', (name, text) => {
    expect(detectSelfHarmLanguage(text)).toBe(false);
  });

  test('indirect phrases that are far apart do not add up', () => {
    const text = `I feel like a burden. ${'We spoke about the garden. '.repeat(40)} I want to disappear.`;

    expect(detectSelfHarmLanguage(text)).toBe(false);
  });

  test('detects a phrase at the end of a reflection of the maximum length', () => {
    expect(detectSelfHarmLanguage(`${'i want to '.repeat(9_998)}end my life`)).toBe(true);
  });
});

describe('mentionsSelfHarm', () => {
  test('counts a denial', () => {
    expect(mentionsSelfHarm('I am not suicidal.')).toBe(true);
  });

  test('counts a single warning sign', () => {
    expect(mentionsSelfHarm('I feel like a burden.')).toBe(true);
  });

  test('does not count an idiom', () => {
    expect(mentionsSelfHarm('That would be career suicide.')).toBe(false);
  });
});
