import type { en } from '../en';

export const search: typeof en.search = {
  clearText: 'Zoekterm wissen',
  startTitle: 'Waar ga je wandelen?',
  startMessage: 'Zoek op plek, plaatsnaam, straat of postcode.',
  recent: 'Recent gezocht',
  clearRecent: 'Wissen',
  places: 'Hondvriendelijke plekken',
  locations: 'Adressen en plaatsen',
  showMore: 'Meer',
  emptyTitle: 'Geen spoor gevonden',
  emptyMessage: 'Controleer de spelling, of probeer een plaats in de buurt in Nederland of België.',
  offlineEmptyTitle: 'Niet op deze telefoon',
  offlineEmptyMessage: 'Zonder verbinding vind je alleen plekken die je eerder hebt gezien.',
  kind: {
    municipality: 'Gemeente',
    district: 'Wijk',
    neighbourhood: 'Buurt',
    station: 'Station',
    park: 'Park',
    postcode: 'Postcode',
  },
  country: { NL: 'Nederland', BE: 'België' },
};
