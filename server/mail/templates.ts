import type { Mail } from './mailer';

function joinParagraphs(...paragraphs: string[]): string {
  return `${paragraphs.join('\n\n')}\n`;
}

/** Prevents a name from adding lines to a header or to the text. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

export function buildSignupMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Lotline sign-up code',
    text: joinParagraphs(
      'To finish creating your account, enter this code in the Lotline app:',
      code,
      'It works once, for 30 minutes.\nIf you did not ask for it, you can ignore this email.',
    ),
  };
}

export function buildResetMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Reset your Lotline password',
    text: joinParagraphs(
      'To choose a new password, enter this code in the Lotline app:',
      code,
      'It works once, for 30 minutes.\nIf you did not ask for it, ignore this email. Your password is unchanged.',
    ),
  };
}

export function buildInviteMail(
  to: string,
  code: string,
  sender: { displayName: string; email: string; companyName: string },
): Mail {
  const displayName = toSingleLine(sender.displayName);
  const invitation = `invited you to join ${toSingleLine(sender.companyName)} on Lotline`;
  return {
    to,
    subject: `${displayName} ${invitation}`,
    text: joinParagraphs(
      `${displayName} (${sender.email}) ${invitation}.`,
      'Open the Lotline app, tap "Accept an invite", and enter this email\naddress with this code:',
      code,
      'It works once, for 7 days.\nIf you were not expecting it, you can ignore this email.',
    ),
  };
}
