export const help = {
  search: {
    label: 'Cerca nell’aiuto',
    emptyTitle: 'Nessuna risposta trovata',
    emptyMessage: 'Provi con un’altra parola o ce lo chieda direttamente.',
  },
  reportHint: 'Va alla Sua amministrazione',
  questions: 'Domande frequenti',
  tipsTitle: 'Consigli per il bucato',
  tips: {
    temperature: {
      title: 'Di solito bastano 30 gradi',
      text: 'Scaldare l’acqua consuma più energia. Riservi i 60 gradi ad asciugamani e lenzuola.',
    },
    load: {
      title: 'Lasci un palmo libero',
      text: 'Per pulirsi bene, il bucato ha bisogno di spazio in cima al cestello.',
    },
    spin: {
      title: 'Centrifughi bene prima di asciugare',
      text: 'L’asciugatrice finisce prima e nel Suo turno ci sta di più.',
    },
    filter: {
      title: 'Svuoti il filtro della lanugine',
      text: 'Dopo ogni carico. Un filtro pieno rallenta l’asciugatura e può causare un incendio.',
    },
    door: {
      title: 'Lasci l’oblò socchiuso',
      text: 'Asciughi la guarnizione e apra il cassetto del detersivo: la lavatrice resta fresca per chi viene dopo.',
    },
  },
  support: {
    title: 'Scrivi al supporto',
    hint: 'Per domande sull’app',
    description: 'La risposta arriverà a %{email}.',
    label: 'Il Suo messaggio',
    placeholder: 'Come possiamo aiutarLa?',
    send: 'Invia il messaggio',
    sentTitle: 'Messaggio inviato',
    sentMessage: 'Grazie. Il supporto risponderà per e-mail a %{email}.',
  },
};
