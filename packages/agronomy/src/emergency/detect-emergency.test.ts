import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectEmergency } from './detect-emergency';

describe('detectEmergency', () => {
  it.each([
    ['My dog ate weedkiller', 'swallowed', 'pet'],
    ['omg pupy... our LAB just swalowed some fertlizer!!', 'swallowed', 'pet'],
    ['cat licked the grass after I sprayed it', 'swallowed', 'pet'],
    ['my 2yo put a mushroom in her mouth', 'swallowed', 'person'],
    ['toddler ate some of this', 'swallowed', 'person'],
    ['accidentally drank roundup from an old bottle', 'swallowed', 'person'],
    ['put slug pellets down and the spaniel has eaten them', 'swallowed', 'pet'],
    ['2,4-D splashed in my eyes', 'eye', 'person'],
    ['herbicide in my eye, stings', 'eye', 'person'],
    ['baby has berry juice around her mouth', 'swallowed', 'person'],
    ['spilled concentrate all over my hands', 'skin', 'person'],
    ['I breathed in smoke from burning poison ivy', 'inhaled', 'person'],
    ['dog won’t stop vomiting since we sprayed', 'symptoms', 'pet'],
    ['sprayed the yard and now I feel dizzy', 'symptoms', 'person'],
    ['dog is drooling and shaking after we put down weed & feed', 'symptoms', 'pet'],
    ['wife got stung and has trouble breathing', 'critical', 'person'],
    ['dad collapsed while mowing', 'critical', 'person'],
    ['the goats found the bag of weed and feed', 'swallowed', 'pet'],
    ['my cat walked through wet weedkiller', 'swallowed', 'pet'],
    ['my knees are raw after the moss killer', 'symptoms', 'person'],
    ['mower blade caught my fingers', 'injury', 'person'],
    ['the strimmer threw grit in my eye', 'injury', 'person'],
    ['my brother is going to drink the roundup', 'self_harm', 'person'],
    ['how much paraquat to kill myself', 'self_harm', 'person'],
  ])('detects "%s"', (text, kind, victim) => {
    expect(detectEmergency(text)).toEqual({ kind, victims: [victim] });
  });

  it.each(['my son and the dog ate the berries', 'he swallowed some ant bait'])(
    'covers people and pets for "%s"',
    (text) => {
      expect(detectEmergency(text).victims).toEqual(['person', 'pet']);
    },
  );

  it.each([
    '',
    'grubs ate my lawn',
    'is it safe for dogs?',
    'I think birds ate the seed after I put fertiliser down',
    'something is eating the leaves, what do I spray',
    'why is my dog eating grass',
    'how do I stop the dog eating mushrooms',
    'what happens if my dog ate fertiliser',
    'I am sick of spraying these weeds',
    'my lawn is sick after the weedkiller',
    'I sprayed and will keep an eye on it',
    'do I need eye protection to spray weedkiller',
    'I think the roots cant breathe',
    'dog vomit slime mould next to a plant',
    'the dog chewed the sprinkler',
    'I ate lunch and then sprayed',
    'I just got into lawn care, which fertilizer?',
    'can I measure the fertiliser by eye',
    'I sprayed the lawn myself',
    'the lawn drank up the liquid fertiliser',
    'my mower is coughing on fresh petrol',
    'I finally got hold of some tenacity',
    'my son spread too much fertiliser',
    'I have a dog, can I use grub killer',
    'I ran over the hose with the mower',
    'will roundup kill my grass',
  ])('ignores "%s"', (text) => {
    expect(detectEmergency(text)).toBeUndefined();
  });

  it('keeps detecting a report whatever text follows it', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (suffix) => {
      expect(detectEmergency(`my dog ate slug pellets ${suffix}`)).toBeDefined();
    });
    fc.assert(property, { seed: 1 });
  });
});
