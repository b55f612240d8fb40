import {ApiError, apiWith} from 'src/apis';
import {unreachable} from 'src/apis/errors';
import {whenLinkIsSpare} from 'src/socket/spareLink';

import {downloadPlan} from './downloadPlan';

jest.mock('src/apis', () => ({...jest.requireActual('src/apis/errors'), apiWith: jest.fn()}));
jest.mock('src/socket/spareLink', () => ({whenLinkIsSpare: jest.fn()}));
jest.useFakeTimers();

const request = jest.mocked(apiWith);
const piece = (...bytes: number[]) => Uint8Array.from(bytes).buffer;
const ranges = () => request.mock.calls.map(([, , options]) => options?.headers?.Range);
const download = (bytes = 5) =>
  downloadPlan('job', {id: 'plan', bytes}, new AbortController().signal);

beforeEach(() => {
  request.mockReset();
  jest.mocked(whenLinkIsSpare).mockResolvedValue(2);
});

test('a plan waits out a call, and goes on from where the signal was lost', async () => {
  let endCall!: (bytes: number) => void;
  const duringCall = new Promise<number>(resolve => (endCall = resolve));
  jest.mocked(whenLinkIsSpare).mockResolvedValueOnce(2).mockReturnValueOnce(duringCall);
  request.mockResolvedValueOnce(piece(1, 2)).mockRejectedValueOnce(unreachable());
  request.mockResolvedValueOnce(piece(3, 4)).mockResolvedValueOnce(piece(5));

  const picture = download();
  await jest.runAllTimersAsync();
  expect(ranges()).toEqual(['bytes=0-1']);
  endCall(2);
  await jest.runAllTimersAsync();
  expect(ranges()).toEqual(['bytes=0-1', 'bytes=2-3', 'bytes=2-3', 'bytes=4-4']);
  expect([...(await picture)]).toEqual([1, 2, 3, 4, 5]);
});

test.each([
  [64, [4096, 4096, 4096]],
  [320, [4096, 20_000, 20_000]],
  [8000, [4096, 65_536, 65_536]],
])('at %d kbit/s, pieces take half a second at most', async (kbps, sizes) => {
  jest.mocked(whenLinkIsSpare).mockResolvedValue(65_536);
  const asked: number[] = [];
  request.mockImplementation(async () => {
    const [first, last] = (ranges().at(-1) as string).match(/\d+/g)!.map(Number);
    asked.push(last! - first! + 1);
    jest.advanceTimersByTime((asked.at(-1)! * 8) / kbps);
    return new ArrayBuffer(asked.at(-1)!);
  });
  await download(200_000);
  expect(asked.slice(0, 3)).toEqual(sizes.map(size => expect.closeTo(size, -2.5)));
});

test('a plan that is refused is not asked for again', async () => {
  request.mockRejectedValue(new ApiError(404, 'not_found', 'No such plan.'));
  await expect(download()).rejects.toMatchObject({status: 404});
  expect(request).toHaveBeenCalledTimes(1);
});
