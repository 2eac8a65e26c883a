type Viewer = { me: { userId: string | null }; isAdmin: boolean };

type Rights = { mayEdit: boolean; mayDelete: boolean };

/** Authors edit and delete their own notes and events; the admin deletes any. */
export function rightsOver(
  record: { authorId: string } | { createdBy: string; bookingId: unknown },
  { me, isAdmin }: Viewer,
): Rights {
  const isNote = 'authorId' in record;
  if (!isNote && record.bookingId) return { mayEdit: false, mayDelete: false };
  const isOwn = (isNote ? record.authorId : record.createdBy) === me.userId;
  return { mayEdit: isOwn, mayDelete: isOwn || isAdmin };
}
