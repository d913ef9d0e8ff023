import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { codeOf, useOnline } from '../api';
import { useCommonText, useErrorText } from '../i18n';
import { Button, type ButtonProps } from './buttons';
import { Illustration } from './illustration';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space, type Tone, tones, useColors } from './theme';

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { ground, ink } = tones[tone];
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        backgroundColor: useColors()[ground],
        borderRadius: radius.control,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
      }}
    >
      <Text size="caption" bold color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { action } = useColors();
  if (count === 0) return null;
  return (
    <View
      style={[
        {
          minWidth: 20,
          padding: 2,
          alignItems: 'center',
          backgroundColor: action,
          borderRadius: radius.pill,
        },
        style,
      ]}
    >
      <Text size="caption" bold color="onAction">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Notice({
  tone,
  message,
  action,
}: {
  tone: Tone;
  message: string;
  action?: ButtonProps;
}): ReactNode {
  const { ground, ink } = tones[tone];
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{ backgroundColor: useColors()[ground], borderRadius: radius.control, padding: space.md }}
    >
      <Text size="small" color={ink} style={{ flexGrow: 1, flexBasis: 160 }}>
        {message}
      </Text>
      {action && <Button pill variant="plain" {...action} />}
    </Row>
  );
}

/** Keeps the place of what is loading, with one block for each height. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { sunken } = useColors();
  const t = useCommonText();
  const blocks = heights.map((height, position) => ({ height, position }));
  return (
    <Stack role="progressbar" aria-label={t('loading')} style={{ flexGrow: 1 }}>
      {blocks.map(({ height, position }) => (
        <View key={position} style={{ height, backgroundColor: sunken, borderRadius: radius.card }} />
      ))}
    </Stack>
  );
}

export function EmptyState({ message, action }: { message: string; action?: ButtonProps }): ReactNode {
  return (
    <Stack gap="lg" style={{ alignItems: 'center', padding: space.xl }}>
      <Illustration />
      <Text color="muted" style={{ textAlign: 'center' }}>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

interface LoadingProps {
  query: { error: unknown; isPending: boolean; refetch(): unknown };
  skeleton: number[];
  errorMessage?: string;
  /** Shown once the query has loaded, as for an empty list. */
  children?: ReactNode;
}

/** What stands in for a query's data while there is none. */
export function Loading({ query, skeleton, errorMessage, children }: LoadingProps): ReactNode {
  const t = useCommonText();
  const errorText = useErrorText();
  // The banner already says why. What was loaded stays, and the rest comes by itself.
  if (!useOnline()) {
    const isMissing = query.isPending || errorMessage !== undefined;
    return isMissing ? <Notice tone="neutral" message={errorMessage ?? t('notStored')} /> : children;
  }
  if (codeOf(query.error) === 'NOT_FOUND') return <EmptyState message={errorText(query.error)} />;
  if (query.error)
    return (
      <Notice
        tone="danger"
        message={errorMessage ?? errorText(query.error)}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  return query.isPending ? <Skeleton heights={skeleton} /> : children;
}

/** A failed write's error, if there is one. */
export function Failure({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}
