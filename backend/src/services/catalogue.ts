import { catalogueSchema, type CatalogueEntry } from '@family-care/domain';
import sampleCatalogue from '@family-care/domain/src/services/catalogue.json';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** The operator's catalogue, or the sample one. A bad file stops the server. */
export function loadCatalogue(file: string | undefined): CatalogueEntry[] {
  try {
    // Windows editors start a UTF-8 file with a mark, which TextDecoder drops.
    const text = file && new TextDecoder().decode(readFileSync(file));
    return catalogueSchema.parse(
      text === undefined ? sampleCatalogue : JSON.parse(text),
    );
  } catch (cause) {
    const why = cause instanceof z.ZodError ? z.prettifyError(cause) : cause;
    throw new Error(`Invalid CATALOGUE_FILE ${file}:\n${why}`, { cause });
  }
}
