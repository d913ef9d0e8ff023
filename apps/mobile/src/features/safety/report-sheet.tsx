import type { Person } from '@free-goods/domain/accounts';
import {
  type ReportKind,
  type ReportReason,
  reportReasons,
  safetyApi,
  safetyLimits,
} from '@free-goods/domain/safety';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { call, queryClient, refresh, useOnline, useWrite } from '../../api';
import {
  Card,
  Failure,
  IconButton,
  MenuRow,
  Notice,
  Sheet,
  space,
  Text,
  TextField,
  WriteButton,
} from '../../ui';
import { useSafetyText } from './texts';

interface Subject {
  kind: ReportKind;
  refId: string;
  author: Person;
}

function BlockSheet({
  person,
  leaves,
  onClose,
}: {
  person: Person;
  leaves: boolean;
  onClose(): void;
}): ReactNode {
  const t = useSafetyText();
  const navigation = useNavigation();
  const label = t('block', { name: person.displayName });
  const blocking = useWrite(
    () => call(safetyApi.block, { params: { userId: person.id } }),
    () => {
      onClose();
      if (leaves) navigation.goBack();
      for (const subject of ['gifts', 'campaigns']) void queryClient.resetQueries({ queryKey: [subject] });
      refresh('blocks');
    },
  );
  return (
    <Sheet title={label} onClose={onClose}>
      <Text color="muted">{t('blockConsequence')}</Text>
      <Failure error={blocking.error} />
      <WriteButton
        variant="danger"
        label={label}
        busy={blocking.isPending}
        onPress={() => blocking.mutate()}
      />
    </Sheet>
  );
}

/** A tap on a reason sends the report. */
export function ReportSheet({ kind, refId, author, onClose }: Subject & { onClose(): void }): ReactNode {
  const t = useSafetyText();
  const online = useOnline();
  const [note, setNote] = useState('');
  const [blocks, setBlocks] = useState(false);
  const report = useWrite((reason: ReportReason, options) =>
    call(safetyApi.report, { body: { kind, refId, reason, note } }, options),
  );
  if (blocks)
    return <BlockSheet person={author} leaves={kind === 'gift' || kind === 'campaign'} onClose={onClose} />;
  return (
    <Sheet title={t(`report${kind}`)} onClose={onClose}>
      {report.isSuccess ? (
        <Notice tone="action" message={t('reported')} />
      ) : (
        <>
          <TextField
            label={t('note')}
            value={note}
            onChangeText={setNote}
            maxLength={safetyLimits.note.max}
          />
          <Text size="small" bold>
            {t('why')}
          </Text>
          <Card style={{ gap: 0, paddingVertical: space.xs }}>
            {reportReasons.map((reason) => (
              <MenuRow
                key={reason}
                disabled={!online}
                label={t(reason)}
                busy={report.isPending && report.variables === reason}
                onPress={() => report.mutate(reason)}
              />
            ))}
          </Card>
          <Failure error={report.error} />
        </>
      )}
      {author.displayName !== '' && (
        <WriteButton
          variant="quietDanger"
          icon="block"
          label={t('block', { name: author.displayName })}
          onPress={() => setBlocks(true)}
        />
      )}
    </Sheet>
  );
}

export function ReportButton(subject: Subject): ReactNode {
  const t = useSafetyText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="flag" label={t(`report${subject.kind}`)} onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet {...subject} onClose={() => setOpen(false)} />}
    </>
  );
}
