import { z } from 'zod';
import { idField } from '../input/fields';
import { parseInput } from '../input/parse-input';
import { forbidden, invalid } from '../input/refusal';
import { memberOfUser, withActivity } from '../members/membership';
import { shiftDate, utcDateOf } from '../time/dates';
import type { Change, Kind, RecordOf } from './kinds';
import {
  alreadyHas,
  deletedRefusal,
  type RuleContext,
  type WriteContext,
} from './record-rule';
import { ruleOf } from './rules';
import type { Draft } from './stored';
import type { Write } from './write';

/** A write whose id and body have been validated. */
export type ParsedWrite<K extends Kind = Kind> = {
  method: 'PUT' | 'DELETE';
  kind: K;
  id: string;
  input: unknown;
};

export type WriteOutcome<K extends Kind = Kind> = {
  /** The addressed record as it now stands; null once deleted. */
  record: RecordOf<K> | null;
  /** What to store, at the circle's next versions. Empty if nothing changed. */
  changes: Change[];
  needsReview: boolean;
};

const idSchemas = new Map<Kind, z.ZodType<{ id: string }>>();

function idSchemaOf(kind: Kind): z.ZodType<{ id: string }> {
  const schema =
    idSchemas.get(kind) ?? z.object({ id: ruleOf(kind).id ?? idField });
  idSchemas.set(kind, schema);
  return schema;
}

export function parseWrite<K extends Kind>(
  write: Write<K, unknown>,
): ParsedWrite<K> {
  const { method, kind } = write;
  const { id } = parseInput(idSchemaOf(kind), write);
  const input =
    method === 'PUT' ? parseInput(ruleOf(kind).input, write.body) : undefined;
  return { method, kind, id, input };
}

/** What a write reads, besides the circle's members. */
export function needsOf(
  { method, kind, id, input }: ParsedWrite,
  now: number,
): { ids: string[]; dosesFrom: string | null } {
  const others = method === 'PUT' ? ruleOf(kind).refersTo?.(input, id) : [];
  return {
    ids: [id, ...(others ?? []).filter((other) => other !== null)],
    dosesFrom: kind === 'medications' ? shiftDate(utcDateOf(now), -2) : null,
  };
}

/** Refuses one more record of a kind of which the circle has `count`. */
export function requireRoom(kind: Kind, count: number): void {
  const most = ruleOf(kind).mostPerCircle ?? Infinity;
  if (count < most) return;
  throw invalid('id', 'tooMany', {
    en: `A circle can hold at most ${most} of these.`,
    es: `Un círculo admite como máximo ${most}.`,
  });
}

function wantedBy<K extends Kind>(
  { method, kind, id, input }: ParsedWrite<K>,
  existing: RecordOf<K> | undefined,
  context: RuleContext,
): Draft<RecordOf<K>> | null {
  const rule = ruleOf(kind);
  if (method === 'PUT') {
    if (context.wasDeleted) throw deletedRefusal();
    return rule.put({ id, input, existing }, context);
  }
  if (!rule.remove) throw forbidden();
  return existing ? rule.remove(existing, context) : null;
}

/** The one place where a write to a circle is judged, on phone and server. */
export function applyWrite<K extends Kind>(
  write: ParsedWrite<K>,
  context: WriteContext,
): WriteOutcome<K> {
  const { kind, id } = write;
  const { circle, records, userId, now } = context;
  const actor = memberOfUser(records, userId);
  if (!actor || actor.leftAt) throw forbidden();

  const existing: RecordOf<K> | undefined = records[kind][id];
  const isAdmin = circle.adminId === userId;
  const wanted = wantedBy(write, existing, { ...context, actor, isAdmin });
  const isUnchanged = existing
    ? wanted !== null && alreadyHas<object>(existing, wanted)
    : wanted === null;
  if (isUnchanged) {
    return { record: existing ?? null, changes: [], needsReview: false };
  }

  const version = circle.version + 1;
  const record =
    wanted && ({ ...wanted, id, circleId: circle.id, version } as RecordOf<K>);
  const changes = [{ kind, id, version, record } as Change];
  const rule = ruleOf(kind);
  const actedAt = record && rule.actedAt?.(record);
  if (actedAt) {
    const member = withActivity(actor, { actedAt, now });
    changes.push({
      kind: 'members',
      id: actor.id,
      version: version + 1,
      record: { ...member, version: version + 1 },
    });
  }
  const endsSilence = Boolean(actedAt) && actor.livesAlone;
  return { record, changes, needsReview: rule.needsReview || endsSilence };
}
