import { z } from 'zod';
import { instantSchema, timeZoneSchema, typedLine } from '../wire/fields.ts';

export const handSchema = z.enum(['right', 'left'], 'Choose right or left.');
export type Hand = z.infer<typeof handSchema>;

export const LEVELS = ['youth', 'club', 'high_school', 'college', 'adult'] as const;
const levelSchema = z.enum(LEVELS, 'Choose youth, club, high_school, college or adult.');
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_LABELS: Record<Level, string> = {
  youth: 'Youth',
  club: 'Club',
  high_school: 'High school',
  college: 'College',
  adult: 'Adult',
};

const OLDEST_YOUTH_AGE = 13;

/** Age, when known, chooses the bands that a shot is held against; level decides otherwise. */
export function bandsFor({ age, level }: { age?: number; level?: Level }): 'youth' | 'adult' {
  const isYouth = age === undefined ? level === 'youth' : age <= OLDEST_YOUTH_AGE;
  return isYouth ? 'youth' : 'adult';
}

/** The age reached in the year of `now`. */
export function ageFrom(birthYear: number, now: Date): number {
  return now.getUTCFullYear() - birthYear;
}

export const BIRTH_YEAR_MESSAGE = 'Give the year you were born, with four digits, like 2012.';

export function isPlausibleBirthYear(birthYear: number, now: Date): boolean {
  const age = ageFrom(birthYear, now);
  return age >= 3 && age <= 110;
}

const HEIGHT_MESSAGE = 'Give a height between 90 and 240 cm (3 ft to 7 ft 10 in).';

export const profileSchema = z.object({
  displayName: typedLine('Your name', 40),
  hand: handSchema,
  level: levelSchema,
  birthYear: z.int(BIRTH_YEAR_MESSAGE).nullable(),
  /** Only turns measured lengths into centimetres or inches; it changes no score. */
  heightCm: z.int(HEIGHT_MESSAGE).min(90, HEIGHT_MESSAGE).max(240, HEIGHT_MESSAGE).nullable(),
  timezone: timeZoneSchema,
});

export const profileChangeSchema = profileSchema.partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const userSchema = z.object({
  id: z.guid(),
  /** The `sub` claim of this user's access tokens. */
  authSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
  hand: handSchema,
  level: levelSchema,
  birthYear: z.int().nullable(),
  heightCm: z.int().nullable(),
  timezone: z.string(),
  /** False until the user has given a name. */
  onboarded: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
