export const schedule = {
  title: 'Waschplan',
  selector: {
    title: 'Waschküchen',
    open: '%{name}, Waschküche wechseln',
  },
  noRoom: {
    title: 'Noch keine Waschküche',
    tenant:
      '%{managerOrg} hat hier noch keine Waschküche eingerichtet. Danach erscheint der Waschplan von selbst.',
    manager: 'Richten Sie eine Waschküche ein, damit reserviert werden kann.',
  },
  noApartment: {
    summary: 'Nur Ansicht, keine Wohnung',
    message:
      'Reservieren kann nur, wer eine Wohnung hat. Wenn Sie hier wohnen, tragen Sie Ihre in der Mitgliederliste ein.',
    action: 'Zur Mitgliederliste',
  },
  week: {
    previous: 'Vorherige Woche',
    next: 'Nächste Woche',
    days: 'Wochentage',
    range: '%{firstDay}.–%{lastDate}',
    shortDate: '%{day}. %{month}',
    horizon: 'Sie können %{days} im Voraus reservieren, zurzeit bis %{date}.',
  },
  day: {
    freeCount: {
      one: '%{count} freie Waschzeit',
      other: '%{count} freie Waschzeiten',
    },
    closed: 'Die Waschküche ist an diesem Tag geschlossen.',
    over: 'Die Waschzeiten dieses Tages sind vorbei. Wählen Sie einen späteren Tag.',
  },
  usage: {
    one: '%{used} von %{count} Reservation',
    other: '%{used} von %{count} Reservationen',
  },
  kinds: {
    free: 'Frei',
    mine: 'Meine',
    taken: 'Belegt',
    watched: 'Belegt, auf Warteliste',
    blocked: 'Gesperrt',
    past: 'Vorbei',
    beyondHorizon: 'Noch nicht reservierbar',
  },
  nextFree: {
    title: 'Nächste freie Waschzeit',
    now: 'Jetzt, bis %{time}',
    none: 'Diese und nächste Woche ist nichts frei. Tippen Sie auf eine belegte Waschzeit, um auf die Warteliste zu kommen.',
  },
  faults: {
    appliance: {
      not_working: '%{name} funktioniert nicht',
      leak: '%{name} verliert Wasser',
      door: '%{name} hat ein Türproblem',
      dirty: '%{name} ist verschmutzt',
      other: '%{name} hat eine Störung',
    },
    room: {
      not_working: 'Etwas im Raum funktioniert nicht',
      leak: 'Im Raum tritt Wasser aus',
      door: 'Die Tür des Raums hat eine Störung',
      dirty: 'Der Raum ist verschmutzt',
      other: 'Im Raum wurde ein Problem gemeldet',
    },
    summary: '%{total} Störungen gemeldet',
    showAll: 'Alle anzeigen',
    known: 'Die Verwaltung ist informiert.',
  },
  appliances: {
    washer: {
      one: '%{count} Waschmaschine',
      other: '%{count} Waschmaschinen',
    },
    dryer: {
      one: '%{count} Tumbler',
      other: '%{count} Tumbler',
    },
    further: {
      one: '%{count} weiteres Gerät',
      other: '%{count} weitere Geräte',
    },
  },
  book: {
    confirm: 'Reservieren',
    confirmStarted: 'Reservieren und einchecken',
    usageScope: 'Ihre Wohnung, %{week}',
    deadline: 'Einchecken bis %{time}',
    deadlineHint: 'Danach wird die Waschzeit freigegeben',
    started: 'Noch %{duration}',
    startedHint: 'Sie werden sofort eingecheckt',
  },
  limit: {
    title: 'Wochenlimite erreicht',
    message: {
      one: 'Jede Wohnung hat hier %{count} Reservation pro Woche, damit alle drankommen. Stornieren Sie Ihre oder wählen Sie eine andere Woche.',
      other:
        'Jede Wohnung hat hier %{count} Reservationen pro Woche, damit alle drankommen. Stornieren Sie eine oder wählen Sie eine andere Woche.',
    },
    flatmate: 'Von jemandem in Ihrer Wohnung reserviert',
    nextWeek: 'Zur nächsten Woche',
  },
  taken: {
    byApartment: 'Belegt von Wohnung %{label}',
    byNeighbour: 'Von Nachbarn belegt',
    alert: 'Benachrichtigen, wenn frei',
    waitlist: 'Warteliste',
    waitlistHint:
      'Wird die Waschzeit frei, erfahren es die Wartenden der Reihe nach. Reserviert ist damit nichts.',
    alertSet: 'Sie werden benachrichtigt, wenn die Waschzeit frei wird.',
    started: 'Diese Waschzeit läuft',
    startedHint: 'Wird sie früher freigegeben, erscheint sie hier als frei.',
  },
  unavailable: {
    blocked: 'Von der Verwaltung gesperrt',
    opensOn: 'Reservierbar ab %{date}.',
    mine: 'Diese Waschzeit gehört Ihnen',
    fixedHint: 'Ihre fixe Waschzeit wird reserviert, sobald dieser Tag offen ist.',
    openBooking: 'Reservation öffnen',
  },
};
