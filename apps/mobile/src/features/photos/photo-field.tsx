import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Linking, useWindowDimensions, View } from 'react-native';
import { ApiError, newId } from '../../api';
import { useErrorText } from '../../i18n';
import { photoFiles } from '../../platform/photo-files';
import {
  choosePhotos,
  interruptedPick,
  type Picked,
  type PickedPhoto,
  type PickProblem,
  takePhoto,
} from '../../platform/photo-picker';
import { Button, COLUMN_WIDTH, FieldError, Notice, Row, Stack, space, Text } from '../../ui';
import { type DraftPhoto, PhotoTile } from './photo-tile';
import { useText } from './texts';

type Problem = PickProblem | 'tooMany' | 'noPhoto';

function ProblemNote({ problem, max }: { problem: Problem; max: number }): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  if (problem === 'blocked')
    return (
      <Notice
        tone="danger"
        message={t('blocked')}
        action={{ label: t('openSettings'), onPress: () => Linking.openSettings() }}
      />
    );
  if (problem === 'unreadable') return <FieldError message={errorText(new ApiError('PHOTO_UNREADABLE'))} />;
  return <FieldError message={problem === 'tooMany' ? t(problem, { max }) : t(problem)} />;
}

interface Props {
  label: string;
  max: number;
  photos: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
  missing: boolean;
  sending: boolean;
}

const sourceTile = {
  flexDirection: 'column',
  flexBasis: 120,
  minHeight: 104,
  paddingHorizontal: space.xs,
} as const;

export const ADDING_PHOTOS = ['adding photos'];

export function PhotoField({ label, max, photos, onChange, missing, sending }: Props): ReactNode {
  const t = useText();
  const tileWidth = useWindowDimensions().width < COLUMN_WIDTH ? '50%' : '25%';
  const [problem, setProblem] = useState<Problem>();
  const [lastMove, setLastMove] = useState<string>();
  const total = photos.length;
  const room = max - total;

  const adding = useMutation({
    mutationKey: ADDING_PHOTOS,
    async mutationFn(picked: PickedPhoto[]) {
      if (picked.length > room) setProblem('tooMany');
      const added: DraftPhoto[] = [];
      for (const photo of picked.slice(0, room)) {
        const file = `${newId()}.jpg`;
        await photoFiles.keep(file, photo).then(
          () => added.push({ file }),
          () => setProblem('unreadable'),
        );
      }
      setLastMove(undefined);
      if (added.length > 0) onChange([...photos, ...added]);
    },
  });

  const receive = (picked: Picked): void => {
    setProblem(picked.problem);
    if (picked.photos.length > 0) adding.mutate(picked.photos);
  };
  const receiveInterrupted = useEffectEvent(receive);
  useEffect(() => void interruptedPick().then(receiveInterrupted), []);

  const remove = (photo: DraftPhoto): void => {
    setProblem(undefined);
    setLastMove(undefined);
    onChange(photos.filter((other) => other !== photo));
    if (photo.file) void photoFiles.remove(photo.file);
  };

  const move = (photo: DraftPhoto, to: number): void => {
    const others = photos.filter((other) => other !== photo);
    onChange([...others.slice(0, to), photo, ...others.slice(to)]);
    const news = to === 0 ? t('movedToCover') : t('moved', { number: to + 1, total });
    setLastMove(news);
    // A browser reads the status line out by itself. A phone has to be told.
    AccessibilityInfo.announceForAccessibility(news);
  };

  // Until there is a photo, the ways to one take its place.
  const source = [{ flexGrow: 1 }, total === 0 && sourceTile];
  const shownProblem = problem ?? (missing ? 'noPhoto' : undefined);
  return (
    <Stack gap="sm">
      <Text size="small" bold>
        {label}
      </Text>
      {total > 0 && (
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs }}>
          {photos.map((photo, index) => (
            <View key={photo.file ?? photo.key} style={{ width: tileWidth, padding: space.xs }}>
              <PhotoTile
                photo={photo}
                number={index + 1}
                total={total}
                isCover={index === 0 && max > 1}
                sending={sending}
                disabled={adding.isPending}
                onMove={(step) => move(photo, index + step)}
                onRemove={() => remove(photo)}
              />
            </View>
          ))}
        </View>
      )}
      {total > 1 && (
        <Text role="status" size="caption" color="muted">
          {lastMove ?? t('order')}
        </Text>
      )}
      {room > 0 && (
        <Row wrap style={{ alignItems: 'stretch' }}>
          <Button
            variant="secondary"
            icon="camera"
            label={t('camera')}
            disabled={sending || adding.isPending}
            onPress={() => takePhoto().then(receive)}
            style={source}
          />
          <Button
            variant="secondary"
            icon="image"
            label={t(max > 1 ? 'library' : 'libraryOne')}
            disabled={sending}
            busy={adding.isPending}
            onPress={() => choosePhotos(room).then(receive)}
            style={source}
          />
        </Row>
      )}
      {shownProblem && <ProblemNote problem={shownProblem} max={max} />}
    </Stack>
  );
}
