import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoUrl } from '../../api';
import { useCommonText } from '../../i18n';
import { IconButton, radius, space, Tag, Touchable, useColors } from '../../ui';
import { useText } from './texts';

export function Gallery({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [enlarged, setEnlarged] = useState<string>();
  const total = photoKeys.length;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      style={{
        width: '100%',
        aspectRatio: 4 / 3,
        maxHeight: 420,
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
            style={size}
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
