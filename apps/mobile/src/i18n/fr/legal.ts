import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  agreement: 'En vous inscrivant, vous vous engagez à respecter les règles de la communauté.',
  contact: 'Contacter l’hébergeur',
  host: 'L’hébergeur de cette communauté',
  noContact:
    'Aucun contact n’a été publié. Adressez-vous à la personne qui vous a fait connaître cette communauté.',
  whenToContact:
    'Écrivez à l’hébergeur au sujet de votre compte, de vos données ou d’une décision de la modération. Pour un problème avec un membre ou un échange, utilisez Signaler : la modération reçoit ainsi les éléments utiles.',
  rules: {
    title: 'Règles de la communauté',
    sections: {
      honest: {
        heading: 'Décrivez fidèlement',
        text: 'Ne proposez que des puzzles, sets de briques et jeux de société qui vous appartiennent. Utilisez vos propres photos et signalez ce qui manque ou ce qui est usé.',
      },
      money: {
        heading: 'Échangez ou donnez, ne vendez pas',
        text: 'Personne ne doit vous demander d’argent, de caution ni de coordonnées bancaires. Convenez entre vous des frais de port : l’application n’intervient pas.',
      },
      word: {
        heading: 'Tenez parole',
        text: 'Envoyez ce qui était convenu, bien emballé, et confirmez la réception de votre colis. En cas d’imprévu, dites-le dans la conversation.',
      },
      safe: {
        heading: 'Restez prudent',
        text: 'Aucun numéro de téléphone ni aucune adresse e-mail n’est nécessaire pour échanger. Retrouvez-vous dans un lieu public ou passez par un point relais.',
      },
      kind: {
        heading: 'Soyez courtois',
        text: 'Ni harcèlement, ni haine, ni publicité, ni contenu illicite. La modération peut masquer un article, retirer un message ou un avis et suspendre un compte. La raison vous est toujours donnée.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: {
      stored: {
        heading: 'Ce qui est conservé',
        text: 'Votre adresse e-mail, une empreinte de votre mot de passe, vos nom, photo, langue et réglages, vos articles, envies, échanges, messages, avis, blocages et signalements. Votre zone est un carré d’environ 5 km : votre position exacte ne quitte jamais votre appareil. Les photos sont débarrassées de leurs métadonnées. Tout reste sur le serveur de l’hébergeur, sans publicité ni pistage.',
      },
      members: {
        heading: 'Ce que voient les membres',
        text: 'Vos nom, photo, ville, distance approximative, articles à échanger et avis, ainsi que les titres et mois de vos échanges passés. Ils ne voient jamais votre adresse e-mail ni les articles que vous gardez. Une envie n’apparaît que sous la forme « veut cet article », dans une suggestion ou une demande.',
      },
      moderators: {
        heading: 'Ce que voient la modération et l’hébergeur',
        text: 'La modération ne voit que ce qui est signalé : un message et les deux précédents, ou les 30 derniers messages d’un échange. L’hébergeur gère la base de données et peut donc la lire : les messages ne sont pas chiffrés de bout en bout.',
      },
      device: {
        heading: 'E-mails et appareil',
        text: 'Les codes et les avis passent par le service d’e-mail de l’hébergeur et ne citent jamais un message. Votre appareil garde votre connexion (un seul cookie sur le Web) et une copie de ce que vous avez consulté, jusqu’à la déconnexion. Votre adresse réseau sert à limiter les abus.',
      },
      leaving: {
        heading: 'Téléchargement et suppression',
        text: 'Depuis votre profil, vous pouvez tout télécharger ou supprimer votre compte. Vos profil, articles, envies et photos sont alors effacés sous un jour, sauf des sauvegardes déjà faites par l’hébergeur. Vos partenaires conservent les titres échangés et le texte de vos messages et avis, signés « Utilisateur supprimé ». Les pièces d’un signalement disparaissent 90 jours après sa clôture. Si vous partez pendant une suspension, une empreinte de votre adresse la bloque pendant un an.',
      },
    },
  },
  errors: {},
};
