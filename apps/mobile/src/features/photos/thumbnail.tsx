import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { photoUrl } from '../../api';
import { Icon, type IconName, radius, useColors } from '../../ui';

/** A square that keeps its place while the photo loads. Without a `side` it fills the width. */
export function Thumbnail({
  photoKey,
  side,
  icon,
}: {
  photoKey: string | null | undefined;
  side?: number;
  /** Stands in where there is no photo. */
  icon?: IconName;
}): ReactNode {
  const { sunken, actionSoft } = useColors();
  const square = { width: side ?? '100%', aspectRatio: 1, borderRadius: side ? radius.control : 0 } as const;
  if (!photoKey && icon)
    return (
      <View style={[square, { alignItems: 'center', justifyContent: 'center', backgroundColor: actionSoft }]}>
        <Icon name={icon} size={24} color="onActionSoft" />
      </View>
    );
  return (
    <Image
      accessibilityLabel=""
      source={photoKey ? photoUrl(photoKey, 'thumb') : null}
      recyclingKey={photoKey}
      style={[square, { backgroundColor: sunken }]}
    />
  );
}
