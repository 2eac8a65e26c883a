import { z } from 'zod';

/** What every record of a circle carries. */
export const storedSchema = z.object({
  id: z.string(),
  circleId: z.string(),
  /** The circle's version when the record was last written. */
  version: z.number(),
});
export type Stored = z.infer<typeof storedSchema>;

export type Draft<Item extends Stored> = Omit<Item, keyof Stored>;

/** Times of action from clocks that ran ahead, for which the server's stood in. */
export const redatedField = z.array(z.string()).optional();
