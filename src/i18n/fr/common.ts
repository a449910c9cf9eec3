import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    labelled: '{{label}} : {{value}}',
    loading: 'Chargement',
    percent: '{{value}} %',
    retry: 'Réessayer',
    save: 'Enregistrer',
    section: '{{label}} {{first}} à {{last}}',
    understood: 'Compris',
  },
  tabs: {
    convert: 'Convertir',
    trajectory: 'Trajectoire',
    quantify: 'Quantifier',
    dispersant: 'Dispersant',
    settings: 'Réglages',
  },
  crash: {
    title: 'Cet écran ne répond plus',
    text: 'Vos fiches et votre saisie en cours sont conservées.',
  },
  storage: {
    damaged:
      'Des données enregistrées étaient endommagées. Ce qui était lisible a été récupéré : vérifiez vos dernières modifications.',
    unreadable:
      'Les données enregistrées sont illisibles pour le moment. Elles n’ont pas été modifiées.',
    newerVersion:
      'Ces données viennent d’une version plus récente de Sillage. Mettez l’application à jour pour les ouvrir.',
    unwritten:
      'Vos dernières modifications ne sont pas encore enregistrées. Libérez de l’espace avant de fermer l’application.',
    writeFailed:
      'Échec de l’enregistrement. Votre travail est toujours là : libérez de l’espace et réessayez.',
  },
  report: {
    disclaimer:
      'Ces résultats sont des estimations, issues de modèles simples et des valeurs saisies. Confrontez-les à l’observation et à l’avis d’experts avant d’agir.',
    shortDisclaimer: 'Simple estimation.',
    inputs: 'Données d’entrée',
    issued: 'Émission',
    method: 'Méthode et limites',
    operator: 'Opérateur',
    total: 'Total',
  },
};
