export const schedule = {
  title: 'Piano di lavaggio',
  selector: {
    title: 'Lavanderie',
    open: '%{name}, cambia lavanderia',
  },
  noRoom: {
    title: 'Ancora nessuna lavanderia',
    tenant: '%{managerOrg} non ha ancora creato una lavanderia. Il piano apparirà appena ce ne sarà una.',
    manager: 'Crei una lavanderia per aprire le prenotazioni.',
  },
  noApartment: {
    summary: 'Sola lettura, senza appartamento',
    message: 'Per prenotare serve un appartamento. Se abita qui, aggiunga il Suo nell’elenco dei membri.',
    action: 'Vai all’elenco dei membri',
  },
  week: {
    previous: 'Settimana precedente',
    next: 'Settimana successiva',
    days: 'Giorni della settimana',
    range: '%{firstDay}–%{lastDate}',
    shortDate: '%{day} %{month}',
    horizon: 'Può prenotare con %{days} di anticipo, ultimo giorno: %{date}.',
  },
  day: {
    freeCount: {
      one: '%{count} turno libero',
      other: '%{count} turni liberi',
    },
    closed: 'In questo giorno la lavanderia è chiusa.',
    over: 'I turni di questo giorno sono passati. Scelga un altro giorno.',
  },
  usage: {
    one: 'Prenotazione: %{used} su %{count}',
    other: 'Prenotazioni: %{used} su %{count}',
  },
  kinds: {
    free: 'Libero',
    mine: 'Mio',
    taken: 'Occupato',
    watched: 'Occupato, avviso attivo',
    blocked: 'Bloccato',
    past: 'Passato',
    beyondHorizon: 'Non ancora aperto',
  },
  nextFree: {
    title: 'Prossimo turno libero',
    now: 'Ora, fino alle %{time}',
    none: 'Niente di libero questa settimana né la prossima. Tocchi un turno occupato per ricevere un avviso se si libera.',
  },
  faults: {
    appliance: {
      not_working: '%{name} non funziona',
      leak: '%{name} perde acqua',
      door: '%{name} ha un problema alla porta',
      dirty: '%{name} è da pulire',
      other: '%{name} ha un problema segnalato',
    },
    room: {
      not_working: 'Qualcosa nel locale non funziona',
      leak: 'C’è una perdita nel locale',
      door: 'La porta del locale ha un problema',
      dirty: 'Il locale è da pulire',
      other: 'È stato segnalato un problema nel locale',
    },
    summary: '%{total} problemi segnalati',
    showAll: 'Mostra tutti',
    known: 'L’amministrazione è informata.',
  },
  appliances: {
    washer: {
      one: '%{count} lavatrice',
      other: '%{count} lavatrici',
    },
    dryer: {
      one: '%{count} asciugatrice',
      other: '%{count} asciugatrici',
    },
    further: {
      one: '%{count} altro apparecchio',
      other: '%{count} altri apparecchi',
    },
  },
  book: {
    confirm: 'Prenota questo turno',
    confirmStarted: 'Prenota e fai il check-in',
    usageScope: 'Il Suo appartamento, %{week}',
    deadline: 'Check-in entro le %{time}',
    deadlineHint: 'Poi il turno viene liberato',
    started: 'Ancora %{duration}',
    startedHint: 'Il check-in è immediato',
  },
  limit: {
    title: 'Limite settimanale raggiunto',
    message: {
      one: 'Ogni appartamento ha qui %{count} prenotazione a settimana, così c’è posto per tutti. Annulli la Sua o scelga un’altra settimana.',
      other:
        'Ogni appartamento ha qui %{count} prenotazioni a settimana, così c’è posto per tutti. Ne annulli una o scelga un’altra settimana.',
    },
    flatmate: 'Prenotato da qualcuno del Suo appartamento',
    nextWeek: 'Settimana successiva',
  },
  taken: {
    byApartment: 'Occupato dall’appartamento %{label}',
    byNeighbour: 'Occupato da un vicino',
    alert: 'Avvisami se si libera',
    waitlist: 'Lista d’attesa',
    waitlistHint:
      'Se il turno si libera, chi è in attesa viene avvisato in ordine. L’avviso non prenota nulla.',
    alertSet: 'Riceverà un avviso se il turno si libera.',
    started: 'Questo turno è iniziato',
    startedHint: 'Se viene liberato prima, qui apparirà libero.',
  },
  unavailable: {
    blocked: 'Bloccato dall’amministrazione',
    opensOn: 'Prenotabile da %{date}.',
    mine: 'Questo turno è Suo',
    fixedHint: 'Il Suo turno fisso verrà prenotato appena si apre questo giorno.',
    openBooking: 'Apri la prenotazione',
  },
};
