import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { NoteFormScreen } from './note-form';
import { NotesScreen } from './notes-tab';
import { notesStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Notes: { circleId: string };
    NoteForm: { circleId: string; memberId?: string };
  }
}

export const notesRoutes: Routes<'Notes' | 'NoteForm'> = {
  Notes: {
    screen: () => NotesScreen,
    path: 'circles/:circleId/notes',
    title: () => translate(notesStrings)('titles.notes'),
  },
  NoteForm: {
    screen: () => NoteFormScreen,
    path: 'circles/:circleId/note',
    parent: 'Notes',
    title: () => translate(notesStrings)('titles.add'),
  },
};
