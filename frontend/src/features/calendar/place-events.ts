import {
  dateField,
  placeEvent,
  type CalendarEvent,
  type PlacedEvent,
} from '@family-care/domain';
import { phoneTimeZone } from '../../platform/phone-settings';
import type { CircleView } from '../../store';

export function placeIn(
  { records }: CircleView,
  event: CalendarEvent,
): PlacedEvent {
  return placeEvent({
    event,
    members: records.members,
    viewerZone: phoneTimeZone(),
  });
}

/** The events of all these circles, or those about one relative. */
export function placeEvents({
  circles,
  memberId,
  eventsOf = ({ records }) => records.events,
}: {
  circles: CircleView[];
  memberId: string | undefined;
  eventsOf?: (view: CircleView) => Record<string, CalendarEvent>;
}): PlacedEvent[] {
  return circles.flatMap((view) =>
    Object.values(eventsOf(view))
      .filter((event) => !memberId || event.memberId === memberId)
      .map((event) => placeIn(view, event)),
  );
}

/** A date from a link may be anything. */
export function linkedDate(text: string | undefined): string | undefined {
  return dateField.safeParse(text).data;
}
