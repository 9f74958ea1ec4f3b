import type { en } from '../en';

export const errors: typeof en.errors = {
  network: 'Geen verbinding. Controleer je bereik en probeer het opnieuw.',
  internal_error: 'Er ging iets mis. Probeer het opnieuw.',
  validation_failed: 'Er klopt iets niet. Kijk het na en probeer het opnieuw.',
  not_found: 'Dit staat niet meer op de kaart.',
  payload_too_large: 'Dat is te groot om te versturen. Een foto mag hoogstens 10 MB zijn.',
  rate_limited: 'Je hebt de limiet bereikt. Probeer het over {{delay}} opnieuw.',
  service_unavailable: 'Kwispel is even niet bereikbaar. Probeer het zo opnieuw.',
  unauthorized: 'Log opnieuw in.',
  forbidden: 'Dat kan niet met jouw account.',
  invalid_credentials: 'Dat klopt niet. Kijk het na en probeer het opnieuw.',
  wrong_password: 'Dat is niet je huidige wachtwoord.',
  display_name_required: 'Kies eerst een naam in je profiel.',
  suspended: 'Je account is geschorst, dus je kunt niets bijdragen.',
  mail_unavailable: 'De e-mail kon niet worden verstuurd. Probeer het zo opnieuw.',
  duplicate_place: 'Hier staat al zo’n plek op de kaart.',
  outside_coverage: 'Alleen plekken in Nederland en België',
  invalid_polygon: 'Deze omtrek klopt niet. Teken hem opnieuw.',
  place_hidden: 'Een moderator heeft deze plek verborgen.',
  own_place: 'Jij hebt deze plek toegevoegd, dus anderen bevestigen hem.',
  already_confirmed: 'Je hebt deze plek al bevestigd.',
  too_far: 'Je bent te ver weg: {{distance}}. Bevestigen kan tot op {{limit}} afstand.',
  location_imprecise:
    'Je locatie is niet nauwkeurig genoeg. Zet exacte locatie aan en probeer het opnieuw.',
  photo_limit_reached: 'Deze plek heeft al 30 foto’s.',
  unsupported_image: 'We kunnen deze foto niet lezen. Probeer een andere.',
};
