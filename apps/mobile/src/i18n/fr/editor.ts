import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  newTitle: 'Ajouter un article',
  editTitle: 'Modifier l’article',
  photos: 'Photos',
  photosHint: 'Jusqu’à {{max}}. La première sert de couverture.',
  photoNeeded: 'Ajoutez au moins une photo.',
  photosNotUp: 'Chaque photo doit être envoyée. Patientez, réessayez ou retirez-la.',
  title: 'Titre',
  pieceCount: 'Nombre de pièces',
  missingNote: 'Que manque-t-il ?',
  description: 'Description',
  optional: 'Facultatif.',
  swappable: 'Disponible à l’échange',
  swappableHint: 'Un article que vous gardez n’est visible que par vous.',
  deleteTitle: 'Supprimer cet article ?',
  deleteText: 'Ses demandes en attente seront closes. Cette action est définitive.',
  errors: {},
};
