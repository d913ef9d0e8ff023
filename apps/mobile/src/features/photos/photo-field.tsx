import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import * as Picker from 'expo-image-picker';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ApiError, newId, photoUrl } from '../../api';
import { useErrorText } from '../../i18n';
import { photoFiles } from '../../platform/photo-files';
import { Button, FieldError, IconButton, Row, radius, Stack, space, Tag, Text, useColors } from '../../ui';
import { useText } from './texts';

const TILE_SIDE = 108;

/** `file` names a photo on this device, and `key` the same on the server. It has one or both. */
export interface DraftPhoto {
  file?: string;
  key?: string;
}

interface TileProps {
  photo: DraftPhoto;
  number: number;
  sending: boolean;
  onRemove(): void;
}

function Tile({ photo: { file, key = '' }, number, sending, onRemove }: TileProps): ReactNode {
  const t = useText();
  const colors = useColors();
  const preview = useQuery({
    queryKey: ['preview', file ?? key],
    queryFn: () => (file ? photoFiles.previewUri(file) : photoUrl(key, 'thumb')),
    networkMode: 'always',
  });
  return (
    <View
      style={{
        width: TILE_SIDE,
        height: TILE_SIDE,
        borderRadius: radius.control,
        overflow: 'hidden',
        backgroundColor: colors.sunken,
      }}
    >
      <Image alt="" source={preview.data} style={{ flex: 1 }} />
      {sending ? (
        <View style={{ position: 'absolute', left: space.xs, bottom: space.xs }}>
          <Tag tone={key ? 'action' : 'wait'} label={t(key ? 'uploaded' : 'uploading')} />
        </View>
      ) : (
        <IconButton
          icon="close"
          label={t('remove', { number })}
          onPress={onRemove}
          style={{ position: 'absolute', top: 2, right: 2, backgroundColor: colors.card }}
        />
      )}
    </View>
  );
}

interface Props {
  label: string;
  max: number;
  photos: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
  missing: boolean;
  sending: boolean;
}

export const ADDING_PHOTOS = ['adding photos'];

export function PhotoField({ label, max, photos, onChange, missing, sending }: Props): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  const [problem, setProblem] = useState<string>();
  const room = max - photos.length;
  const unreadable = errorText(new ApiError('PHOTO_UNREADABLE'));

  const adding = useMutation({
    mutationKey: ADDING_PHOTOS,
    async mutationFn(assets: Picker.ImagePickerAsset[]) {
      // A browser's picker takes no limit.
      if (assets.length > room) setProblem(t('tooMany', { max }));
      const added: DraftPhoto[] = [];
      for (const asset of assets.slice(0, room)) {
        const file = `${newId()}.jpg`;
        await photoFiles.keep(file, asset).then(
          () => added.push({ file }),
          () => setProblem(unreadable),
        );
      }
      onChange([...photos, ...added]);
    },
  });

  const pick = async (source: 'camera' | 'library'): Promise<void> => {
    setProblem(undefined);
    try {
      if (source === 'camera' && !(await Picker.requestCameraPermissionsAsync()).granted)
        return setProblem(t('noCamera'));
      const { assets } = await (source === 'camera'
        ? Picker.launchCameraAsync()
        : Picker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: room }));
      if (assets) adding.mutate(assets);
    } catch {
      setProblem(source === 'camera' ? t('noCamera') : unreadable);
    }
  };

  const remove = (photo: DraftPhoto): void => {
    setProblem(undefined);
    onChange(photos.filter((other) => other !== photo));
    if (photo.file) void photoFiles.remove(photo.file);
  };

  return (
    <Stack gap="sm">
      <Text size="small" bold>
        {label}
      </Text>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <Tile
              key={photo.file ?? photo.key}
              photo={photo}
              number={index + 1}
              sending={sending}
              onRemove={() => adding.isPending || remove(photo)}
            />
          ))}
        </Row>
      )}
      {room > 0 && (
        <Row wrap>
          <Button
            variant="secondary"
            icon="camera"
            label={t('camera')}
            disabled={sending || adding.isPending}
            onPress={() => pick('camera')}
            style={{ flexGrow: 1 }}
          />
          <Button
            variant="secondary"
            icon="image"
            label={t('library')}
            disabled={sending}
            busy={adding.isPending}
            onPress={() => pick('library')}
            style={{ flexGrow: 1 }}
          />
        </Row>
      )}
      <FieldError message={problem ?? (missing ? t('noPhoto') : undefined)} />
    </Stack>
  );
}
