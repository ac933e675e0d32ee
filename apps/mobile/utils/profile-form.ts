import {
  BIRTH_YEAR_MESSAGE,
  isPlausibleBirthYear,
  profileSchema,
  type ProfileChange,
  type User,
} from '@shot-analysis/core';
import { z } from 'zod';
import type { Units } from '@/store/preferences';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** NaN for anything but a plain number, with a point or a comma. */
const typedNumber = (text: string) => (/^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN);

export function heightFields(heightCm: number | null) {
  if (heightCm === null) return { heightCm: '', feet: '', inches: '' };
  const inches = Math.round(heightCm / CM_PER_INCH);
  return {
    heightCm: String(heightCm),
    feet: String(Math.floor(inches / INCHES_PER_FOOT)),
    inches: String(inches % INCHES_PER_FOOT),
  };
}

type TypedHeight = ReturnType<typeof heightFields>;

function heightOf({ heightCm, feet, inches }: TypedHeight, units: Units, savedCm: number | null): number | null {
  if (units === 'metric') return heightCm ? Math.round(typedNumber(heightCm)) : null;
  // Inches are coarser than centimetres, so an untouched height is not converted back.
  const saved = heightFields(savedCm);
  if (feet === saved.feet && inches === saved.inches) return savedCm;
  if (!feet && !inches) return null;
  // "5.10" feet could mean two heights.
  if (!/^\d*$/.test(feet)) return NaN;
  return Math.round((Number(feet) * INCHES_PER_FOOT + typedNumber(inches || '0')) * CM_PER_INCH);
}

const typed = z.string().trim();

/** Turns what is typed in Onboarding and Settings into the profile that the server takes. */
export function profileFormSchema(units: Units, savedHeightCm: number | null, now: Date) {
  return profileSchema
    .pick({ displayName: true, hand: true })
    .extend({
      level: z.enum(profileSchema.shape.level.options, 'Choose your level.'),
      birthYear: typed
        .refine(
          (year) => !year || (/^\d{4}$/.test(year) && isPlausibleBirthYear(Number(year), now)),
          BIRTH_YEAR_MESSAGE,
        )
        .transform((year) => (year ? Number(year) : null)),
      heightCm: typed,
      feet: typed,
      inches: typed,
    })
    .transform(({ heightCm, feet, inches, ...profile }, context): ProfileChange => {
      const height = profileSchema.shape.heightCm.safeParse(heightOf({ heightCm, feet, inches }, units, savedHeightCm));
      const message = height.error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message, path: ['heightCm'] });
      return { ...profile, heightCm: height.data };
    });
}

export type ProfileFields = z.input<ReturnType<typeof profileFormSchema>>;

/** A new user's hand and level start unchosen: a wrong guess would skew every score. */
export function profileFields(user: User): Partial<ProfileFields> {
  const { displayName, hand, level, birthYear, heightCm, onboarded } = user;
  return {
    ...(onboarded ? { displayName, hand, level } : { displayName: '' }),
    birthYear: String(birthYear ?? ''),
    ...heightFields(heightCm),
  };
}
