import type { Photo } from '@puzzle-swap/domain/photos';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Picture } from '@/ui/Picture';
import { Sheet } from '@/ui/Sheet';

export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose(): void }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * 0.75;
  return (
    <Sheet title={t('photos.photo')} onClose={onClose}>
      <Picture
        full
        fit="contain"
        photo={photo}
        style={{ height, backgroundColor: 'transparent' }}
      />
    </Sheet>
  );
}
