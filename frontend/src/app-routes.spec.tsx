import { screen } from '@testing-library/react-native';
import { appRoutes } from './app-routes';
import { navigationRef } from './navigation';
import { testFamily } from './sync/testing/test-family';
import { renderApp } from './testing/render-app';

test.each(Object.entries(appRoutes))(
  '%s opens with a title',
  async (name, { access, path }) => {
    const { ana, circleId, grandma, addMedicine, newPhone } =
      await testFamily();
    const medicine = await addMedicine();
    const known = { circleId, memberId: grandma.id, medicationId: medicine.id };
    const required = [...path.matchAll(/:(\w+)\b(?!\?)/g)].map(([, param]) => [
      param,
      known[param] ?? 'unknown',
    ]);

    await renderApp(access === 'signedOut' ? newPhone() : ana, name, {
      circleId,
      ...Object.fromEntries(required),
    });
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\w/);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  },
);
