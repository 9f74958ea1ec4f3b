import type { en } from '../en';

export const errors: typeof en.errors = {
  network: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
  internal_error: 'Un problème est survenu. Veuillez réessayer.',
  validation_failed: 'Quelque chose ne va pas. Vérifiez et réessayez.',
  not_found: 'Cet élément n’est plus sur la carte.',
  payload_too_large: 'C’est trop lourd à envoyer. Une photo peut faire 10 Mo au plus.',
  rate_limited: 'Vous avez atteint la limite. Réessayez dans {{delay}}.',
  service_unavailable: 'Kwispel est momentanément indisponible. Réessayez dans un instant.',
  unauthorized: 'Veuillez vous reconnecter.',
  forbidden: 'Votre compte ne permet pas cette action.',
  invalid_credentials: 'Cela ne correspond pas. Vérifiez et réessayez.',
  wrong_password: 'Ce n’est pas votre mot de passe actuel.',
  display_name_required: 'Choisissez d’abord un nom dans votre profil.',
  suspended: 'Votre compte est suspendu : vous ne pouvez pas contribuer.',
  mail_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  duplicate_place: 'Un lieu semblable existe déjà ici.',
  outside_coverage: 'Uniquement des lieux aux Pays-Bas et en Belgique',
  invalid_polygon: 'Ce contour n’est pas valide. Veuillez le redessiner.',
  place_hidden: 'La modération a masqué ce lieu.',
  own_place: 'Vous avez ajouté ce lieu : aux autres de le confirmer.',
  already_confirmed: 'Vous avez déjà confirmé ce lieu.',
  too_far: 'Vous êtes trop loin : {{distance}}. Approchez à moins de {{limit}} pour confirmer.',
  location_imprecise:
    'Votre position n’est pas assez précise. Activez la position exacte et réessayez.',
  photo_limit_reached: 'Ce lieu a déjà 30 photos.',
  unsupported_image: 'Cette photo est illisible. Essayez-en une autre.',
};
