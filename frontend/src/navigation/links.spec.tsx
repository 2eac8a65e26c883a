import { destinationOf, pathOf, stackFor } from './links';

const routes = {
  Welcome: { path: 'welcome', access: 'signedOut' },
  MagicLink: { path: 'magic-link', access: 'anyone', secret: true },
  CircleSetup: { path: 'join/:code?', access: 'signedIn' },
  Home: { path: 'home' },
  Services: { path: 'services', access: 'anyone' },
  Service: {
    path: 'services/:serviceId',
    access: 'anyone',
    parent: 'Services',
  },
  RequestService: { path: 'services/:serviceId/request', parent: 'Service' },
};

test.each([
  ['/app/join/AB12CD', { name: 'CircleSetup', params: { code: 'AB12CD' } }],
  [
    'app/magic-link#token=a-b_c',
    { name: 'MagicLink', params: { token: 'a-b_c' } },
  ],
  ['/app/nowhere', undefined],
  ['/', undefined],
])('%s', (path, destination) => {
  expect(destinationOf(path, routes)).toEqual(destination);
});

test('a magic link never moves into the query', () => {
  const state = { routes: [{ name: 'MagicLink', params: { token: 'abc' } }] };
  expect(pathOf(state, routes)).toBe('/app/magic-link');
});

test('Services is a tab in a circle, and a page over Welcome for a guest', () => {
  const services = { name: 'Services' };
  expect(
    stackFor({ stage: 'inCircle', start: 'Home' }, services, routes),
  ).toEqual({
    routes: [{ name: 'Tabs', state: { routes: [services] } }],
  });
  expect(
    stackFor({ stage: 'signedOut', start: 'Welcome' }, services, routes),
  ).toEqual({
    routes: [{ name: 'Welcome' }, services],
  });
});

test('a link to an inner page has its parents under it, but not for a relative', () => {
  const link = destinationOf('/app/services/podiatry/request?copyOf=1', routes);
  expect(
    stackFor({ stage: 'inCircle', start: 'Home' }, link, routes).routes,
  ).toEqual([
    { name: 'Tabs', state: { routes: [{ name: 'Services', params: {} }] } },
    { name: 'Service', params: { serviceId: 'podiatry' } },
    link,
  ]);
  expect(
    stackFor({ stage: 'inCircle', start: 'MyDay' }, link, routes).routes,
  ).toEqual([{ name: 'MyDay' }, link]);
});

test("a guest's link into a circle opens Welcome", () => {
  expect(
    stackFor(
      { stage: 'signedOut', start: 'Welcome' },
      { name: 'Home' },
      routes,
    ),
  ).toEqual({ routes: [{ name: 'Welcome' }] });
});
