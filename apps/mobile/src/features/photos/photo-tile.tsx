import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, type Ref, useEffect, useRef } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { photoUrl } from '../../api';
import { photoFiles } from '../../platform/photo-files';
import { Icon, type IconName, radius, space, Tag, TOUCH_TARGET, useColors } from '../../ui';
import { useText } from './texts';

/** `file` names a photo on this device, and `key` the same on the server. It has one or both. */
export interface DraftPhoto {
  file?: string;
  key?: string;
}

interface CornerButtonProps {
  icon: IconName;
  label: string;
  corner: ViewStyle;
  disabled: boolean;
  onPress(): void;
  ref?: Ref<View>;
}

/** Drawn smaller than its touch target, so that three of them leave the photo visible. */
function CornerButton({ icon, label, corner, ...press }: CornerButtonProps): ReactNode {
  const { card } = useColors();
  return (
    <Pressable role="button" aria-label={label} {...press} style={[styles.target, corner]}>
      {({ pressed }) => (
        <View style={[styles.disc, { backgroundColor: card, opacity: pressed || press.disabled ? 0.6 : 1 }]}>
          <Icon name={icon} />
        </View>
      )}
    </Pressable>
  );
}

interface Props {
  photo: DraftPhoto;
  number: number;
  total: number;
  isCover: boolean;
  sending: boolean;
  disabled: boolean;
  onMove(step: -1 | 1): void;
  onRemove(): void;
}

export function PhotoTile({
  photo: { file, key = '' },
  number,
  total,
  isCover,
  sending,
  disabled,
  onMove,
  onRemove,
}: Props): ReactNode {
  const t = useText();
  const { sunken, scrim, action } = useColors();
  const preview = useQuery({
    queryKey: ['preview', file ?? key],
    queryFn: () => (file ? photoFiles.previewUri(file) : photoUrl(key, 'thumb')),
    networkMode: 'always',
  });

  // At either end the arrow that was pressed goes, so the other one takes the keyboard's focus.
  const earlier = useRef<View>(null);
  const later = useRef<View>(null);
  const wasMoved = useRef(false);
  useEffect(() => {
    if (wasMoved.current && number === 1) later.current?.focus();
    if (wasMoved.current && number === total) earlier.current?.focus();
    wasMoved.current = false;
  }, [number, total]);
  const move = (step: -1 | 1): void => {
    wasMoved.current = true;
    onMove(step);
  };

  return (
    <View style={[styles.tile, { backgroundColor: sunken }]}>
      <Image accessibilityLabel="" source={preview.data} style={styles.photo} />
      {sending && !key && (
        <View aria-hidden style={[styles.veil, { backgroundColor: scrim }]}>
          <ActivityIndicator size="large" color={action} />
        </View>
      )}
      {isCover && (
        <View style={[styles.tag, { top: space.sm }]}>
          <Tag tone="action" label={t('cover')} />
        </View>
      )}
      {sending ? (
        <View style={[styles.tag, { bottom: space.sm }]}>
          <Tag tone={key ? 'action' : 'wait'} label={t(key ? 'uploaded' : 'uploading')} />
        </View>
      ) : (
        <>
          <CornerButton
            icon="close"
            label={t('remove', { number })}
            corner={{ top: 0, right: 0 }}
            disabled={disabled}
            onPress={onRemove}
          />
          {number > 1 && (
            <CornerButton
              ref={earlier}
              icon="previous"
              label={t('earlier', { number })}
              corner={{ bottom: 0, left: 0 }}
              disabled={disabled}
              onPress={() => move(-1)}
            />
          )}
          {number < total && (
            <CornerButton
              ref={later}
              icon="next"
              label={t('later', { number })}
              corner={{ bottom: 0, right: 0 }}
              disabled={disabled}
              onPress={() => move(1)}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 4 / 3, borderRadius: radius.control },
  photo: { flex: 1, borderRadius: radius.control },
  veil: { position: 'absolute', inset: 0, justifyContent: 'center', borderRadius: radius.control },
  tag: { position: 'absolute', left: space.sm, right: space.sm },
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { padding: 6, borderRadius: radius.pill },
});
