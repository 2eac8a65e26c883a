import { toIso } from '..';

/** Records a reading written as on a meter, such as `120/80 mmHg`. */
export function measure(circle, type, text, { id, by, ...fields } = {}) {
  const [, values, unit] = /^(.*) (\S+)$/.exec(text);
  const [value1, value2] = values.split('/');
  const body = {
    memberId: circle.memberIds.grandma,
    takenAt: toIso(circle.now),
    type,
    value1,
    value2,
    unit,
    ...fields,
  };
  return circle.put('measurements', body, { id, by });
}
