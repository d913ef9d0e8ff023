import { type LogEntry, moderationApi } from '@free-goods/domain/safety';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { call, usePagedList } from '../../api';
import { useFormat } from '../../i18n';
import { Screen, Segmented, Text, WriteButton } from '../../ui';
import { List } from '../../ui/list';
import { UnreadButton } from '../badges';
import { DecisionCard } from '../safety';
import { DecisionSheet, type Step } from './decision-sheet';
import { ReportCard } from './report-card';
import { useModerationText } from './texts';

const POLL_MS = 20_000;

function LogCard({ entry, onUndo }: { entry: LogEntry; onUndo(): void }): ReactNode {
  const t = useModerationText();
  const { name } = useFormat();
  return (
    <DecisionCard decision={entry}>
      <Text size="caption" color="muted">
        {t('decidedBy', { author: name(entry.author), moderator: name(entry.moderator) })}
        {entry.liftedBy && ` · ${t('undoneBy', { name: name(entry.liftedBy) })}`}
      </Text>
      {!entry.liftedAt && (
        <WriteButton
          pill
          variant="plain"
          label={t('undo')}
          onPress={onUndo}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </DecisionCard>
  );
}

export function ModerationScreen(): ReactNode {
  const t = useModerationText();
  const focused = useIsFocused();
  const [page, setPage] = useState<'queue' | 'log'>('queue');
  const [step, setStep] = useState<Step>();
  const queue = usePagedList(
    ['moderation', 'queue'],
    (cursor) => call(moderationApi.queue, { query: { cursor } }),
    {
      pollMs: POLL_MS,
      subscribed: focused && page === 'queue',
    },
  );
  const log = usePagedList(
    ['moderation', 'log'],
    (cursor) => call(moderationApi.log, { query: { cursor } }),
    { subscribed: focused && page === 'log' },
  );
  return (
    <Screen fixed title={t('moderation')} headerRight={<UnreadButton />}>
      <Segmented
        label={t('moderation')}
        value={page}
        options={(['queue', 'log'] as const).map((value) => ({ value, label: t(value) }))}
        onChange={setPage}
      />
      {page === 'queue' && (
        <List
          list={queue}
          empty={t('emptyQueue')}
          row={(report) => (
            <ReportCard report={report} onDecide={(action) => setStep({ id: report.id, action })} />
          )}
        />
      )}
      {page === 'log' && (
        <List
          list={log}
          empty={t('emptyLog')}
          row={(entry) => <LogCard entry={entry} onUndo={() => setStep({ id: entry.id, action: 'undo' })} />}
        />
      )}
      {step && <DecisionSheet {...step} onClose={() => setStep(undefined)} />}
    </Screen>
  );
}
