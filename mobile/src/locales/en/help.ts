export const help = {
  search: {
    label: 'Search the help',
    emptyTitle: 'No answer found',
    emptyMessage: 'Try another word, or ask us directly.',
  },
  reportHint: 'Goes to your management',
  questions: 'Common questions',
  tipsTitle: 'Laundry tips',
  tips: {
    temperature: {
      title: '30 degrees is usually enough',
      text: 'Heating water takes most of the energy. Keep 60 degrees for towels and bed linen.',
    },
    load: {
      title: 'Leave a hand’s width free',
      text: 'Laundry needs room at the top of the drum to get clean.',
    },
    spin: {
      title: 'Spin fast before drying',
      text: 'The dryer finishes sooner, and more fits into your slot.',
    },
    filter: {
      title: 'Empty the lint filter',
      text: 'Do it after every load. A full filter slows drying and is a fire risk.',
    },
    door: {
      title: 'Leave the door ajar',
      text: 'Wipe the seal and open the detergent drawer, so the washer stays fresh for the next person.',
    },
  },
  support: {
    title: 'Write to support',
    hint: 'For questions about the app',
    description: 'The answer goes to %{email}.',
    label: 'Your message',
    placeholder: 'How can we help?',
    send: 'Send message',
    sentTitle: 'Message sent',
    sentMessage: 'Thank you. Support will answer by email to %{email}.',
  },
};
