import { issueWording, type Locale } from '@family-care/domain';
import { toNestErrors } from '@hookform/resolvers';
import type {
  FieldErrors,
  FieldValues,
  ResolverOptions,
  ResolverResult,
} from 'react-hook-form';
import type { z } from 'zod';

/** By dotted path, such as `contacts.0.phone`. */
type Messages = Record<string, string>;

export function schemaErrors(
  schema: z.ZodType,
  input: unknown,
  locale: Locale,
): Messages {
  const { error } = schema.safeParse(input, { error: issueWording(locale) });
  const messages: Messages = {};
  for (const { path, message } of error?.issues ?? [])
    messages[path.join('.')] ??= message;
  return messages;
}

/** Gives each message to the nearest field on screen; `unplaced` is the first that has none. */
export function placeErrors(
  messages: Messages,
  shownFields: Set<string>,
): { placed: Messages; unplaced?: string } {
  const placed: Messages = {};
  let unplaced: string | undefined;
  for (const [path, message] of Object.entries(messages)) {
    const field = [...shownFields].find((name) =>
      `${path}.`.startsWith(`${name}.`),
    );
    if (field) placed[field] ??= message;
    else unplaced ??= message;
  }
  return { placed, unplaced };
}

export function toResolverResult<Values extends FieldValues>(
  values: Values,
  messages: Messages,
  options: ResolverOptions<Values>,
): ResolverResult<Values> {
  const errors = Object.entries(messages).map(([name, message]) => [
    name,
    { type: 'schema', message },
  ]);
  return errors.length
    ? {
        values: {},
        errors: toNestErrors(
          Object.fromEntries(errors) as FieldErrors,
          options,
        ),
      }
    : { values, errors: {} };
}
