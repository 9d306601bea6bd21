import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  photo: 'Photo',
  number: 'Photo {{number}}',
  enlarge: 'Agrandir la photo',
  camera: 'Appareil photo',
  library: 'Galerie',
  remove: 'Retirer la photo',
  uploading: 'Envoi…',
  cameraDenied: 'Autorisez l’appareil photo dans vos réglages, ou utilisez la galerie.',
  preparing: 'Préparation…',
  waiting: 'En attente de connexion',
  notUploaded: 'Échec de l’envoi.',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  position: '{{number}} sur {{total}}',
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  errors: {
    photo_lost: 'Cette photo n’est plus sur cet appareil. Ajoutez-la de nouveau.',
    not_a_photo: 'Ce fichier n’est pas une photo lisible.',
    photo_too_large: 'Une photo ne peut dépasser 15 Mo ni 60 mégapixels.',
    photo_quota_reached: 'Votre espace photo est plein.',
    unknown_photo: 'Cette photo est inutilisable. Ajoutez-la de nouveau.',
  },
};
