import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';
import { showToast } from '@/ui/Toast';

export type PhotoSource = 'camera' | 'library';
export type Picked = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width' | 'height'>;

export async function launch(source: PhotoSource, max: number): Promise<Picked[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: max > 1, selectionLimit: max };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return (await ImagePicker.launchCameraAsync()).assets ?? [];
  }
  showToast(t('photos.cameraDenied'));
  return [];
}
