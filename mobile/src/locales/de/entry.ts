export const entry = {
  welcome: {
    tagline: 'Ihre Waschküche, ganz ohne Waschplan aus Papier.',
    promise: 'Keine Werbung, kein Tracking',
    expired: 'Bitte melden Sie sich erneut an. Ihre Timer laufen weiter.',
  },
  signIn: 'Anmelden',
  email: {
    title: 'Ihre E-Mail',
    description:
      'Wir senden Ihnen einen Code, ein Passwort braucht es nicht. Nachbarn und Verwaltung sehen Ihre Adresse nie.',
    label: 'E-Mail-Adresse',
    placeholder: 'name@example.ch',
    send: 'Code senden',
  },
  code: {
    title: 'Code eingeben',
    description: 'Wir haben einen 8-stelligen Code an %{email} gesendet.',
    label: 'Anmeldecode',
    hint: 'Er gilt 10 Minuten. Keine E-Mail? Schauen Sie im Spam-Ordner nach.',
    incomplete: 'Geben Sie alle 8 Ziffern ein.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  join: {
    title: 'Ihre Liegenschaft',
    description: 'Treten Sie mit dem Code Ihrer Verwaltung bei.',
    code: 'Einladungscode',
    codeIncomplete: 'Geben Sie alle 8 Zeichen ein.',
    name: 'Ihr Name',
    nameHint: 'Nur die Verwaltung sieht ihn.',
    apartment: 'Wohnung',
    apartmentPlaceholder: 'Zum Beispiel 3B',
    apartmentHint: 'Nachbarn sehen sie bei Ihren Waschzeiten. Die Verwaltung kann das Feld leer lassen.',
    apartmentRequired: 'Geben Sie Ihre Wohnung an, wie im Mietvertrag.',
    submit: 'Beitreten',
    anotherTitle: 'Weitere Liegenschaft',
  },
  sharedLimit: {
    title: 'Gemeinsame Wochenlimite',
    message:
      'Für die Wohnung %{label} ist schon jemand eingetragen, Ihre Reservationen zählen darum zusammen. Wenn Sie nicht zusammen wohnen, lassen Sie die Wohnung von %{managerOrg} korrigieren.',
    continue: 'Weiter',
  },
};
