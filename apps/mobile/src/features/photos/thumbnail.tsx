import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { photoUrl } from '../../api';
import { radius, useColors } from '../../ui';

/** A square that keeps its place while the photo loads. Without a `side` it fills the width. */
export function Thumbnail({
  photoKey,
  side,
}: {
  photoKey: string | null | undefined;
  side?: number;
}): ReactNode {
  const { sunken } = useColors();
  return (
    <Image
      alt=""
      source={photoKey ? photoUrl(photoKey, 'thumb') : null}
      recyclingKey={photoKey}
      style={{
        width: side ?? '100%',
        aspectRatio: 1,
        borderRadius: side ? radius.control : 0,
        backgroundColor: sunken,
      }}
    />
  );
}
