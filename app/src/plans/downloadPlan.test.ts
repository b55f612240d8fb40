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
const download = () => downloadPlan('job', {id: 'plan', bytes: 5}, new AbortController().signal);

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

test('a plan that is refused is not asked for again', async () => {
  request.mockRejectedValue(new ApiError(404, 'not_found', 'No such plan.'));
  await expect(download()).rejects.toMatchObject({status: 404});
  expect(request).toHaveBeenCalledTimes(1);
});
