import { searchFaq } from './textSearch';

const entries = [
  { id: 'opening', question: 'Wann ist die Waschküche offen?', answer: 'Siehe Timer und Waschplan.' },
  { id: 'cancel', question: 'Comment annuler une réservation ?', answer: 'Ouvrez l’app.' },
  { id: 'timer', question: 'Klingelt der Timer?', answer: 'Ja, auch nach dem Schliessen.' },
].map((entry) => ({ ...entry, language: 'de' as const }));

test.each([
  { query: 'WASCHKÜCHE', expectedIds: ['opening'] },
  { query: 'waschkuche', expectedIds: ['opening'] },
  { query: 'waschkueche', expectedIds: ['opening'] },
  { query: 'schließen', expectedIds: ['timer'] },
  { query: '  reservation annuler? ', expectedIds: ['cancel'] },
  { query: "l'app", expectedIds: ['cancel'] },
  { query: 'timer annuler', expectedIds: [] },
  { query: '(*', expectedIds: [] },
  { query: '', expectedIds: ['opening', 'cancel', 'timer'] },
])('$query finds $expectedIds', ({ query, expectedIds }) => {
  expect(searchFaq(entries, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('a match in the question ranks above a match in the answer', () => {
  expect(searchFaq(entries, 'timer').map(({ id }) => id)).toEqual(['timer', 'opening']);
});
