export const entry = {
  welcome: {
    tagline: 'Votre buanderie, sans le calendrier papier.',
    promise: 'Sans publicité, sans suivi',
    expired: 'Veuillez vous reconnecter. Vos minuteurs continuent.',
  },
  signIn: 'Se connecter',
  email: {
    title: 'Votre e-mail',
    description:
      'Nous vous envoyons un code, sans mot de passe. Ni vos voisins ni la gérance ne voient votre adresse.',
    label: 'Adresse e-mail',
    placeholder: 'nom@example.ch',
    send: 'Envoyer le code',
  },
  code: {
    title: 'Saisissez le code',
    description: 'Nous avons envoyé un code à 8 chiffres à %{email}.',
    label: 'Code de connexion',
    hint: 'Il est valable 10 minutes. Rien reçu ? Regardez dans les indésirables.',
    incomplete: 'Saisissez les 8 chiffres.',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route.',
  },
  join: {
    title: 'Votre immeuble',
    description: 'Rejoignez-le avec le code remis par votre gérance.',
    code: 'Code d’invitation',
    codeIncomplete: 'Saisissez les 8 caractères.',
    name: 'Votre nom',
    nameHint: 'Seule votre gérance le voit.',
    apartment: 'Appartement',
    apartmentPlaceholder: 'Par exemple 3B',
    apartmentHint: 'Vos voisins le voient sur vos créneaux. La gérance peut laisser ce champ vide.',
    apartmentRequired: 'Indiquez votre appartement, comme sur votre bail.',
    submit: 'Rejoindre',
    anotherTitle: 'Autre immeuble',
  },
  sharedLimit: {
    title: 'Limite partagée',
    message:
      'Une autre personne est inscrite pour l’appartement %{label} : vous partagez la limite hebdomadaire. Si vous n’habitez pas ensemble, demandez à %{managerOrg} de corriger l’appartement.',
    continue: 'Continuer',
  },
};
