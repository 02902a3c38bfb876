// The server enforces the same rules, and services/api/contract.test.ts compares the two.

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 72;
export const RESET_CODE_LENGTH = 6;
export const DELETION_PHRASE = 'DELETE';
export const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** The message for the learner, or undefined where the value is valid. */
export type Validator = (value: string) => string | undefined;

export interface PasswordRequirement {
  label: string;
  isMet: boolean;
}

export const validateEmail: Validator = (value) => {
  const email = value.trim();
  if (email === '') return 'Enter your email address';
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? undefined : INVALID_EMAIL_MESSAGE;
};

/** Length is in code points, so that an emoji counts once. */
export function getPasswordRequirements(password: string): PasswordRequirement[] {
  const { length } = [...password];
  return [
    { label: `At least ${MIN_PASSWORD_LENGTH} characters`, isMet: length >= MIN_PASSWORD_LENGTH },
    {
      label: `No more than ${MAX_PASSWORD_LENGTH} characters`,
      isMet: length > 0 && length <= MAX_PASSWORD_LENGTH,
    },
  ];
}

export const validateNewPassword: Validator = (password) =>
  getPasswordRequirements(password).every(({ isMet }) => isMet)
    ? undefined
    : `Password must be ${MIN_PASSWORD_LENGTH}–${MAX_PASSWORD_LENGTH} characters`;

export const validateCurrentPassword: Validator = (password) =>
  password === '' ? 'Enter your password' : undefined;

export const validateResetCode: Validator = (code) =>
  code.length === RESET_CODE_LENGTH ? undefined : `Enter all ${RESET_CODE_LENGTH} digits`;

export const validateDeletionPhrase: Validator = (text) =>
  text.trim() === DELETION_PHRASE ? undefined : `Type ${DELETION_PHRASE} in capitals`;
