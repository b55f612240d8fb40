import {parseAccept} from 'hono/utils/accept';

export interface CodeMessage {
  subject: string;
  text: string;
}

/** The words of a sign-in mail or text. `languages` is the request's Accept-Language header. */
export function codeMessage(code: string, minutes: number, languages = ''): CodeMessage {
  const preferred = parseAccept(languages).find(({type, q}) => q > 0 && /^e[ns]\b/i.test(type));
  if (preferred && /^es/i.test(preferred.type)) {
    return {
      subject: 'Tu código de Jobsite Push Talk',
      // With an accent in it, one text message holds only 70 characters.
      text: `${code} es tu código de Jobsite Push Talk. Vence en ${minutes} minutos.`,
    };
  }
  return {
    subject: 'Your Jobsite Push Talk code',
    text: `${code} is your Jobsite Push Talk code. It works for ${minutes} minutes.`,
  };
}
