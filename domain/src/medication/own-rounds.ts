import { ASK_IF_EARLIER_THAN } from './recording-timing';
import { isJustRecorded, type Round } from './rounds';
import { MISSED_AFTER } from './schedule';

/** A relative's `currentRounds`, by the room that each gets on her own screen. */
type OwnRounds = {
  /** The round of the moment: the one that is due, or else the next if it is near. */
  present: Round[];
  /** Earlier ones that nobody recorded, that two people did, or that were recorded a moment ago. */
  late: Round[];
  others: Round[];
};

/** Recording a round never moves it, or puts another's button in its place. */
export function ownRounds(rounds: Round[], now: number): OwnRounds {
  const isOver = ({ at }: Round): boolean => now >= at + MISSED_AFTER;
  const begun = rounds.filter((round) => round.at <= now && !isOver(round));
  const near = rounds.filter(
    ({ at }) => at > now && at - now <= ASK_IF_EARLIER_THAN,
  );
  const present = begun.length > 0 ? begun : near.slice(0, 1);
  const late = rounds
    .filter(isOver)
    .filter(
      ({ open, doses }) =>
        open.length > 0 ||
        doses.some((dose) => dose.conflict || isJustRecorded(dose, now)),
    )
    .reverse();
  const others = rounds.filter(
    (round) => !present.includes(round) && !late.includes(round),
  );
  return { present, late, others };
}
