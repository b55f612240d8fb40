import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';

import {until} from '../testing/phone';
import {testServer} from '../testing/testServer';

/** Begins a 6 MB upload, and sends none of it. Its status is noted if it is answered. */
async function beginUpload({url, token}, statuses) {
  const {host, port} = new URL(url);
  const socket = connect(Number(port), '127.0.0.1');
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  socket.once('data', reply => statuses.push(Number(`${reply}`.split(' ')[1])));
  const headers = [
    `Host: ${host}`,
    `Authorization: Bearer ${token}`,
    'Content-Type: application/json',
    'Content-Length: 6000000',
  ];
  socket.write(`PUT /me/photo HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n{`);
  return socket;
}

test('uploads past the limit for a user, or for the node, are refused before they are read', async () => {
  const {jobsite} = await testServer();
  const [hog, ...others] = await Promise.all([1, 2, 3, 4].map(() => jobsite.person()));
  const begin = (people, statuses) =>
    Promise.all(people.map(person => beginUpload(person, statuses)));
  const [own, shared] = [[], []];
  const sockets = await begin(Array(30).fill(hog), own);
  await expect.poll(() => own).toEqual(Array(28).fill(429));
  await begin([...others, ...others], shared);
  await expect.poll(() => shared).toEqual([503, 503]);

  for (const socket of sockets) socket.destroy();
  const refusal = () => hog.api('setPhoto', {body: {base64: 'AAAA'}}).catch(error => error.code);
  await until(async () => (await refusal()) === 'not_an_image');
});
