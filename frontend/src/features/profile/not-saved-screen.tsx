import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Notice,
  Panel,
  Row,
  Screen,
  Text,
  useAction,
  useConfirm,
} from '../../components';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  useCircle,
  useClient,
  useNotSaved,
  type NotSavedEntry,
} from '../../store';
import { useReadingWords } from '../measurements/use-reading-words';
import { describeEntry } from './describe-entry';
import { notSavedStrings } from './not-saved-strings';

export function NotSavedScreen(): ReactElement {
  const t = useStrings(notSavedStrings);
  const entries = useNotSaved();
  return (
    <Screen>
      {entries.length ? (
        <Text color="secondary">{t('help')}</Text>
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={t('empty')}
          detail={t('emptyDetail')}
        />
      )}
      {entries.map((entry) => (
        <EntryPanel key={entry.key} entry={entry} />
      ))}
    </Screen>
  );
}

function EntryPanel({ entry }: { entry: NotSavedEntry }): ReactElement {
  const t = useStrings(notSavedStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const readings = useReadingWords();
  const view = useCircle(entry.circleId);
  const { retryNotSaved, dismissNotSaved } = useClient();
  const confirm = useConfirm();
  const { run } = useAction();
  const { key, write, reason, circleName, memberName, queuedAt } = entry;
  const { kind, content } = describeEntry(entry, { format, readings, view });
  const entered =
    queuedAt && t('entered', { when: format.dayAndTime(queuedAt) });

  async function discard(): Promise<void> {
    const isMeant = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      destructive: true,
    });
    if (isMeant) await dismissNotSaved(key);
  }

  return (
    <Panel
      title={
        write?.method === 'DELETE' ? t('deletion', { what: t(kind) }) : t(kind)
      }
      name={memberName ?? undefined}
      detail={[circleName, entered].filter(Boolean).join(' · ')}
    >
      {content ? <Text selectable>{content}</Text> : null}
      <Notice
        tone="danger"
        title={view || !write ? reason.message : t('notMember')}
      />
      <Row wrap>
        {write && (
          <Button
            variant="tonal"
            label={common('retry')}
            onPress={() => run(() => retryNotSaved(key))}
          />
        )}
        <Button
          variant="text"
          label={t('discard')}
          onPress={() => run(discard)}
        />
      </Row>
    </Panel>
  );
}
