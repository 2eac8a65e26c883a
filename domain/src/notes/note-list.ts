import { compareText } from '../lists';
import type { Note } from './note';

/** Newest first. With a relative: theirs, and those for the whole circle. */
export function notesAbout(notes: Note[], memberId?: string): Note[] {
  return notes
    .filter((note) => !memberId || (note.memberId ?? memberId) === memberId)
    .sort(
      (a, b) =>
        compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id),
    );
}

export function wasEdited({ createdAt, updatedAt }: Note): boolean {
  return updatedAt > createdAt;
}
