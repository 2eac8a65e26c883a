import { TestClock } from '../testing/test-clock';
import { TimedJobs } from './timed-jobs';

const settle = () => new Promise((resolve) => setImmediate(resolve));

function setUp(job) {
  const clock = new TestClock();
  const log = { debug() {}, info() {}, warn() {}, error: jest.fn() };
  const jobs = new TimedJobs(clock, log);
  jobs.add({ name: 'job', ...job });
  jobs.start();
  return { clock, log, jobs };
}

it('neither overlaps a run nor shuts down before it ends', async () => {
  let finish;
  const run = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  const { jobs, clock } = setUp({ run });
  jobs.tick();
  jobs.tick();
  const stopped = jest.fn();
  jobs.onModuleDestroy().then(stopped);
  await settle();
  expect(stopped).not.toHaveBeenCalled();
  finish();
  await settle();
  jobs.tick();
  expect(stopped).toHaveBeenCalled();
  expect(run.mock.calls).toEqual([[clock.now()]]);
});

it('logs a failure and tries again', async () => {
  const run = jest.fn().mockRejectedValue(new Error('down'));
  const { jobs, log } = setUp({ run });
  jobs.tick();
  await settle();
  jobs.tick();
  await settle();
  expect(log.error).toHaveBeenCalledTimes(2);
  await expect(jobs.runAll()).rejects.toThrow('down');
});

it('waits out the interval of a slow job', async () => {
  const run = jest.fn().mockResolvedValue(undefined);
  const { jobs, clock } = setUp({ run, everyMs: 5000 });
  const runs: number[] = [];
  for (const ms of [0, 4999, 1]) {
    clock.advance(ms);
    jobs.tick();
    await settle();
    runs.push(run.mock.calls.length);
  }
  expect(runs).toEqual([1, 1, 2]);
});
