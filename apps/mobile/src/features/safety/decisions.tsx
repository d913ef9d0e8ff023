import { type Decision, safetyApi } from '@free-goods/domain/safety';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call, usePagedList } from '../../api';
import { useFormat } from '../../i18n';
import { Card, EmptyState, Link, Notice, Row, Rows, Screen, Tag, Text } from '../../ui';
import { UnreadButton } from '../badges';
import { useSafetyText } from './texts';

export function DecisionCard({
  decision,
  children,
}: {
  decision: Omit<Decision, 'concerns'> & Partial<Decision>;
  children?: ReactNode;
}): ReactNode {
  const t = useSafetyText();
  const format = useFormat();
  const { action, kind, concerns, excerpt, reason, endsAt, liftedAt, liftReason, createdAt } = decision;
  const isAnswer = concerns === 'myReport';
  const isSanction = action !== 'dismiss' && !liftedAt && !isAnswer;
  return (
    <Card gap="sm">
      <Row wrap>
        <Tag
          tone={isSanction ? 'danger' : 'neutral'}
          label={t(isAnswer && action !== 'dismiss' ? 'actedOn' : `${action}Done`)}
        />
        <Text size="small" color="muted">
          {[isAnswer && t('yourReport'), t(kind), format.day(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {excerpt ? (
        <Text size="small" color="muted" numberOfLines={4}>
          {excerpt}
        </Text>
      ) : null}
      {reason ? <Text selectable>{t('reasonGiven', { reason })}</Text> : null}
      {endsAt && !liftedAt && <Text bold>{t('until', { day: format.day(endsAt) })}</Text>}
      {liftedAt && <Text bold>{t('lifted', { day: format.day(liftedAt), reason: liftReason ?? '' })}</Text>}
      {children}
    </Card>
  );
}

export function OwnDecisions(): ReactNode {
  const t = useSafetyText();
  const navigation = useNavigation();
  const list = usePagedList(['decisions'], (cursor) => call(safetyApi.myDecisions, { query: { cursor } }), {
    subscribed: useIsFocused(),
  });
  return (
    <>
      <Rows
        list={list}
        empty={<EmptyState message={t('noDecisions')} />}
        row={(decision) => <DecisionCard key={decision.id} decision={decision} />}
      />
      {list.items.length > 0 && <Link label={t('object')} onPress={() => navigation.navigate('Legal')} />}
    </>
  );
}

export function DecisionsScreen(): ReactNode {
  return (
    <Screen title={useSafetyText()('decisions')} headerRight={<UnreadButton />}>
      <OwnDecisions />
    </Screen>
  );
}

export function HiddenNotice(): ReactNode {
  const t = useSafetyText();
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      message={t('hidden')}
      action={{ label: t('seeWhy'), onPress: () => navigation.navigate('Decisions') }}
    />
  );
}
