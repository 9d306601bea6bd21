export const photos = {
  photo: 'Photo',
  number: 'Photo {{number}}',
  enlarge: 'Enlarge the photo',
  camera: 'Camera',
  library: 'Library',
  remove: 'Remove photo',
  uploading: 'Uploading…',
  cameraDenied: 'Allow the camera in your settings, or use the library.',
  errors: {
    not_a_photo: 'This file is not a readable photo.',
    photo_too_large: 'A photo can have at most 15 MB and 60 megapixels.',
    photo_quota_reached: 'Your photo storage is full.',
    unknown_photo: 'This photo cannot be used. Add it again.',
  },
};
