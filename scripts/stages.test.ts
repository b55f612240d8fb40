import {expect, test, vi} from 'vitest';

import {runStages} from './stages';

const stage = (name: string, script: string) => ({name, command: `node -e ${script}`, niceness: 0});

function printed() {
  const blocks: string[] = [];
  vi.spyOn(console, 'log').mockImplementation(text => blocks.push(text));
  return blocks;
}

test('a stage that fails or is killed is reported, and stops no other', async () => {
  printed();
  const stages = [
    stage('fails', 'process.exit(3)'),
    stage('is killed', 'process.kill(process.pid,9)'),
    stage('passes', '0'),
  ];
  expect((await runStages(stages, 1)).map(({hasPassed}) => hasPassed)).toEqual([
    false,
    false,
    true,
  ]);
});

test('stages that run together are printed whole, one after the other', async () => {
  const blocks = printed();
  const twice = (word: string) =>
    stage(word, `console.log('${word}-1');setTimeout(console.error,200,'${word}-2')`);
  await runStages([twice('left'), twice('right')], 2);
  expect(blocks.slice(0, 2)).toEqual(['Started: left', 'Started: right']);
  expect(blocks.slice(2).sort()).toEqual([
    expect.stringMatching(/=== left: ok.*\nleft-1\nleft-2\n$/s),
    expect.stringMatching(/=== right: ok.*\nright-1\nright-2\n$/s),
  ]);
});
