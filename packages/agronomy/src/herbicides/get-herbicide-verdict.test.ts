import { describe, expect, it } from 'vitest';
import { getHerbicideVerdict } from '.';

const FESCUE = { grassScientificNames: ['Festuca arundinacea'], country: 'US' };
const ST_AUGUSTINE = { grassScientificNames: ['Stenotaphrum secundatum'], country: 'US' };

describe('names', () => {
  it.each(['2,4-D', '24d', '2 4 D', '2,4–d amine'])('resolves %s', (name) => {
    expect(getHerbicideVerdict(name, FESCUE)).toMatchObject({
      activeIngredient: '2,4-D',
      verdict: 'recommended',
    });
  });

  it('replaces a brand with its active', () => {
    expect(getHerbicideVerdict('Roundup', FESCUE)).toMatchObject({
      activeIngredient: 'glyphosate',
      verdict: 'avoid',
    });
  });

  it.each(['Weed B Gon', 'dicamba + unlisted active', ''])(
    'does not recommend the uncertain product "%s"',
    (name) => {
      expect(getHerbicideVerdict(name, FESCUE)).toMatchObject({
        verdict: 'check_label',
        causes: ['unknown_product'],
      });
    },
  );

  it.each(['2,4-D + quinclorac', '2,4-D, dicamba and quinclorac'])(
    'judges %s by its strictest part',
    (name) => {
      expect(getHerbicideVerdict(name, ST_AUGUSTINE).verdict).toBe('avoid');
    },
  );
});

describe('lawn grasses', () => {
  it('names only the injured grass of a mix', () => {
    const lawn = { grassScientificNames: ['Festuca arundinacea', 'Cynodon dactylon'] };
    expect(getHerbicideVerdict('triclopyr', lawn).reasons).toEqual(['It injures or kills bermudagrass.']);
  });

  it('treats a genus as all its turf species', () => {
    expect(getHerbicideVerdict('sethoxydim', { grassScientificNames: ['Festuca rubra'] }).verdict).toBe(
      'recommended',
    );
    expect(getHerbicideVerdict('sethoxydim', { grassScientificNames: ['Festuca spp.'] }).verdict).toBe(
      'avoid',
    );
  });

  it('treats a lawn with an unrecognised grass as unknown', () => {
    const lawn = { grassScientificNames: ['Festuca arundinacea', 'Microlaena stipoides'] };
    expect(getHerbicideVerdict('dicamba', lawn)).toMatchObject({
      verdict: 'check_label',
      causes: ['unknown_lawn'],
    });
  });

  it('does not recommend an unsourced safe pair', () => {
    expect(getHerbicideVerdict('quinclorac', { grassScientificNames: ['Lolium multiflorum'] }).verdict).toBe(
      'check_label',
    );
  });
});

describe('location', () => {
  it('is stricter on Australian buffalo than on American St. Augustinegrass', () => {
    expect(getHerbicideVerdict('dicamba', ST_AUGUSTINE).verdict).toBe('check_label');
    expect(getHerbicideVerdict('dicamba', { ...ST_AUGUSTINE, country: 'AU' })).toMatchObject({
      verdict: 'avoid',
      reasons: [expect.stringContaining('buffalo lawns')],
    });
  });

  it('lets the subdivision override the country', () => {
    expect(getHerbicideVerdict('dicamba', { ...FESCUE, subdivision: 'CA-ON' }).reasons).toEqual([
      expect.stringContaining('Ontario'),
    ]);
  });

  it('mentions a national ban when the country is unknown', () => {
    expect(getHerbicideVerdict('clopyralid', { grassScientificNames: ['Lolium perenne'] })).toMatchObject({
      verdict: 'check_label',
      conditions: [expect.stringContaining('US home lawns')],
    });
  });

  it.each(['MSMA', 'Dacthal', 'paraquat'])('rejects %s with no context', (name) => {
    expect(getHerbicideVerdict(name).verdict).toBe('avoid');
  });
});

describe('precautions', () => {
  const getPrecautionText = (name, lawnContext) =>
    getHerbicideVerdict(name, lawnContext).precautions.join(' ');

  it('rules out winter use of imazaquin only on St. Augustinegrass', () => {
    expect(getPrecautionText('imazaquin', ST_AUGUSTINE)).toContain('winter');
    expect(getPrecautionText('imazaquin', { grassScientificNames: ['Zoysia'] })).not.toContain('winter');
  });

  it('warns of other ingredients only for a single active', () => {
    expect(getPrecautionText('dicamba', FESCUE)).toContain('sold mixed');
    expect(getPrecautionText('MCPA + dicamba', FESCUE)).not.toContain('sold mixed');
  });
});

describe('seeding', () => {
  it.each([
    ['dicamba', '2027-03-07', 'avoid'],
    ['dicamba', '2027-03-06', 'recommended'],
    ['dicamba', '2027-05-28', 'avoid'],
    ['dicamba', '2027-05-29', 'recommended'],
    ['prodiamine', '2027-07-01', 'avoid'],
    ['prodiamine', '2027-10-01', 'check_label'],
  ])('on 1 May, rates %s with sowing on %s as %s', (name, seedingDate, expected) => {
    expect(getHerbicideVerdict(name, { ...FESCUE, localDate: '2027-05-01', seedingDate }).verdict).toBe(
      expected,
    );
  });

  it('does not recommend when the interval cannot be computed', () => {
    expect(getHerbicideVerdict('dicamba', { ...FESCUE, seedingDate: '2027-05-01' }).verdict).toBe(
      'check_label',
    );
  });

  it('does not suggest waiting for an active that kills the grass', () => {
    const lawn = { ...FESCUE, localDate: '2027-05-01', seedingDate: '2027-04-20' };
    expect(getHerbicideVerdict('sethoxydim', lawn).reasons).toEqual(['It injures or kills tall fescue.']);
  });
});
