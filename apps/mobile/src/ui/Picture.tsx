import type { Photo } from '@puzzle-swap/domain/photos';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { serverUrl } from '@/platform/server-address';
import { Icon } from './Icon';
import { Text } from './Text';
import { fonts, makeStyles, radius } from './theme';

interface PictureProps {
  /** A photo on the server, or the address of one on the device. */
  photo: Photo | string | null | undefined;
  /** Leave it out when the text beside the photo already names it. */
  label?: string;
  full?: boolean;
  /** Makes it a rounded square of this side. */
  side?: number;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

function sourceOf(photo: Photo | string, full: boolean | undefined) {
  if (typeof photo === 'string') return { uri: photo };
  // Cached by id, so that an expired link does not blank a photo that the device has.
  return {
    uri: serverUrl() + (full ? photo.url : photo.thumbUrl),
    cacheKey: `${photo.publicId}-${full ? 'full' : 'thumb'}`,
  };
}

export function Picture({ photo, label = '', full, side, fit = 'cover', style }: PictureProps) {
  const styles = useStyles();
  const source = photo && sourceOf(photo, full);
  return (
    <View
      style={[
        styles.frame,
        side !== undefined && { width: side, height: side, borderRadius: radius.small },
        style,
      ]}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon glyph={ImageOff} tone="muted" />
      )}
    </View>
  );
}

export function Avatar({
  name,
  url,
  side = 44,
}: {
  name: string;
  url: string | null;
  side?: number;
}) {
  const styles = useStyles();
  const size = { width: side, height: side, borderRadius: side / 2 };
  if (url) return <Picture photo={url.startsWith('/') ? serverUrl() + url : url} style={size} />;
  return (
    <View aria-hidden style={[styles.frame, styles.initial, size]}>
      <Text
        tone="onBrand"
        allowFontScaling={false}
        style={{ fontFamily: fonts.strong, fontSize: side * 0.4, lineHeight: side }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  initial: { backgroundColor: colors.brand },
}));
