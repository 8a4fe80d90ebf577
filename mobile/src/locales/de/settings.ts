export const settings = {
  name: 'Name',
  language: 'Sprache',
  languageDescription: 'Für die App, Mitteilungen und E-Mails.',
  reminders: {
    heading: 'Erinnerungen und Wecker',
    title: 'Erinnerungen',
    delivery: 'Per E-Mail und in der offenen App. Das gilt auch für die Warteliste.',
    lead: 'Erinnern',
    leadDescription: 'Wie lange vor jeder Waschzeit?',
  },
  defaultAlarmHint: 'Klingelt auf diesem Telefon',
  permission: {
    title: 'Mitteilungen',
    granted: {
      value: 'Erlaubt',
      hint: 'Timer klingeln auch bei geschlossener App',
    },
    requestable: {
      value: 'Aus',
      hint: 'Erlauben, damit Timer klingeln',
    },
    denied: {
      value: 'Blockiert',
      hint: 'Timer bleiben stumm. Zum Ändern tippen',
    },
    channel_blocked: {
      value: 'Teils aus',
      hint: 'Timer oder Wecker stumm. Zum Ändern tippen',
    },
    inexact: {
      value: 'Verzögert',
      hint: 'Für pünktliche Timer tippen',
    },
  },
  buildings: {
    heading: 'Ihre Liegenschaften',
    join: 'Weiterer Liegenschaft beitreten',
    apartmentHint: 'Die Verwaltung kann sie ändern',
    role: 'Rolle',
    showAll: 'Alle %{total} anzeigen',
  },
  leave: {
    action: 'Liegenschaft verlassen',
    title: 'Liegenschaft verlassen?',
    message:
      '%{building}: Ihre kommenden Reservationen werden storniert, fixe Waschzeiten und Wartelistenplätze enden. Für die Rückkehr brauchen Sie einen Einladungscode.',
    done: 'Sie haben %{building} verlassen.',
  },
  inviteManager: 'Weitere Person einladen',
  accountHeading: 'Datenschutz und Konto',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Timer und Wecker auf diesem Telefon werden gelöscht. Ihre Reservationen bleiben bestehen.',
  },
  deleteAccount: {
    action: 'Konto löschen',
    title: 'Konto löschen?',
    message:
      'Sie verlassen alle Liegenschaften, kommende Reservationen entfallen. Name, E-Mail, Fotos und Nachrichten werden endgültig gelöscht. Verlauf, Rückmeldungen und Meldungen bleiben anonym erhalten.',
    onlyManager:
      'Nur Sie verwalten %{buildings}. Laden Sie zuerst eine Nachfolge ein, sonst hilft nur noch der Support.',
    moreBuildings: '%{names} und %{count} weitere',
    done: 'Ihr Konto wurde gelöscht.',
  },
  version: 'Oblo %{version}',
  stored: {
    title: 'Was gespeichert wird',
    intro:
      'Das ist alles, was Oblo über Sie speichert, und wer es ausser Ihnen und dem Betreiber des Servers sieht. Es gibt keine Werbung und kein Tracking.',
    audiences: {
      neighbours: 'Nachbarn und Verwaltung sehen',
      management: 'Nur die Verwaltung sieht',
      support: 'Nur der Support sieht',
      nobody: 'Niemand sonst sieht',
    },
    items: {
      slots: {
        title: 'Ihre Wohnung bei einer Waschzeit',
        text: 'Die Wohnung und die reservierte Zeit. Ihren Namen sehen Nachbarn nie.',
      },
      warnings: {
        title: 'Dass ein Problem gemeldet ist',
        text: 'Art und Datum, bis es behoben ist. Nachbarn sehen nicht, wer es gemeldet hat.',
      },
      membership: {
        title: 'Name und Rolle',
        text: 'Mit Ihrer Wohnung, in jeder Liegenschaft, der Sie beitreten.',
      },
      fixedTimes: {
        title: 'Anfragen für fixe Waschzeiten',
        text: 'Die Zeit, Ihre Bemerkung und der Entscheid.',
      },
      bookings: {
        title: 'Aktuelle Reservationen und Rückmeldungen',
        text: 'Ihre kommenden Waschzeiten, ob Sie eingecheckt sind, und Ihre Angaben beim Auschecken.',
      },
      reports: {
        title: 'Gemeldete Probleme',
        text: 'Ihre Wohnung, Beschreibung und Foto. Fotos werden ohne Standort gespeichert.',
      },
      support: {
        title: 'Nachrichten an den Support',
        text: 'Sie gehen mit Name, Sprache und Adresse per E-Mail an den Support, damit Sie Antwort erhalten.',
      },
      email: {
        title: 'E-Mail-Adresse',
        text: 'Für die Anmeldung und für Mitteilungen. Eine Mitteilung bleibt nur bis zum Versand gespeichert.',
      },
      preferences: {
        title: 'Einstellungen und Warteliste',
        text: 'Sprache, Erinnerungen und die Waschzeiten, auf die Sie warten.',
      },
      access: {
        title: 'Daten zum Zugang',
        text: 'Wann Sie sich registriert haben, offene Anmeldungen und verwendete oder erstellte Einladungscodes. Gegen Missbrauch bleiben E-Mail- und IP-Adresse bis zu einem Tag in unlesbarer Form gespeichert.',
      },
      phone: {
        title: 'Timer und Wecker',
        text: 'Sie bleiben auf diesem Telefon, mit einer Offline-Kopie der angesehenen Daten, bis Sie sich abmelden.',
      },
      history: {
        title: 'Frühere Reservationen',
        text: 'Wann Sie reserviert, ein- und ausgecheckt haben, und welche Waschzeiten verpasst oder storniert wurden.',
      },
    },
    deletionTitle: 'Wenn Sie Ihr Konto löschen',
    deletion:
      'Frühere Reservationen, Rückmeldungen und der Text von Meldungen bleiben ohne Bezug zu Ihnen oder Ihrer Wohnung. Alles andere wird bei Oblo gelöscht.',
  },
};
