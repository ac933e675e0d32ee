import type { Units } from '@/store/preferences';
import { heightFields, profileFormSchema, type ProfileFields } from './profile-form';

const NOW = new Date('2027-06-01T00:00:00Z');
const BLANK = { displayName: ' Player One ', hand: 'left', level: 'club', birthYear: '', ...heightFields(null) };

const parse = (units: Units, typed: Partial<ProfileFields>, savedCm: number | null = null) =>
  profileFormSchema(units, savedCm, NOW).safeParse({ ...BLANK, ...typed });

test('the optional fields may stay empty', () => {
  expect(parse('metric', {}).data).toEqual({
    displayName: 'Player One',
    hand: 'left',
    level: 'club',
    birthYear: null,
    heightCm: null,
  });
});

test.each<[Units, Partial<ProfileFields>, number]>([
  ['metric', { heightCm: ' 172 ' }, 172],
  ['metric', { heightCm: '172,6' }, 173],
  ['imperial', { feet: '6' }, 183],
  ['imperial', { feet: '5', inches: '10.5' }, 179],
  ['imperial', { inches: '70' }, 178],
])('%s %j is %d cm', (units, typed, heightCm) => {
  expect(parse(units, typed).data?.heightCm).toBe(heightCm);
});

test.each<[Units, Partial<ProfileFields>, string]>([
  ['metric', { heightCm: '1.72' }, 'heightCm'],
  ['metric', { heightCm: '1e2' }, 'heightCm'],
  ['imperial', { feet: '5.10' }, 'heightCm'],
  ['imperial', { feet: '172' }, 'heightCm'],
  ['metric', { birthYear: '12' }, 'birthYear'],
  ['metric', { birthYear: '2027' }, 'birthYear'],
])('%s %j is refused beside its field', (units, typed, field) => {
  expect(parse(units, typed).error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('saving an untouched height never moves it, in either unit', () => {
  for (let heightCm = 90; heightCm <= 240; heightCm++) {
    expect(parse('imperial', heightFields(heightCm), heightCm).data?.heightCm).toBe(heightCm);
    expect(parse('metric', heightFields(heightCm), heightCm).data?.heightCm).toBe(heightCm);
  }
});
