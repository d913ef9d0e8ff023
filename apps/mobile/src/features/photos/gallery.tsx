import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoUrl } from '../../api';
import { useCommonText } from '../../i18n';
import { COLUMN_WIDTH, IconButton, radius, space, Tag, Touchable, useColors } from '../../ui';
import { useText } from './texts';

const MAX_HEIGHT = 420;

export function Gallery({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  // The column's width stands in until it is measured, so that the screen's first frame has the photo.
  const column = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * space.lg;
  const [width, setWidth] = useState(column);
  const height = Math.min(width * 0.75, MAX_HEIGHT);
  const [enlarged, setEnlarged] = useState<string>();
  const total = photoKeys.length;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      style={{
        height,
        borderRadius: radius.card,
        overflow: 'hidden',
        backgroundColor: colors.sunken,
      }}
    >
      <ScrollView horizontal pagingEnabled>
        {photoKeys.map((key, index) => (
          <Touchable
            key={key}
            label={t('enlarge', { number: index + 1, total })}
            onPress={() => setEnlarged(key)}
            style={{ width, height }}
          >
            <Image
              accessibilityLabel=""
              source={photoUrl(key, 'full')}
              placeholder={photoUrl(key, 'thumb')}
              placeholderContentFit="cover"
              style={{ flex: 1 }}
            />
            {total > 1 && (
              <View style={{ position: 'absolute', right: space.md, bottom: space.md }}>
                <Tag tone="neutral" label={`${index + 1}/${total}`} />
              </View>
            )}
          </Touchable>
        ))}
      </ScrollView>
      {enlarged && (
        <Modal animationType="fade" aria-label={t('photo')} onRequestClose={() => setEnlarged(undefined)}>
          <Image
            accessibilityLabel=""
            source={photoUrl(enlarged, 'full')}
            contentFit="contain"
            style={{ flex: 1, backgroundColor: colors.ground }}
          />
          <IconButton
            icon="close"
            label={common('close')}
            onPress={() => setEnlarged(undefined)}
            style={{
              position: 'absolute',
              top: top + space.lg,
              right: space.lg,
              backgroundColor: colors.card,
            }}
          />
        </Modal>
      )}
    </View>
  );
}
