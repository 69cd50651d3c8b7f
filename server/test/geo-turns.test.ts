import { expect, test } from 'vitest';
import { loadTown } from './support/town';

const named = (streets) => Object.fromEntries(Object.entries(streets).map(([way, name]) => [way, { name }]));

test('turns are announced, but not crossings, bends or a change of name', async () => {
  const { turns } = await loadTown(
    `
        x           e---f
    s---a---b---c---d   |
        y       z       g---h
                        |   t
                        w`,
    {
      ways: named({
        sab: 'First',
        bcd: 'Second',
        de: 'Second',
        efgw: 'Second',
        xay: 'Cross',
        cz: 'Close',
        gh: 'Third',
        ht: 'Last',
      }),
    },
  );
  expect(turns('s', 't')).toEqual(['g left Third', 'h right Last', 't arrive Last']);
});

test('a fork is announced unless the way on is plain', async () => {
  const { turns } = await loadTown(
    `
                                        l
    s-------a-------------------b
                    x                   r`,
    { ways: named({ sab: 'Main', ax: 'Main', bl: 'North', br: 'South' }) },
  );
  expect(turns('s', 'l')).toEqual(['b slight_left North', 'l arrive North']);
  expect(turns('s', 'x')).toEqual(['a slight_right Main', 'x arrive Main']);
});

test('a roundabout is driven its own way round, and its exits are counted', async () => {
  const { path, turns } = await loadTown(
    `
            n
            d
    s-----a   c-----e
            b
            u`,
    {
      ways: {
        abcda: { junction: 'roundabout' },
        ...named({ sa: 'West', bu: 'South', ce: 'East', dn: 'North' }),
      },
    },
  );
  expect(path('s', 'n')).toBe('sabcdn');
  expect(['u', 'e', 'n'].map((end) => turns('s', end).slice(0, -1))).toEqual([
    ['a roundabout 1 South'],
    ['a roundabout 2 East'],
    ['a roundabout 3 North'],
  ]);
});

test('crossing to the other carriageway is one U-turn', async () => {
  const carriageway = { name: 'Avenue', oneway: 'yes' };
  const { turns } = await loadTown(
    `
    d---------t---------c
    a---------s---------b`,
    { ways: { asb: carriageway, ctd: carriageway, bc: {}, da: {} }, scale: 0.3 },
  );
  expect(turns('s', 't')).toEqual(['b u_turn Avenue', 't arrive Avenue']);
});

test('a truck turns round only at a dead end', async () => {
  const { turns } = await loadTown('t---s---a---b', { ways: named({ tsa: 'Lane', ab: 'Lane' }) });
  expect(turns('s', 't', 90)).toEqual(['b u_turn Lane', 't arrive Lane']);
});
