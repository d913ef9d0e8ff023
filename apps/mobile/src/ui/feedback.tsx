import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { codeOf, isPassing, useOnline } from '../api';
import { useCommonText, useErrorText } from '../i18n';
import { Button, type ButtonProps } from './buttons';
import { Illustration } from './illustration';
import { Row, Stack } from './layout';
import { Text } from './text';
import { defineStyles, forEachOf, radius, space, type Tone, tones, useColors } from './theme';

/** Any larger, a badge would hide its icon. */
const MAX_BADGE_SCALE = 1.3;

const useTagStyles = defineStyles((colors) =>
  forEachOf(tones, ({ ground }) => ({
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors[ground],
    borderRadius: radius.control,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  })),
);

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={useTagStyles()[tone]}>
      <Text size="caption" bold color={tones[tone].ink}>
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
          minWidth: 18,
          paddingHorizontal: space.xs,
          paddingVertical: 1,
          alignItems: 'center',
          backgroundColor: action,
          borderRadius: radius.pill,
        },
        style,
      ]}
    >
      <Text size="caption" bold color="onAction" maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Notice({
  tone,
  message,
  action,
  children,
}: {
  tone: Tone;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}): ReactNode {
  const { ground, ink } = tones[tone];
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{
        backgroundColor: useColors()[ground],
        borderRadius: radius.control,
        padding: action ? space.sm : space.md,
        paddingLeft: space.md,
      }}
    >
      <Text size="small" color={ink} style={{ flexGrow: 1, flexBasis: 120 }}>
        {message}
      </Text>
      {action && <Button pill variant="raised" {...action} />}
      {children}
    </Row>
  );
}

/** Keeps the place of what is loading, with one block for each height. */
export function Skeleton({ heights, columns = 1 }: { heights: number[]; columns?: number }): ReactNode {
  const { sunken } = useColors();
  const t = useCommonText();
  const blocks = heights.map((height, position) => ({ height, position }));
  const cells = Array.from({ length: columns }, (_, column) => column);
  return (
    <Stack role="progressbar" aria-label={t('loading')} gap="sm" style={{ flexGrow: 1 }}>
      {blocks.map(({ height, position }) => (
        <Row key={position}>
          {cells.map((column) => (
            <View
              key={column}
              style={{ flex: 1, height, backgroundColor: sunken, borderRadius: radius.card }}
            />
          ))}
        </Row>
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
  query: { error: unknown; isPending: boolean; refetch(): unknown; data?: unknown; items?: unknown[] };
  skeleton: number[];
  columns?: number;
  errorMessage?: string;
  /** Shown once the query has loaded, as for an empty list. */
  children?: ReactNode;
}

/** What stands in for a query's data while there is none. */
export function Loading({ query, skeleton, columns, errorMessage, children }: LoadingProps): ReactNode {
  const t = useCommonText();
  const errorText = useErrorText();
  // The banner already says why. What was loaded stays, and the rest comes by itself.
  if (!useOnline()) {
    const isMissing = query.isPending || errorMessage !== undefined;
    return isMissing ? <Notice tone="neutral" message={errorMessage ?? t('notStored')} /> : children;
  }
  if (codeOf(query.error) === 'NOT_FOUND') return <EmptyState message={errorText(query.error)} />;
  if (query.error) {
    // What was loaded is still good, so a refresh that fails is no alarm.
    const isStale = isPassing(query.error) && Boolean(query.items?.length ?? query.data);
    return (
      <View style={{ marginBottom: space.sm }}>
        <Notice
          tone={isStale ? 'neutral' : 'danger'}
          message={errorMessage ?? (isStale ? t('stale') : errorText(query.error))}
          action={{ label: t('retry'), onPress: () => query.refetch() }}
        />
      </View>
    );
  }
  return query.isPending ? <Skeleton heights={skeleton} columns={columns} /> : children;
}

/** A failed write's error, if there is one. */
export function Failure({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}
