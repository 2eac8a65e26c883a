import { useRoute } from '@react-navigation/native';

export type BookingFor = { circleId?: string; memberId?: string };

/** The relative from whose page the catalogue was opened, to pass on to the next screen. */
export function useBookingFor(): BookingFor {
  const { circleId, memberId }: BookingFor = useRoute().params ?? {};
  return memberId ? { circleId, memberId } : {};
}
