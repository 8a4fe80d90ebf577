export const help = {
  search: {
    label: 'Rechercher dans l’aide',
    emptyTitle: 'Aucune réponse trouvée',
    emptyMessage: 'Essayez un autre mot ou posez-nous la question.',
  },
  reportHint: 'Transmis à votre gérance',
  questions: 'Questions fréquentes',
  tipsTitle: 'Conseils de lessive',
  tips: {
    temperature: {
      title: '30 degrés suffisent souvent',
      text: 'Chauffer l’eau consomme le plus d’énergie. Gardez 60 degrés pour les linges de bain et les draps.',
    },
    load: {
      title: 'Laissez la place d’une main',
      text: 'Le linge a besoin d’espace en haut du tambour pour être bien lavé.',
    },
    spin: {
      title: 'Essorez bien avant de sécher',
      text: 'Le sèche-linge finit plus tôt et votre créneau suffit pour plus de linge.',
    },
    filter: {
      title: 'Videz le filtre à peluches',
      text: 'Après chaque séchage. Un filtre plein ralentit le séchage et peut causer un incendie.',
    },
    door: {
      title: 'Laissez le hublot entrouvert',
      text: 'Essuyez le joint et ouvrez le bac à lessive : le lave-linge reste frais pour la personne suivante.',
    },
  },
  support: {
    title: 'Écrire au support',
    hint: 'Pour vos questions sur l’app',
    description: 'La réponse arrivera à %{email}.',
    label: 'Votre message',
    placeholder: 'Comment pouvons-nous vous aider ?',
    send: 'Envoyer le message',
    sentTitle: 'Message envoyé',
    sentMessage: 'Merci. Le support vous répondra par e-mail à %{email}.',
  },
};
