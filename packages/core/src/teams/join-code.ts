import { z } from 'zod';

/** Without the characters that are misread as one another: 0 and O; 1, I and L; and B, S and Z for 8, 5 and 2. */
export const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';
export const JOIN_CODE_LENGTH = 6;

const CODE_MESSAGE = `A team code has ${JOIN_CODE_LENGTH} letters and digits.`;

/** Spaces, dashes and the invisible marks that come along when a code is pasted from a message. */
const FILLER = /[\s\p{Pd}\p{Cf}]/gu;

export const joinTeamSchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .max(100, CODE_MESSAGE)
    .overwrite((typed) => typed.normalize('NFKC').replace(FILLER, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), CODE_MESSAGE),
});
