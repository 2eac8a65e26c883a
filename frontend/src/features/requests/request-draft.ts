import {
  earliestSlot,
  minHoursOf,
  relativesOf,
  type Member,
  type Service,
  type ServiceRequest,
  type VisitSlot,
} from '@family-care/domain';
import type { RouteParams } from '../../navigation';
import type { CircleView } from '../../store';

export type RequestDraft = {
  beneficiaryMemberId: string;
  inHospital: boolean;
  address: string;
  hospitalName: string;
  hospitalRoom: string;
  date: string;
  slot: VisitSlot;
  hours: string;
  comments: string;
  /** By question id; empty while unanswered. */
  answers: Record<string, string>;
};

export type Beneficiary = { member: Member; isMe: boolean; circleName: string };

export function beneficiariesIn(circles: CircleView[]): Beneficiary[] {
  return circles.flatMap(({ circle, records, me }) =>
    [...relativesOf(records).filter(({ id }) => id !== me.id), me].map(
      (member) => ({
        member,
        isMe: member === me,
        circleName: circle.name,
      }),
    ),
  );
}

function isFor(
  request: ServiceRequest,
  { member, isMe }: Beneficiary,
): boolean {
  return (
    request.circleId === member.circleId &&
    request.beneficiaryMemberId === (isMe ? null : member.id)
  );
}

export function lastAddressOf(
  person: Beneficiary | undefined,
  earlier: ServiceRequest[],
): string {
  const atHome = earlier.filter(({ hospitalRoom }) => !hospitalRoom);
  return (
    (person && atHome.find((request) => isFor(request, person))?.address) ?? ''
  );
}

/** With two relatives nobody is chosen: a guess could send a carer to the wrong door. */
function likelyBeneficiary(people: Beneficiary[]): Beneficiary | undefined {
  const relatives = people.filter(({ isMe }) => !isMe);
  const candidates = relatives.length > 0 ? relatives : people;
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function firstDraft({
  service,
  params,
  people,
  earlier,
  ownZone,
  now,
}: {
  service: Service;
  params: RouteParams['RequestService'];
  people: Beneficiary[];
  earlier: ServiceRequest[];
  ownZone: string;
  now: number;
}): RequestDraft {
  const copied = earlier.find(({ id }) => id === params.copyOf);
  const person =
    copied || params.memberId
      ? people.find((each) =>
          copied ? isFor(copied, each) : each.member.id === params.memberId,
        )
      : likelyBeneficiary(
          people.filter(
            ({ member }) =>
              (params.circleId ?? member.circleId) === member.circleId,
          ),
        );
  const timeZone = person?.member.timeZone ?? ownZone;
  const { date, slot } = earliestSlot({
    now,
    timeZone,
    among: copied && [copied.slot],
  });
  const inHospital =
    service.offeredInHospital &&
    Boolean(copied ? copied.hospitalRoom : params.inHospital);
  const answers = service.questions.map(({ id, options }) => {
    const given = copied?.answers.find(({ questionId }) => questionId === id);
    return [
      id,
      options.find((option) => option.id === given?.optionId)?.id ?? '',
    ];
  });
  return {
    beneficiaryMemberId: person?.member.id ?? '',
    inHospital,
    address:
      copied && !copied.hospitalRoom
        ? copied.address
        : lastAddressOf(person, earlier),
    hospitalName: copied?.hospitalRoom ? copied.address : '',
    hospitalRoom: copied?.hospitalRoom ?? '',
    date,
    slot,
    hours: String(copied?.hours ?? minHoursOf(service) ?? ''),
    comments: copied?.comments ?? '',
    answers: Object.fromEntries(answers),
  };
}
