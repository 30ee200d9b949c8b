export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export function codeIn(mail: CaughtMail | undefined): string | undefined {
  return mail?.text.match(/\b\d{6}\b/)?.[0];
}
