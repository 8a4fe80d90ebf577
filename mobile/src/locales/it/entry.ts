export const entry = {
  welcome: {
    tagline: 'La Sua lavanderia, senza calendario di carta.',
    promise: 'Niente pubblicità, niente tracciamento',
    expired: 'Acceda di nuovo. I Suoi timer continuano.',
  },
  signIn: 'Accedi',
  email: {
    title: 'La Sua e-mail',
    description:
      'Le inviamo un codice, senza password. Vicini e amministrazione non vedono mai il Suo indirizzo.',
    label: 'Indirizzo e-mail',
    placeholder: 'nome@example.ch',
    send: 'Invia il codice',
  },
  code: {
    title: 'Inserisca il codice',
    description: 'Abbiamo inviato un codice di 8 cifre a %{email}.',
    label: 'Codice di accesso',
    hint: 'È valido 10 minuti. Nessuna e-mail? Controlli lo spam.',
    incomplete: 'Inserisca tutte le 8 cifre.',
    resend: 'Invia un nuovo codice',
    resent: 'Un nuovo codice è in arrivo.',
  },
  join: {
    title: 'Il Suo stabile',
    description: 'Entri con il codice ricevuto dall’amministrazione.',
    code: 'Codice d’invito',
    codeIncomplete: 'Inserisca tutti gli 8 caratteri.',
    name: 'Il Suo nome',
    nameHint: 'Lo vede solo l’amministrazione.',
    apartment: 'Appartamento',
    apartmentPlaceholder: 'Per esempio 3B',
    apartmentHint: 'I vicini lo vedono sui Suoi turni. L’amministrazione può lasciarlo vuoto.',
    apartmentRequired: 'Indichi il Suo appartamento, come nel contratto.',
    submit: 'Entra',
    anotherTitle: 'Un altro stabile',
  },
  sharedLimit: {
    title: 'Limite condiviso',
    message:
      'Un’altra persona è registrata per l’appartamento %{label}, quindi condividete il limite settimanale. Se non abitate insieme, chieda a %{managerOrg} di correggere l’appartamento.',
    continue: 'Continua',
  },
};
