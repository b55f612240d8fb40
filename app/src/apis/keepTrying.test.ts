import {api} from './client';
import {keepTrying} from './keepTrying';
import {answerHttp} from './testing/fakeHttp';

const requestCode = () => keepTrying(() => api('requestCode', {body: {contact: 'a@b.co'}}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['unreachable', () => null],
  ['silent', () => new Promise<null>(() => {})],
])('a server that is %s is given 10 s, and no more', async (_name, answer) => {
  const requests = answerHttp(answer);
  const failed = jest.fn();
  requestCode().catch(failed);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({code: 'unreachable'}));

  const sent = requests.length;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(requests).toHaveLength(sent);
});

test('a signal that comes back within the wait is used', async () => {
  let tries = 0;
  const requests = answerHttp(() => (++tries < 3 ? null : [204, '']));
  const sent = requestCode();
  await jest.advanceTimersByTimeAsync(3_000);
  await expect(sent).resolves.toBeUndefined();
  expect(requests).toHaveLength(3);
});

test("a refusal is not repeated, and keeps the server's words", async () => {
  const requests = answerHttp(() => [429, {code: 'too_many', message: 'Wait a minute'}]);
  await expect(requestCode()).rejects.toThrow('Wait a minute');
  expect(requests).toHaveLength(1);
});
