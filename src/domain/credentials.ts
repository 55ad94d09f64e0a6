import {Buffer} from 'buffer';
import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = 72;
export const RESET_CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an address like name@example.com.',
    }),
  )
  .refine(
    email => /^[ -~]*$/.test(email),
    'Use an address without accents or other special letters.',
  );

const passwordSchema = z
  .string()
  .refine(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    password => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
    'That password is too long. Use a shorter one.',
  );

const resetCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
  );

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

export const resetRequestSchema = z.object({email: emailSchema});

export const resetConfirmationSchema = z.object({
  code: resetCodeSchema,
  password: passwordSchema,
});
