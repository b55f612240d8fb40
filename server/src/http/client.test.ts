import {expect, onTestFinished, test} from 'vitest';

import {createLogger} from '../logger';
import {localSettings} from '../testing/localSettings';
import {createApp} from './app';
import {clientFinder} from './client';

test.each([
  [[], '192.0.2.7', '127.0.0.1'],
  [['127.0.0.2'], '192.0.2.7', '127.0.0.1'],
  [['127.0.0.1'], '', '127.0.0.1'],
  [['127.0.0.1'], '192.0.2.1, 192.0.2.7', '192.0.2.7'],
  [['127.0.0.0/8', '198.51.100.0/24'], '192.0.2.1,2001:db8::7,198.51.100.4', '2001:db8::7'],
])('trusting %j, a request forwarded for "%s" is from %s', async (trustProxy, header, address) => {
  const settings = localSettings({dataDir: '', trustProxy});
  const app = createApp(createLogger(settings));
  app.get('/', exchange => exchange.text(clientFinder(settings).addressOf(exchange)));
  const server = Bun.serve({hostname: '127.0.0.1', port: 0, fetch: app.fetch});
  onTestFinished(() => server.stop(true));

  const reply = await fetch(server.url, {headers: {'x-forwarded-for': header}});
  expect(await reply.text()).toBe(address);
});
