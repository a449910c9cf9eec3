import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
  settings: {
    language: 'Langue',
    units: 'Unités',
    unitSystems: { metric: 'Métriques', us: 'US' },
    coordFormat: 'Format des coordonnées',
    appearance: 'Apparence',
    appearances: { automatic: 'Auto', light: 'Clair', dark: 'Sombre', night: 'Nuit' },
    defaults: 'Valeurs par défaut',
    reports: 'Imprimé sur les rapports',
    operatorPlaceholder: 'Nom ou service',
    data: 'Vos fiches',
    dataFooter: 'Un import montre d’abord ce qu’il ajoute, et n’écrase jamais une fiche.',
    deleteAll: 'Supprimer toutes les données',
    deleteAllTitle: 'Supprimer toutes les données ?',
    deleteAllMessage:
      'Toutes les fiches seront supprimées et les réglages réinitialisés. Cette action est irréversible.',
    deleteAllConfirm: 'Tout supprimer',
    deleted: 'Toutes les données sont supprimées',
    deleteFailed: 'Des données n’ont pas pu être supprimées. Réessayez.',
  },
  about: {
    title: 'À propos',
    detail: 'Méthode, limites, vie privée, crédits',
    tagline: 'Outils de lutte antipollution en mer',
    version: 'Version {{version}}',
    limits: 'Limites',
    spread:
      'L’enveloppe entoure les positions atteintes pour une plage de coefficients de vent, de déviations et de courants. Ce n’est pas une probabilité.',
    privacy: 'Vie privée',
    privacyText:
      'Sillage n’a pas de compte et n’envoie rien. Vos fiches restent sur cet appareil, et dans sa sauvegarde système si elle est activée, tant que vous ne les partagez pas.',
    credits: 'Crédits',
    shorelineCredit:
      'Trait de côte © contributeurs OpenStreetMap, sous licence Open Database License (ODbL) : openstreetmap.org/copyright',
    methodCredit:
      'Les épaisseurs sont celles du code d’apparence de l’Accord de Bonn. Les bornes de vent et de courant de l’enveloppe sont celles de GNOME, de la NOAA.',
    softwareCredit:
      'Réalisé avec React Native et Expo, et les icônes Ionicons, tous sous licence MIT.',
  },
};
