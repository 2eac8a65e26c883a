import { act } from '@testing-library/react-native';
import { useAlarms } from '../features/alarms/use-alarms';
import { StoreProvider } from '../store';
import { settled } from '../sync/testing/manual-clock';
import { testFamily } from '../sync/testing/test-family';
import { renderScreen } from './render-screen';

function Alarms() {
  useAlarms();
  return null;
}

/** The test family, with Rosa, who is cared for and has a phone of her own. */
export async function familyWithRosa() {
  const family = await testFamily();
  const { ana, api, circleId, server, put } = family;
  const rosa = await family.signUp('Rosa');
  await rosa.client.joinCircle(ana.circle(circleId).circle.inviteCode);
  const rosaId = rosa.circle(circleId).me.id;
  await settled();
  await put(
    'members',
    { displayName: 'Rosa', isCaredFor: true },
    { id: rosaId },
  );

  /** What the server's review does with a reminder that is due. */
  function deliverReminder({ id, text, ...reminder }) {
    server.store('reminders', { ...reminder, text, status: 'sent' }, id);
    const about = { circleId, memberId: rosaId, subjectId: id };
    const item = { ...about, actorId: ana.user.id, text };
    api.deliver(rosa.user.id, { kind: 'reminder', ...item });
    api.hint();
  }

  /** What the review does with a cause. */
  function raiseAlert(kind, fields = {}, facts = {}) {
    const alert = {
      ...{ kind, memberId: rosaId, subjectId: null, date: null, time: null },
      raisedAt: new Date(family.clock.now()).toISOString(),
      ...{ handledBy: null, settledAt: null, ...fields },
    };
    const id = `${kind}:${rosaId}`;
    server.store('alerts', alert, id);
    for (const { user } of [ana, family.ben]) {
      const about = { circleId, memberId: rosaId, subjectId: id };
      api.deliver(user.id, { kind, ...about, facts });
    }
    api.hint();
    return id;
  }

  return { ...family, rosa, rosaId, deliverReminder, raiseAlert };
}

/** Renders a screen on someone's phone, with its alarms running. */
export async function renderOn(phone, element = null, locale = 'en') {
  const wrapper = ({ children }) => (
    <StoreProvider client={phone.client}>
      <Alarms />
      {children}
    </StoreProvider>
  );
  const rendered = renderScreen(element, { locale, wrapper });
  await act(settled);
  return rendered;
}

/** Does something outside the screen, and lets the screen catch up. */
export async function meanwhile(work) {
  let result;
  await act(async () => {
    result = await work();
    await settled();
  });
  return result;
}
