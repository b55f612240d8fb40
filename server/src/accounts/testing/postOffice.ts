import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';

import {nodeApi} from '../../nodeClient';
import {listen} from '../../webhooks/testing/listen';

/** A real SMTP server and a text hook on loopback. Mail to `nobody@` bounces. */
export async function startPostOffice() {
  const mail: {to: string[]; message: string}[] = [];
  const logins: unknown[] = [];
  const codes: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({username, password}, _, done) {
      logins.push(username);
      if (password === 'p@ss') done(null, {user: username});
      else done(new Error('Wrong password'));
    },
    onRcptTo: ({address}, _, done) =>
      done(address.startsWith('nobody@') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, {envelope}, done) {
      const message = await text(stream);
      mail.push({to: envelope.rcptTo.map(({address}) => address), message});
      codes.push(/^(\d{6}) is your/m.exec(message)![1]!);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const hook = await listen(({body}) => {
    codes.push(JSON.parse(body).code);
    return {};
  });
  onTestFinished(() => {
    smtp.close();
    hook.close();
  });

  const {port} = smtp.server.address() as AddressInfo;
  const requestCode = async (url: string, contact: string) => {
    await nodeApi(url)('requestCode', {body: {contact}});
    return codes.at(-1)!;
  };
  return {
    mail,
    logins,
    texts: hook.received,
    settings: {
      mode: 'serve' as const,
      smtpUrl: `smtp://radio:p%40ss@127.0.0.1:${port}`,
      mailFrom: 'Site radio <radio@example.com>',
      smsHook: {url: hook.url, secret: 'sixteen-characters'},
    },
    requestCode,
    async signIn(url: string, contact: string) {
      const code = await requestCode(url, contact);
      const {token, user} = await nodeApi(url)('verifyCode', {body: {contact, code}});
      return {token, id: user.id, api: nodeApi(url, token)};
    },
  };
}
