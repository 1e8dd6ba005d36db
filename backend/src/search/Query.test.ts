import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anArticle } from '../../../core/test/builders';
import { rowOf } from '../news/shards/row';
import { Query, textLineOf } from './Query';
import { articleHitOf } from './articleHit';

const marked = (text, highlights) => highlights.map(({ start, end }) => text.slice(start, end));

/** The highlighted words, or null when the stored row does not match. */
function found(typed, title) {
  const query = new Query(typed);
  const line = textLineOf(rowOf(anArticle({ title, summary: '' })));
  return query.matches(line) ? marked(title, query.highlightsIn(title)).join(' ') : null;
}

describe('a query', () => {
  test.each([
    ['izbori', 'Na izborima prvi put skeneri', 'izborima'],
    ['izbori', 'Избори у три општине', 'Избори'],
    ['ИЗБОРИ', 'Dan poslije izbora: IZBORI ponovljeni', 'izbora IZBORI'],
    ['bihac', 'Novi most u Bihaću', 'Bihaću'],
    ['bihać', 'Novi most u Bihac\u0301u', 'Bihac\u0301u'],
    ['djokovic', 'Đoković u finalu', 'Đoković'],
    ['dokovic', 'Đoković u finalu', 'Đoković'],
    ['Đoković', 'Pobjeda Djokovica', 'Djokovica'],
    ['Sarajevo', 'Magla iznad Sarajeva', 'Sarajeva'],
    ['magla saraj', 'Magla iznad Sarajeva', 'Magla Sarajeva'],
    ['sarajevo, magla?', '🌫️ Magla iznad „Sarajeva“', 'Magla Sarajeva'],
    ['HDZ', 'Odgovor HDZ-a', 'HDZ-a'],
    ['19000', 'Kazna od 19.000 KM', '19.000'],
    ['19.0', 'Od 19.000,50 do 190.000 KM', '19.000,50'],
    ['Banja Luka', 'Снијег у Бањалуци', 'Бањалуци'],
    ['banjaluka', 'Snijeg u Banjoj Luci', 'Banjoj Luci'],
    ['BiH', 'Izvoz iz Bosne i Hercegovine i regije', 'Bosne i Hercegovine'],
    ['city derbi', 'Derbi pripao Cityju', 'Derbi Cityju'],
    ['cityja', 'City u finalu', 'City'],
    ['javnost', 'Ministar pred javnošću', 'javnošću'],
    ['studio', 'Gosti u studiju', 'studiju'],
    ['"rat"', 'Ratko o ratu', 'ratu'],
    ['Nemačka', 'Njemačka i njemački izvoz u Немачкој', 'Njemačka njemački Немачкој'],
    ['prvak sveta', 'Novi šampion svijeta', 'šampion svijeta'],
    ['banjalučki', 'Snijeg u Banjoj Luci', 'Banjoj Luci'],
    ['Banja Luka', 'Banjalučki maraton', 'Banjalučki'],
    ['Savet ministara', 'Sjednica Vijeća ministara', 'Vijeća ministara'],
    ['Novi Sad', 'Novosadska luka', 'Novosadska'],
  ])('%s finds "%s"', (typed, title, words) => {
    expect(found(typed, title)).toBe(words);
  });

  test.each([
    ['izbori mostar', 'Izbori u Tuzli'],
    ['izbo tuzla', 'Izbori u Tuzli'],
    ['bor', 'Izbori u Tuzli'],
    ['„rat“', 'Ratko u gostima'],
    ['luka', 'Snijeg u Banjaluci'],
    ['savjet', 'Sjednica Vijeća ministara'],
    ['Prijed', 'Predsjednik u gostima'],
    ['10.000', 'Nagrada od 100.000 KM'],
    ['5.6', 'Stiglo 526 prijava'],
    ['?!', 'Zar opet?!'],
    ['.*', 'Bilo šta'],
    ['((', 'Bilo šta (FOTO)'],
  ])('%s does not find "%s"', (typed, title) => {
    expect(found(typed, title)).toBeNull();
  });

  test('finds any headline that is pasted in, and marks its words in order', () => {
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
    fc.assert(
      fc.property(text, text, (before, after) => {
        const title = `${before} vijest ${after}`;
        const edges = new Query(title).highlightsIn(title).flatMap(Object.values);
        expect(found(title, title)).toContain('vijest');
        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      }),
    );
  });
});

describe('an excerpt', () => {
  const filler = 'Radovi na cesti traju već dugo. ';
  const article = anArticle({
    title: 'Radovi na mostu',
    summary: `${filler.repeat(6)}Obilazak vodi kroz Konjic. ${filler.repeat(6)}`,
  });
  const excerptFor = (typed) => articleHitOf(article, new Query(typed)).excerpt;

  test('is left out when the title has every word', () => {
    expect(excerptFor('most radovi')).toBeNull();
  });

  test('begins just before the word that the title lacks, and cuts no word', () => {
    const { text, highlights } = excerptFor('radovi konjicu');
    expect(text).toMatch(/^…Obilazak vodi kroz Konjic\. .* (Radovi|na|cesti|traju|već|dugo\.)…$/);
    expect(marked(text, highlights).slice(0, 2)).toEqual(['Konjic', 'Radovi']);
  });

  test('keeps the start of the summary when the match is near it', () => {
    expect(excerptFor('cesta').text).toMatch(/^Radovi na cesti/);
  });
});
