import { ITEM_LIMITS } from '@puzzle-swap/domain/items';
import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type AnyPhoto, isUnusable, keyOfPhoto, uploadOf } from '@/features/photos/uploads';
import { useErrorText } from '@/i18n/errors';
import type { PhotoCopy } from '@/platform/photo-copies';
import { useIsOnline } from '@/platform/queries';
import { isUnreachable } from '@/platform/reachability';
import { Button, IconButton } from '@/ui/Button';
import { ErrorText, Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import type { ItemFormState } from './use-item-form';

const SIDE = 104;

function Note({ children }: { children: string }) {
  return (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  );
}

function UploadState({ copy }: { copy: PhotoCopy }) {
  const { t } = useTranslation();
  const [errorText, isOnline] = [useErrorText(), useIsOnline()];
  const { data, error, isFetching, refetch } = useQuery({ ...uploadOf(copy), enabled: isOnline });
  if (data) return null;
  if (isUnusable(error)) return <ErrorText>{errorText(error)}</ErrorText>;
  if (!isOnline) return <Note>{t('photos.waiting')}</Note>;
  if (isFetching || !error) return <Note>{t('photos.uploading')}</Note>;
  return (
    <>
      <ErrorText>{isUnreachable(error) ? t('photos.notUploaded') : errorText(error)}</ErrorText>
      <Button pill kind="soft" label={t('common.retry')} onPress={() => refetch()} />
    </>
  );
}

function Thumbnail({ photo, label }: { photo: AnyPhoto; label?: string }) {
  const upload = useQuery({ ...uploadOf(keyOfPhoto(photo)), enabled: false });
  return <Picture photo={photo} fallback={upload.data} side={SIDE} label={label} />;
}

export function PhotosField({ form }: { form: ItemFormState }) {
  const { t } = useTranslation();
  const { photos } = form.values;
  const problem = t(photos.length === 0 ? 'editor.photoNeeded' : 'editor.photosUnusable');
  const without = (photo: AnyPhoto) => photos.filter((other) => other !== photo);
  const count = photos.length + form.preparingCount;

  return (
    <Field
      label={t('editor.photos')}
      hint={t(photos.length > 1 ? 'editor.coverHint' : 'editor.photosHint', ITEM_LIMITS.photos)}
      error={form.errorOf('photos') && problem}
    >
      {count > 0 && (
        <Row wrap align="flex-start" style={styles.photos}>
          {photos.map((photo, position) => (
            <Column key={keyOfPhoto(photo)} gap="xs" style={styles.slot}>
              <View>
                {position === 0 ? (
                  <Thumbnail photo={photo} label={t('editor.cover')} />
                ) : (
                  <Tappable
                    aria-label={t('editor.makeCover', { number: position + 1 })}
                    onPress={() => form.set('photos', [photo, ...without(photo)])}
                  >
                    <Thumbnail photo={photo} />
                  </Tappable>
                )}
                <IconButton
                  icon={X}
                  ground="card"
                  label={t('photos.remove')}
                  style={styles.remove}
                  onPress={() => form.set('photos', without(photo))}
                />
              </View>
              {typeof photo === 'string' && <UploadState copy={photo} />}
            </Column>
          ))}
          {form.preparingCount > 0 && (
            <Column gap="xs" style={styles.slot}>
              <Picture photo={null} side={SIDE} />
              <Note>{t('photos.preparing')}</Note>
            </Column>
          )}
        </Row>
      )}
      {count < ITEM_LIMITS.photos.max && (
        <Row wrap>
          <Button
            kind="soft"
            icon={Camera}
            label={t('photos.camera')}
            grow
            onPress={() => form.addPhotos('camera')}
          />
          <Button
            kind="soft"
            icon={Images}
            label={t('photos.library')}
            grow
            onPress={() => form.addPhotos('library')}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photos: { marginBottom: 4 },
  slot: { width: SIDE },
  remove: { position: 'absolute', top: 2, right: 2 },
});
