import { screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { testFamily } from '../../sync/testing/test-family';
import { doing, press, renderApp } from '../../testing/render-app';
import { GUARD_MS } from '../shared/tap-guard';

const order = () =>
  screen
    .getAllByRole('heading', { name: /^Grand/ })
    .map(({ props }) => props.children);

afterEach(() => jest.useRealTimers());

test("a double tap on one relative's round records nobody else's, and moves no card", async () => {
  const { ana, circleId, put, addMedicine } = await testFamily({
    now: '2027-01-12T08:00:00Z',
  });
  const grandpa = await put('members', {
    displayName: 'Grandpa',
    isCaredFor: true,
  });
  await addMedicine();
  await addMedicine({ memberId: grandpa.id });
  const entries = () => Object.values(ana.circle(circleId).records.doses);
  await renderApp(ana);
  await doing(() => setTimeout(GUARD_MS));
  const before = order();
  expect(before).toHaveLength(2);

  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  await press(/^Mark as taken/);
  await press(/^Mark as taken/);
  expect(entries()).toHaveLength(1);
  expect(order()).toEqual(before);

  await doing(() => jest.advanceTimersByTime(GUARD_MS));
  await press(/^Mark as taken/);
  expect(entries()).toHaveLength(2);
});
