import type { Photo } from '@puzzle-swap/domain/photos';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAddress } from '@/platform/photo-copies';
import { useIsOnline } from '@/platform/queries';
import { serverUrl } from '@/platform/server-address';
import { Icon } from './Icon';
import { Text } from './Text';
import { fonts, makeStyles, radius } from './theme';

interface PictureProps {
  /** A photo on the server, a copy on the device, or an address. */
  photo: Photo | string | null | undefined;
  /** The uploaded form of a copy that the device may be unable to draw, such as a HEIC file. */
  fallback?: Photo;
  /** Leave it out when the text beside the photo already names it. */
  label?: string;
  full?: boolean;
  /** Makes it a rounded square of this side. */
  side?: number;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

// Cached by id, so that an expired link does not blank a photo that the device has.
function sourceOf({ publicId, url, thumbUrl }: Photo, size: 'full' | 'thumb') {
  return { uri: serverUrl() + (size === 'full' ? url : thumbUrl), cacheKey: `${publicId}-${size}` };
}

/** The best that can be had: the full size falls back on the thumbnail that a list has shown. */
function useSource({ photo, fallback, full }: PictureProps) {
  const isOnline = useIsOnline();
  const address = useAddress(typeof photo === 'string' ? photo : undefined);
  const [failed, setFailed] = useState<string[]>([]);
  // What failed for want of a network gets another chance when it returns.
  useEffect(() => {
    if (isOnline) setFailed((uris) => (uris.length > 0 ? [] : uris));
  }, [isOnline]);

  const sizes = full ? (['full', 'thumb'] as const) : (['thumb'] as const);
  const remote = typeof photo === 'string' ? address && fallback : photo;
  const source = [
    ...(address ? [{ uri: address }] : []),
    ...(remote ? sizes.map((size) => sourceOf(remote, size)) : []),
  ].find(({ uri }) => !failed.includes(uri));
  return { source, onError: () => source && setFailed([...failed, source.uri]) };
}

export function Picture({ label = '', side, fit = 'cover', style, ...which }: PictureProps) {
  const styles = useStyles();
  const { source, onError } = useSource(which);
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
          onError={onError}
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
