import type { convert as english } from '@/i18n/en/convert';

export const convert: typeof english = {
  convert: {
    category: 'Catégorie',
    categories: {
      distance: 'Distance',
      volume: 'Volume',
      speed: 'Vitesse',
      area: 'Surface',
      flow: 'Débit',
      mass: 'Masse',
      temperature: 'Température',
      thickness: 'Épaisseur',
      density: 'Masse volumique',
      kinematicViscosity: 'Viscosité cinématique',
      dynamicViscosity: 'Viscosité dynamique',
      oil: 'Masse et volume d’hydrocarbure',
      position: 'Position',
    },
    value: 'Valeur',
    from: 'Convertir depuis',
    to: 'Convertir en',
    swap: 'Inverser les unités',
    changeSign: 'Changer de signe',
    beaufort: 'Force {{force}} Beaufort',
    allUnits: 'Dans toutes les unités',
    positionHelp: 'Saisissez ou collez-la telle que la donne le message, la carte ou le GPS.',
  },
};
