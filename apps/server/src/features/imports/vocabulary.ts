import type { ImportField } from '@puzzle-swap/domain/imports';
import type {
  Category,
  Condition,
  Delivery,
  GameLanguage,
  ItemStatus,
} from '@puzzle-swap/domain/items';

/**
 * The words of spreadsheets, separated by `|`. An export writes the first (English) or the second
 * (French). An import understands them all, and prefers the earlier ones.
 */
export type Terms<Key extends string> = Record<Key, string>;

export const HEADINGS: Terms<ImportField> = {
  title:
    'Title|Titre|objectname|set name|name|nom|puzzle name|game name|item name|nom du puzzle|nom du jeu|nom du set|titre du puzzle|titre du jeu|désignation|intitulé|libellé|puzzle|game|jeu|board game|jeu de société|item|article|modèle',
  category: 'Category|Catégorie|type|kind',
  brand:
    'Brand|Marque|manufacturer|fabricant|publisher|éditeur|maker|make|company|version publishers',
  pieceCount:
    'Pieces|Pièces|piece count|number of pieces|no of pieces|number of elements|num parts|parts|pcs|nombre de pièces|nb de pièces|nb pièces|nbre de pièces|nbre pièces|size|taille',
  condition: 'Condition|État|state',
  missingNote: 'Missing pieces|Pièces manquantes|missing|manque|manquant',
  description: 'Description|Description',
  setNumber:
    'Set number|Numéro de set|set num|set no|set id|numéro du set|n de set|no de set|reference|référence|ref|item number|article number|sku',
  barcode: 'Barcode|Code-barres|code à barres|ean|ean13|upc|gtin',
  gameLanguage: 'Game language|Langue du jeu|version languages|language|langue',
  smokeFree: 'Smoke-free home|Foyer non-fumeur|smoke-free|non-fumeur',
  petFree: 'Pet-free home|Foyer sans animaux|pet-free|sans animaux',
  delivery: 'Delivery|Remise|livraison',
  quantity: 'Quantity|Quantité|qty owned|quantity owned|qty|qté|copies|exemplaires',
  owned: 'Owned|Possédé|own|have|je possède|je l’ai',
  wanted:
    'Wanted|Recherché|wishlist|want|want to buy|qty wanted|wish|souhait|souhaité|liste de souhaits|envie',
  status: 'Status|Statut',
};

export const CATEGORY_TERMS: Terms<Category> = {
  puzzle: 'Puzzle|Puzzle|jigsaw|casse-tête',
  brick_set: 'Brick set|Briques|brick|lego|construction',
  board_game: 'Board game|Jeu de société|game|jeu|jeux|boardgame',
};

export const CONDITION_TERMS: Terms<Condition> = {
  new_sealed:
    'New, sealed|Neuf, scellé|new|sealed|unopened|misb|nisb|neuf|neuve|scellé|blister|never opened|jamais ouvert|non ouvert',
  like_new:
    'Like new|Comme neuf|as new|nearly new|almost new|mint|excellent|comme neuve|quasi neuf|presque neuf|état neuf|parfait',
  complete_used:
    'Complete, used|Complet, déjà utilisé|complete|used|good|no missing pieces|no pieces missing|none missing|nothing missing|0 missing|ne manque rien|rien ne manque|aucun manque|complet|bon|occasion|utilisé|tbe|aucune pièce manquante|sans pièce manquante|pas de pièce manquante',
  missing_pieces:
    'Missing pieces|Pièces manquantes|missing|incomplete|not complete|manque|manquant|manquante|incomplet|pas complet|non complet',
};

export const LANGUAGE_TERMS: Terms<GameLanguage> = {
  en: 'English|Anglais|anglaise|eng',
  fr: 'French|Français|française|vf',
  de: 'German|Allemand|allemande',
  es: 'Spanish|Espagnol|espagnole',
  it: 'Italian|Italien|italienne',
  nl: 'Dutch|Néerlandais|néerlandaise',
  pt: 'Portuguese|Portugais|portugaise',
  other:
    'Other|Autre|polish|czech|swedish|danish|finnish|norwegian|russian|greek|hungarian|japanese|chinese|korean',
  none: 'No text|Sans texte',
};

export const DELIVERY_TERMS: Terms<Delivery> = {
  post: 'Post|Envoi|mail|ship|poste',
  meet: 'Meet|Main propre|in person',
  both: 'Post or meet|Envoi ou main propre|both|les deux',
};

export const STATUS_TERMS: Terms<ItemStatus | 'wanted'> = {
  swappable: 'Swappable|À échanger|for swap|for trade|to be swapped|pour échange|à l’échange',
  kept: 'Kept|Je garde|keep|owned|completed|done|in progress|waiting list|to do|possédé|terminé|fait|en cours|à faire',
  in_swap: 'In swap|En cours d’échange',
  swapped:
    'Swapped|Échangé|traded|sold|donated|given away|gave away|previously owned|borrowed|échangée|vendu|vendue|donné|donnée|emprunté|empruntée',
  hidden: 'Hidden|Masqué',
  wanted:
    'Wanted|Recherché|wish list|wishlist|wish|want|to buy|souhait|souhaité|souhaitée|recherchée|envie|à acheter',
};

export const ANSWER_TERMS: Terms<'yes' | 'no'> = {
  yes: 'Yes|Oui|y|o|x|true|vrai|✓|✔|☑',
  no: 'No|Non|n|false|faux|none|nil|not yet|aucun|aucune|ras|néant|pas encore|☐|✗',
};
