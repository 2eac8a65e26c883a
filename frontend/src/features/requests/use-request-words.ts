import {
  offsetAt,
  slotStart,
  slotTimes,
  type NamedRequest,
  type VisitSlot,
} from '@family-care/domain';
import { useFormat, useStrings } from '../../i18n';
import { phoneTimeZone } from '../../platform/phone-settings';
import { servicesStrings } from '../services/strings';
import { requestsStrings } from './strings';

type Words = {
  /** Morning 08:00–14:00 */
  slot(slot: VisitSlot): string;
  asked(request: NamedRequest): string;
  /** The time agreed or offered, or else the slot asked for. */
  when(request: NamedRequest): string;
  beneficiary(request: NamedRequest): string;
  total(cents: number | null): string;
};

export function useRequestWords(): Words {
  const t = useStrings(requestsStrings);
  const services = useStrings(servicesStrings);
  const format = useFormat();

  function labelled(when: string, instant: number, timeZone: string): string {
    if (offsetAt(instant, timeZone) === offsetAt(instant, phoneTimeZone()))
      return when;
    return t('elsewhere', {
      when,
      zone: format.zone(timeZone),
      own: format.dayAndTime(instant),
    });
  }

  function slot(name: VisitSlot): string {
    return `${t(`slot.${name}`)} ${slotTimes[name].start}–${slotTimes[name].end}`;
  }

  function asked(request: NamedRequest): string {
    const when = `${format.day(request.date)} · ${slot(request.slot)}`;
    return labelled(when, slotStart(request), request.timeZone);
  }

  function when(request: NamedRequest): string {
    const { timeZone } = request;
    const start = request.confirmedStart ?? request.proposedStart;
    if (!start) return asked(request);
    return labelled(
      format.dayAndTime(start, timeZone),
      Date.parse(start),
      timeZone,
    );
  }

  return {
    slot,
    asked,
    when,
    beneficiary: (request) =>
      (request.beneficiaryMemberId
        ? request.beneficiaryName
        : request.requesterName) ?? t('formerMember'),
    total: (cents) =>
      cents === null ? services('price.onRequest') : format.money(cents),
  };
}
