export interface CodeMessage {
  subject: string;
  text: string;
}

/** The words of a sign-in mail or text. `languages` is the request's Accept-Language header. */
export function codeMessage(code: string, minutes: number, _languages?: string): CodeMessage {
  return {
    subject: 'Your Jobsite Push Talk code',
    text: `${code} is your Jobsite Push Talk code. It works for ${minutes} minutes.`,
  };
}
