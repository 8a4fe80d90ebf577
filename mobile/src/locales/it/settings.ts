export const settings = {
  name: 'Nome',
  language: 'Lingua',
  languageDescription: 'Per l’app, le notifiche e le e-mail.',
  reminders: {
    heading: 'Promemoria e sveglie',
    title: 'Promemoria',
    delivery: 'Per e-mail e nell’app aperta, come per la lista d’attesa.',
    lead: 'Ricordami',
    leadDescription: 'Quanto tempo prima di ogni turno?',
  },
  defaultAlarmHint: 'Suona su questo telefono',
  permission: {
    title: 'Notifiche',
    granted: {
      value: 'Consentite',
      hint: 'I timer suonano anche ad app chiusa',
    },
    requestable: {
      value: 'Disattivate',
      hint: 'Da consentire per i timer',
    },
    denied: {
      value: 'Bloccate',
      hint: 'Timer muti. Tocchi per modificare',
    },
    channel_blocked: {
      value: 'In parte',
      hint: 'Timer o sveglie muti. Tocchi per modificare',
    },
    inexact: {
      value: 'In ritardo',
      hint: 'Tocchi per timer puntuali',
    },
  },
  buildings: {
    heading: 'I Suoi stabili',
    join: 'Entra in un altro stabile',
    apartmentHint: 'L’amministrazione può correggerlo',
    role: 'Ruolo',
    showAll: 'Mostra tutti (%{total})',
  },
  leave: {
    action: 'Lascia lo stabile',
    title: 'Lasciare questo stabile?',
    message:
      '%{building}: le Sue prossime prenotazioni saranno annullate, turni fissi e posti in lista d’attesa termineranno. Per tornare servirà un codice d’invito.',
    done: 'Ha lasciato %{building}.',
  },
  inviteManager: 'Invita un’altra persona',
  accountHeading: 'Privacy e account',
  signOut: {
    action: 'Esci',
    title: 'Uscire?',
    message: 'Timer e sveglie su questo telefono saranno eliminati. Le Sue prenotazioni restano valide.',
  },
  deleteAccount: {
    action: 'Elimina l’account',
    title: 'Eliminare l’account?',
    message:
      'Lascia tutti gli stabili e le prenotazioni sono annullate. Nome, e-mail, foto e messaggi sono eliminati per sempre. Storico, valutazioni e segnalazioni restano in forma anonima.',
    onlyManager:
      'Solo Lei amministra %{buildings}. Inviti prima un’altra persona, altrimenti potrà aiutare solo il supporto.',
    moreBuildings: '%{names} e %{count} in più',
    done: 'Il Suo account è stato eliminato.',
  },
  version: 'Oblo %{version}',
  stored: {
    title: 'Dati conservati',
    intro:
      'Ecco tutto ciò che Oblo conserva su di Lei e chi lo vede oltre a Lei e a chi gestisce il server. Non ci sono pubblicità né tracciamento.',
    audiences: {
      neighbours: 'Vicini e amministrazione vedono',
      management: 'Solo l’amministrazione vede',
      support: 'Solo il supporto vede',
      nobody: 'Nessun altro vede',
    },
    items: {
      slots: {
        title: 'Il Suo appartamento su un turno',
        text: 'L’appartamento e l’orario prenotato. I vicini non vedono mai il Suo nome.',
      },
      warnings: {
        title: 'Che un problema è segnalato',
        text: 'Tipo e data, finché non è risolto. I vicini non vedono chi lo ha segnalato.',
      },
      membership: {
        title: 'Nome e ruolo',
        text: 'Con il Suo appartamento, in ogni stabile in cui entra.',
      },
      fixedTimes: {
        title: 'Richieste di turno fisso',
        text: 'L’orario, la Sua nota e la decisione.',
      },
      bookings: {
        title: 'Prenotazioni attuali e valutazioni',
        text: 'I Suoi prossimi turni, se ha fatto il check-in e ciò che indica al check-out.',
      },
      reports: {
        title: 'Segnalazioni',
        text: 'Il Suo appartamento, la descrizione e la foto, conservata senza posizione.',
      },
      support: {
        title: 'Messaggi al supporto',
        text: 'Sono inviati per e-mail con nome, lingua e indirizzo, per poterLe rispondere.',
      },
      email: {
        title: 'Indirizzo e-mail',
        text: 'Per accesso, promemoria e avvisi. Una notifica è conservata solo fino all’invio.',
      },
      preferences: {
        title: 'Impostazioni e lista d’attesa',
        text: 'Lingua, promemoria e turni che sta aspettando.',
      },
      access: {
        title: 'Dati di accesso',
        text: 'La data di registrazione, gli accessi aperti e i codici d’invito usati o creati. Contro gli abusi, indirizzo e-mail e IP sono conservati al massimo un giorno in forma illeggibile.',
      },
      phone: {
        title: 'Timer e sveglie',
        text: 'Restano su questo telefono, con una copia offline di ciò che ha consultato, finché non esce.',
      },
      history: {
        title: 'Prenotazioni passate',
        text: 'Gli orari di prenotazione, check-in e check-out e i turni mancati o annullati.',
      },
    },
    deletionTitle: 'Se elimina l’account',
    deletion:
      'Prenotazioni passate, valutazioni e testo delle segnalazioni restano, senza legame con Lei o il Suo appartamento. Tutto il resto è eliminato da Oblo.',
  },
};
