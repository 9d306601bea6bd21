import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tag } from '@/ui/Tag';
import { space, useColors } from '@/ui/theme';
import { type AnyPhoto, keyOfPhoto } from './uploads';

const ZOOM = 2.5;

function Slide({ photo, zoom = 1 }: { photo: AnyPhoto; zoom?: number }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const style = { width: width * zoom, height: height * zoom, backgroundColor: 'transparent' };
  return <Picture full fit="contain" photo={photo} label={t('photos.photo')} style={style} />;
}

/** Starts at the middle, and scrolls both ways. */
function Zoomed({ photo }: { photo: AnyPhoto }) {
  const { width, height } = useWindowDimensions();
  const [down, across] = [useRef<ScrollView>(null), useRef<ScrollView>(null)];
  const margin = (ZOOM - 1) / 2;
  return (
    <ScrollView
      ref={down}
      onContentSizeChange={() => down.current?.scrollTo({ y: height * margin, animated: false })}
    >
      <ScrollView
        horizontal
        focusable
        ref={across}
        onContentSizeChange={() => across.current?.scrollTo({ x: width * margin, animated: false })}
      >
        <Slide photo={photo} zoom={ZOOM} />
      </ScrollView>
    </ScrollView>
  );
}

interface PhotoViewerProps {
  photo: AnyPhoto;
  /** All that can be swiped through, `photo` among them. */
  photos?: AnyPhoto[];
  onClose(): void;
}

/** Fills the screen. Render it to open it. */
export function PhotoViewer({ photo, photos = [photo], onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [{ width }, insets, colors] = [useWindowDimensions(), useSafeAreaInsets(), useColors()];
  const [index, setIndex] = useState(Math.max(0, photos.indexOf(photo)));
  const [zoomed, setZoomed] = useState(false);
  const pager = useRef<ScrollView>(null);

  function turnTo(position: number): void {
    const next = (position + photos.length) % photos.length;
    setIndex(next);
    pager.current?.scrollTo({ x: next * width, animated: false });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.paper }]}>
        <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
          <IconButton icon={X} ground="card" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            ground="card"
            label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
        </Row>
        {zoomed ? (
          <Zoomed photo={photos[index] ?? photo} />
        ) : (
          <ScrollView
            horizontal
            pagingEnabled
            focusable
            ref={pager}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={100}
            onContentSizeChange={() => turnTo(index)}
            onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          >
            {photos.map((each) => (
              <Slide key={keyOfPhoto(each)} photo={each} />
            ))}
          </ScrollView>
        )}
        {photos.length > 1 && (
          <Row justify="center" gap="lg" style={[styles.bar, { bottom: insets.bottom }]}>
            <IconButton
              icon={ChevronLeft}
              ground="card"
              label={t('photos.previous')}
              onPress={() => turnTo(index - 1)}
            />
            <Tag label={t('photos.position', { number: index + 1, total: photos.length })} />
            <IconButton
              icon={ChevronRight}
              ground="card"
              label={t('photos.next')}
              onPress={() => turnTo(index + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    padding: space.lg,
    pointerEvents: 'box-none',
  },
});
