export const schedule = {
  title: 'Planning',
  selector: {
    title: 'Buanderies',
    open: '%{name}, changer de buanderie',
  },
  noRoom: {
    title: 'Pas encore de buanderie',
    tenant:
      '%{managerOrg} n’a pas encore créé de buanderie ici. Le planning s’affichera dès qu’il y en aura une.',
    manager: 'Créez une buanderie pour ouvrir les réservations.',
  },
  noApartment: {
    summary: 'Lecture seule, sans appartement',
    message:
      'Il faut un appartement pour réserver. Si vous habitez ici, ajoutez le vôtre dans la liste des membres.',
    action: 'Voir les membres',
  },
  week: {
    previous: 'Semaine précédente',
    next: 'Semaine suivante',
    days: 'Jours de la semaine',
    range: '%{firstDay}–%{lastDate}',
    shortDate: '%{day} %{month}',
    horizon: 'Vous pouvez réserver %{days} à l’avance, actuellement jusqu’au %{date}.',
  },
  day: {
    freeCount: {
      one: '%{count} créneau libre',
      other: '%{count} créneaux libres',
    },
    closed: 'La buanderie est fermée ce jour-là.',
    over: 'Les créneaux de ce jour sont passés. Choisissez un autre jour.',
  },
  usage: {
    one: 'Réservation : %{used} sur %{count}',
    other: 'Réservations : %{used} sur %{count}',
  },
  kinds: {
    free: 'Libre',
    mine: 'À moi',
    taken: 'Occupé',
    watched: 'Occupé, alerte activée',
    blocked: 'Bloqué',
    past: 'Passé',
    beyondHorizon: 'Pas encore ouvert',
  },
  nextFree: {
    title: 'Prochain créneau libre',
    now: 'Maintenant, jusqu’à %{time}',
    none: 'Rien de libre cette semaine ni la suivante. Touchez un créneau occupé pour recevoir une alerte s’il se libère.',
  },
  faults: {
    appliance: {
      not_working: '%{name} ne fonctionne pas',
      leak: '%{name} a une fuite',
      door: '%{name} a un problème de porte',
      dirty: '%{name} est à nettoyer',
      other: '%{name} a un problème signalé',
    },
    room: {
      not_working: 'Quelque chose ne fonctionne pas dans le local',
      leak: 'Il y a une fuite dans le local',
      door: 'La porte du local a un problème',
      dirty: 'Le local est à nettoyer',
      other: 'Un problème a été signalé dans le local',
    },
    summary: '%{total} problèmes signalés',
    showAll: 'Tout afficher',
    known: 'La gérance est informée.',
  },
  appliances: {
    washer: {
      one: '%{count} lave-linge',
      other: '%{count} lave-linge',
    },
    dryer: {
      one: '%{count} sèche-linge',
      other: '%{count} sèche-linge',
    },
    further: {
      one: '%{count} autre appareil',
      other: '%{count} autres appareils',
    },
  },
  book: {
    confirm: 'Réserver ce créneau',
    confirmStarted: 'Réserver et s’enregistrer',
    usageScope: 'Votre appartement, %{week}',
    deadline: 'Enregistrement jusqu’à %{time}',
    deadlineHint: 'Ensuite, le créneau est libéré',
    started: 'Encore %{duration}',
    startedHint: 'L’enregistrement est immédiat',
  },
  limit: {
    title: 'Limite hebdomadaire atteinte',
    message: {
      one: 'Chaque appartement a droit ici à %{count} réservation par semaine, pour que chacun ait son tour. Annulez la vôtre ou changez de semaine.',
      other:
        'Chaque appartement a droit ici à %{count} réservations par semaine, pour que chacun ait son tour. Annulez-en une ou changez de semaine.',
    },
    flatmate: 'Réservé par une personne de votre appartement',
    nextWeek: 'Voir la semaine suivante',
  },
  taken: {
    byApartment: 'Occupé par l’appartement %{label}',
    byNeighbour: 'Occupé par un voisin',
    alert: 'M’avertir s’il se libère',
    waitlist: 'Rejoindre la liste d’attente',
    waitlistHint:
      'Si le créneau se libère, les personnes en attente sont averties tour à tour. Une alerte ne réserve rien.',
    alertSet: 'Vous recevrez une alerte si ce créneau se libère.',
    started: 'Ce créneau a commencé',
    startedHint: 'S’il est libéré plus tôt, il apparaîtra libre ici.',
  },
  unavailable: {
    blocked: 'Bloqué par la gérance',
    opensOn: 'Réservable dès %{date}.',
    mine: 'Ce créneau est à vous',
    fixedHint: 'Votre créneau fixe sera réservé dès l’ouverture de ce jour.',
    openBooking: 'Ouvrir la réservation',
  },
};
