export const help = {
  search: {
    label: 'Hilfe durchsuchen',
    emptyTitle: 'Keine Antwort gefunden',
    emptyMessage: 'Versuchen Sie ein anderes Wort oder fragen Sie uns direkt.',
  },
  reportHint: 'Geht an Ihre Verwaltung',
  questions: 'Häufige Fragen',
  tipsTitle: 'Tipps zum Waschen',
  tips: {
    temperature: {
      title: '30 Grad genügen meist',
      text: 'Das Aufheizen braucht am meisten Strom. 60 Grad lohnen sich für Frottee- und Bettwäsche.',
    },
    load: {
      title: 'Eine Handbreit frei lassen',
      text: 'Die Wäsche braucht oben in der Trommel Platz, um sauber zu werden.',
    },
    spin: {
      title: 'Vor dem Trocknen gut schleudern',
      text: 'Der Tumbler ist schneller fertig, und in Ihre Waschzeit passt mehr.',
    },
    filter: {
      title: 'Flusensieb leeren',
      text: 'Am besten nach jeder Ladung. Ein volles Sieb bremst das Trocknen und ist eine Brandgefahr.',
    },
    door: {
      title: 'Tür einen Spalt offen lassen',
      text: 'Wischen Sie die Dichtung ab und öffnen Sie das Waschmittelfach. So bleibt die Maschine frisch.',
    },
  },
  support: {
    title: 'Dem Support schreiben',
    hint: 'Bei Fragen zur App',
    description: 'Die Antwort geht an %{email}.',
    label: 'Ihre Nachricht',
    placeholder: 'Wie können wir helfen?',
    send: 'Nachricht senden',
    sentTitle: 'Nachricht gesendet',
    sentMessage: 'Danke. Der Support antwortet per E-Mail an %{email}.',
  },
};
