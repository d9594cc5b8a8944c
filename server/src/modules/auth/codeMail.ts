import type { Mail } from '../../services/mail/mailer';
import { buildMail } from '../../services/mail/mailTemplate';

export const CODE_LIFETIME_MINUTES = 10;

// The wording never depends on whether the address has an account.
const wordings = {
  signUp: {
    heading: 'Confirm your e-mail address',
    paragraphs: [
      'Enter this code in Siteroll to finish creating your account.',
      'If you already have an account, the code signs you in to it and sets the password you just chose.',
    ],
  },
  signIn: {
    heading: 'Sign in to Siteroll',
    paragraphs: ['Enter this code in the app to sign in.'],
  },
  passwordReset: {
    heading: 'Reset your password',
    paragraphs: ['Enter this code in Siteroll, then choose a new password.'],
  },
};

export type CodePurpose = keyof typeof wordings;

export function buildCodeMail(
  publicUrl: string,
  email: string,
  code: string,
  purpose: CodePurpose,
): Mail {
  return buildMail(publicUrl, {
    ...wordings[purpose],
    to: email,
    subject: `${code} is your Siteroll code`,
    code,
    footnote: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.`,
  });
}
