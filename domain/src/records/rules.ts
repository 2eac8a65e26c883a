import { alertRule } from '../alerts/alert-rule';
import { eventRule } from '../calendar/event-rule';
import { measurementRule } from '../measurements/measurement-rule';
import { doseEntryRule } from '../medication/dose-entry-rule';
import { medicationRule } from '../medication/medication-rule';
import { absenceRule } from '../members/absence-rule';
import { checkInRule } from '../members/check-in-rule';
import { memberRule } from '../members/member-rule';
import { noteRule } from '../notes/note-rule';
import { reminderRule } from '../reminders/reminder-rule';
import { completionRule } from '../tasks/completion-rule';
import { taskRule } from '../tasks/task-rule';
import type { Kind, RecordOf } from './kinds';
import type { RecordRule } from './record-rule';

const rules: { [K in Kind]: RecordRule<RecordOf<K>, unknown> } = {
  members: memberRule,
  absences: absenceRule,
  checkIns: checkInRule,
  medications: medicationRule,
  doses: doseEntryRule,
  measurements: measurementRule,
  tasks: taskRule,
  completions: completionRule,
  notes: noteRule,
  reminders: reminderRule,
  events: eventRule,
  alerts: alertRule,
};

export function ruleOf<K extends Kind>(
  kind: K,
): RecordRule<RecordOf<K>, unknown> {
  return rules[kind];
}
