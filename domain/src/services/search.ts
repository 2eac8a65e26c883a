import MiniSearch from 'minisearch';
import { foldText } from '../input/fields';
import type { Wording } from '../input/wording';
import type { CatalogueEntry } from './service';

// Compared before accents are dropped, or "uña" would be the article "una".
const fillerWords = new Set(
  `a about after an and any are as at be been but by can cannot cant do does
  doesn for from get gets got had has have he her him his how i if in is it its
  keeps me my no not of on or our out own s she since so some someone t that the
  their them they this to too up very was we when who with won
  bad cut cortar cortarse need needs want wants help home house trouble problem problems service
  father mother dad mum mom grandma grandpa husband wife
  al algo alguien bien como con cuando de del desde el ella en es esta está
  estoy ha hace han hay la las le lo los mal mas más mi mis mucho muy para pero
  por que qué se sin su sus tengo tiene un una y ya puede puedo cuesta
  necesita necesito quiero ayuda casa domicilio problema problemas servicio
  padre madre papá mamá abuelo abuela marido mujer`.split(/\s+/),
);

const MOST_QUERY_CHARACTERS = 200;
const SHARE_OF_BEST_SCORE = 0.35;

function toTerm(word: string): string | null {
  if (fillerWords.has(word.toLowerCase())) return null;
  return foldText(word).replace(/(...)s$/, '$1');
}

function inBoth(...wordings: Wording[]): string {
  return wordings.map(({ en, es }) => `${en} ${es}`).join(' ');
}

function indexOf(services: CatalogueEntry[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['name', 'words', 'description'],
    processTerm: toTerm,
    searchOptions: {
      boost: { name: 4, words: 3 },
      // A long list of words must not count against a service.
      bm25: { k: 0.5, b: 0, d: 0.5 },
    },
  });
  index.addAll(
    services.map(({ wording, searchWords, needs }, id) => ({
      id,
      name: inBoth(wording.name),
      words: [...searchWords.en, ...searchWords.es, inBoth(...needs)].join(' '),
      description: inBoth(wording.description),
    })),
  );
  return index;
}

/** Finds services, best first, from a word or a sentence in either language. */
export function serviceFinder<Entry extends CatalogueEntry>(
  services: Entry[],
): (query: string) => Entry[] {
  const index = indexOf(services);

  // A word that the catalogue knows is no typo and no beginning:
  // "food" must not find "foot", nor "pain" "painting".
  function isUnknown(term: string): boolean {
    return index.search(term, { processTerm: String }).length === 0;
  }

  return (query) => {
    const text = query.normalize().slice(0, MOST_QUERY_CHARACTERS).trim();
    const hits = index.search(text, {
      prefix: (term, position, terms) =>
        (term.length > 3 || position === terms.length - 1) && isUnknown(term),
      fuzzy: (term) => term.length > 6 && isUnknown(term) && 0.2,
    });
    const [best] = hits;
    if (!best) {
      // A filler word such as "home" still finds the names that hold it.
      const folded = foldText(text);
      return services.filter(({ wording }) =>
        foldText(inBoth(wording.name)).includes(folded),
      );
    }
    return hits
      .filter(({ score }) => score >= best.score * SHARE_OF_BEST_SCORE)
      .flatMap(({ id }) => services[id] ?? []);
  };
}
