import type { en } from '../en';

export const search: typeof en.search = {
  clearText: 'Effacer la recherche',
  startTitle: 'Où allez-vous en balade\u00a0?',
  startMessage: 'Cherchez un lieu pour votre chien, une ville, une rue ou un code postal.',
  recent: 'Recherches récentes',
  clearRecent: 'Effacer',
  places: 'Lieux pour les chiens',
  locations: 'Adresses et villes',
  showMore: 'Plus',
  emptyTitle: 'Aucune piste',
  emptyMessage: 'Vérifiez l’orthographe, ou essayez une ville belge ou néerlandaise à proximité.',
  offlineEmptyTitle: 'Pas sur ce téléphone',
  offlineEmptyMessage: 'Sans connexion, vous ne trouvez que les lieux déjà affichés.',
  kind: {
    municipality: 'Commune',
    district: 'Quartier',
    neighbourhood: 'Quartier',
    station: 'Gare',
    park: 'Parc',
    postcode: 'Code postal',
  },
  country: { NL: 'Pays-Bas', BE: 'Belgique' },
};
