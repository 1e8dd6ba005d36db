import { inBothLanguages } from '@vrelo/core';

export const categories = inBothLanguages({
  en: {
    title: 'Categories',
    empty: 'No articles in this category yet.',
    withNews: '{{name}}, new stories',
    reorder: 'Reorder categories',
    order: {
      title: 'Your order',
      hint: 'Put what you read most first. Drag a category, or use its arrows.',
      moveUp: 'Move up: {{name}}',
      moveDown: 'Move down: {{name}}',
      place: '{{name}}, {{place}} of {{total}}',
      reset: 'Reset order',
      wasReset: 'The original order is back',
    },
  },
  bs: {
    title: 'Kategorije',
    empty: 'U ovoj kategoriji još nema članaka.',
    withNews: '{{name}}, ima novih vijesti',
    reorder: 'Promijeni redoslijed kategorija',
    order: {
      title: 'Redoslijed',
      hint: 'Stavite na vrh ono što najviše čitate. Povucite kategoriju ili koristite strelice.',
      moveUp: 'Pomjeri gore: {{name}}',
      moveDown: 'Pomjeri dolje: {{name}}',
      place: '{{name}}, {{place}}. od {{total}}',
      reset: 'Vrati početni redoslijed',
      wasReset: 'Vraćen je početni redoslijed',
    },
  },
});
