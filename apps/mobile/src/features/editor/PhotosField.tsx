import { ITEM_LIMITS } from '@puzzle-swap/domain/items';
import type { Photo } from '@puzzle-swap/domain/photos';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type PhotoSource, pickPhotos, uploadPhoto } from '@/features/photos/pick';
import { useErrorText } from '@/i18n/errors';
import { Button, IconButton } from '@/ui/Button';
import { ErrorText, Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import type { DraftPhoto } from './draft';

const SIDE = 104;

function UploadState({ uri, onUploaded }: { uri: string; onUploaded(photo: Photo): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, error } = useMutation({
    networkMode: 'always',
    mutationFn: uploadPhoto,
    onSuccess: onUploaded,
  });
  useEffect(() => mutate(uri), [mutate, uri]);
  if (!error)
    return (
      <Text variant="small" tone="muted">
        {t('photos.uploading')}
      </Text>
    );
  return (
    <>
      <ErrorText>{errorText(error)}</ErrorText>
      <Button pill kind="soft" label={t('common.retry')} onPress={() => mutate(uri)} />
    </>
  );
}

interface PhotosFieldProps {
  photos: DraftPhoto[];
  invalid: boolean;
  /** Takes a function, because several uploads can finish between two renders. */
  onChange(update: (photos: DraftPhoto[]) => DraftPhoto[]): void;
}

export function PhotosField({ photos, invalid, onChange }: PhotosFieldProps) {
  const { t } = useTranslation();
  const room = ITEM_LIMITS.photos.max - photos.length;
  const problem = t(photos.length === 0 ? 'editor.photoNeeded' : 'editor.photosNotUp');

  async function add(source: PhotoSource): Promise<void> {
    const picked = await pickPhotos(source, room);
    onChange((current) => [...current, ...picked].slice(0, ITEM_LIMITS.photos.max));
  }

  return (
    <Field
      label={t('editor.photos')}
      hint={t('editor.photosHint', ITEM_LIMITS.photos)}
      error={invalid ? problem : undefined}
    >
      <Row wrap align="flex-start">
        {photos.map((photo) => (
          <Column
            key={typeof photo === 'string' ? photo : photo.publicId}
            gap="xs"
            style={styles.slot}
          >
            <View>
              <Picture photo={photo} side={SIDE} />
              <IconButton
                icon={X}
                ground="card"
                label={t('photos.remove')}
                style={styles.remove}
                onPress={() => onChange((current) => current.filter((other) => other !== photo))}
              />
            </View>
            {typeof photo === 'string' && (
              <UploadState
                uri={photo}
                onUploaded={(uploaded) =>
                  onChange((current) =>
                    current.map((other) => (other === photo ? uploaded : other)),
                  )
                }
              />
            )}
          </Column>
        ))}
      </Row>
      {room > 0 && (
        <Row wrap>
          <Button
            kind="soft"
            icon={Camera}
            label={t('photos.camera')}
            style={styles.source}
            onPress={() => add('camera')}
          />
          <Button
            kind="soft"
            icon={Images}
            label={t('photos.library')}
            style={styles.source}
            onPress={() => add('library')}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  slot: { width: SIDE },
  remove: { position: 'absolute', top: 2, right: 2 },
  source: { flexGrow: 1 },
});
